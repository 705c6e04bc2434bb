import { StyleSheet } from 'react-native';

import { getMaxFontScale, Text, type TextProps } from '@/components/ui/text';
import { TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { getCurrencySymbol, type Currency } from '@/i18n/money';
import { formatAmount, type AmountStyle } from '@/utils/amounts';
import { isolateLeftToRight } from '@/utils/bidi';

const SYMBOL_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  display: 'title',
  largeTitle: 'heading',
  title: 'detail',
};

type MoneyProps = Omit<TextProps, 'children'> &
  AmountStyle & {
    amount: string;
    /** The upper end of a range. */
    maxAmount?: string;
    currency: Currency;
  };

/** An amount with a smaller currency symbol. Inside a sentence, use `formatMoney`. */
export function Money({
  amount,
  maxAmount = amount,
  currency,
  showsCents,
  showsPlusSign,
  variant = 'body',
  color,
  style,
  ...textProps
}: MoneyProps) {
  const direction = useDirection();
  const digits = [...new Set([amount, maxAmount])]
    .map((value) => formatAmount(value, { showsCents, showsPlusSign }))
    .join(' – ');
  // On Android a smaller nested line height would replace the amount's and clip it.
  const symbolStyle = { lineHeight: TYPOGRAPHY[variant].lineHeight };

  return (
    <Text
      weight="semibold"
      {...textProps}
      variant={variant}
      color={color}
      style={[styles.money, style]}
    >
      {`${direction === 'rtl' ? isolateLeftToRight(digits) : digits}\u00a0`}
      <Text
        variant={SYMBOL_VARIANTS[variant] ?? 'caption'}
        weight="regular"
        color={color}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        style={symbolStyle}
      >
        {getCurrencySymbol(currency)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  money: { flexShrink: 0 },
});
