import { render, screen } from '@testing-library/react-native';

import { Input } from '@/components/ui/input';
import { Text, UserText } from '@/components/ui/text';
import { i18n } from '@/i18n';

// On the phone a Text's `left` is the layout's start, and an input's is the physical left.

it('aligns Arabic text to the start of an Arabic layout', () => {
  render(<Text>المشاريع</Text>);

  expect(screen.getByText('المشاريع')).toHaveStyle({ textAlign: 'left', writingDirection: 'rtl' });
});

it("aligns a user's English text to the end of an Arabic layout", () => {
  render(<UserText>Logo designer</UserText>);

  expect(screen.getByText('Logo designer')).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'ltr',
  });
});

it("aligns a user's Arabic text to the right of an English layout", async () => {
  await i18n.changeLanguage('en');

  render(<UserText>تصميم شعار</UserText>);

  expect(screen.getByText('تصميم شعار')).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  });
});

it('aligns an input to the right in an Arabic layout', () => {
  render(<Input aria-label="العنوان" value="" />);

  expect(screen.getByLabelText('العنوان')).toHaveStyle({ textAlign: 'right' });
});
