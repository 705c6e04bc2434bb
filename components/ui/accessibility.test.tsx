import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { Checkbox, Chip, Choice } from '@/components/ui/choices';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { i18n } from '@/i18n';

jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());

it.each([
  ['فشل الدفع', <Notice key="notice" tone="danger" message="فشل الدفع" />],
  ['المبلغ: مطلوب', <TextField key="field" label="المبلغ" error="مطلوب" />],
])('announces the error "%s"', async (expected, element) => {
  await renderAsync(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expected);
});

it("labels a switch through the phone's own prop", () => {
  render(<SwitchRow title="الرسائل" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('الرسائل')).toHaveProp('accessibilityLabel', 'الرسائل');
});

it("labels a spinner through the phone's own prop", () => {
  const label = i18n.t('common.states.loading');

  render(<Spinner />);

  expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
});

it('makes live text a live region on Android', () => {
  render(<Text aria-live="polite">يكتب</Text>);

  expect(screen.getByText('يكتب')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it.each([
  ['body', 2],
  ['title', 2],
  ['display', 44 / 34],
] as const)('scales %s text by at most %d', (variant, expected) => {
  render(<Text variant={variant}>نص</Text>);

  expect(screen.getByText('نص')).toHaveProp('maxFontSizeMultiplier', expected);
});

it.each([
  ['chip', <Chip key="chip" label="تصميم" isSelected={false} onPress={jest.fn()} />],
  ['choice', <Choice key="choice" title="تصميم" isSelected={false} onPress={jest.fn()} />],
  ['checkbox', <Checkbox key="checkbox" label="تصميم" value={false} onChange={jest.fn()} />],
])('gives haptic feedback when a %s is pressed', async (_name, element) => {
  await renderAsync(element);

  fireEvent.press(screen.getByText('تصميم'));

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
