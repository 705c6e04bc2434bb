import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { i18n } from '@/i18n';

function queryOverlay() {
  return screen.queryByTestId('focus-overlay', { includeHiddenElements: true });
}

afterEach(() => jest.restoreAllMocks());

it('covers a right-aligned input on Android only', () => {
  render(<TextField label="الاسم" />);

  expect(queryOverlay() !== null).toBe(Platform.OS === 'android');
});

it('does not cover a left-aligned input', async () => {
  await i18n.changeLanguage('en');

  render(<TextField label="Name" />);

  expect(queryOverlay()).toBeNull();
});

it('does not cover a text area', () => {
  render(<TextField label="الوصف" kind="textArea" />);

  expect(queryOverlay()).toBeNull();
});

it('does not cover a focused input', () => {
  render(<TextField label="الاسم" />);

  fireEvent(screen.getByLabelText('الاسم'), 'focus');

  expect(queryOverlay()).toBeNull();
});

it('focuses the input when its overlay is pressed', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<TextField label="الاسم" />);

  fireEvent.press(queryOverlay());

  expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalledTimes(1);
});
