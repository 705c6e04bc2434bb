import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MessageText } from '@/components/chat/message-text';

it.each([
  ['التصميم في https://example.com/a?b=1، راجعه', 'https://example.com/a?b=1'],
  ['See (http://example.com/a).', 'http://example.com/a'],
  ['هل رأيت https://example.com/شعار؟', 'https://example.com/شعار'],
])('opens the URL in "%s"', (text, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<MessageText text={text} color="text" />);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('does not link a URL of another scheme', () => {
  render(<MessageText text="mithaq://wallet tel:0551230000" color="text" />);

  expect(screen.queryByRole('link')).toBeNull();
});

it('ignores a URL when it detects the direction', () => {
  render(<MessageText text="تفضل https://example.com/file/design/final" color="text" />);

  expect(screen.getByText(/تفضل/)).toHaveStyle({ writingDirection: 'rtl' });
});
