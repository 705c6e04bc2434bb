import { BackHandler, TextInput } from 'react-native';

// react-native-web lacks these two parts of React Native, which sheets use.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

// A desktop window shows the app at a phone's width, without the browser's own input decoration.
const style = document.createElement('style');
style.textContent = `
  body { background: #858c99; }
  #root { max-width: 430px; margin: 0 auto; overflow: clip; }
  input, textarea { outline: none; unicode-bidi: isolate; }
  textarea { field-sizing: content; }
  h1[aria-level] { line-height: 28px; }
  * { scrollbar-width: none; }
  div:has(+ input[role='switch']) { background: white !important; }
`;
document.head.append(style);
