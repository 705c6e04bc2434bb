import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useColors } from '@/hooks/use-theme';
import { formatDatePattern } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';
import type { MonthlyEarnings } from '@/repositories/dashboard-repository';

// Arabic has no accepted abbreviations of month names.
const AXIS_PATTERNS = { ar: 'MMMM', en: 'MMM' };

function Bar({ heightRatio, isHighlighted }: { heightRatio: number; isHighlighted: boolean }) {
  const colors = useColors();
  const height = Math.max(heightRatio * SIZES.chart, SPACING.xs);
  return (
    <Svg width="100%" height={SIZES.chart}>
      <Rect
        x="10%"
        y={SIZES.chart - height}
        width="80%"
        height={height}
        rx={Math.min(RADIUS.tag, height / 2)}
        fill={isHighlighted ? colors.fill : colors.primaryMuted}
      />
    </Svg>
  );
}

/** Each month is its own control in a row, so the time axis mirrors and a screen reader reads it. */
export function EarningsChart({ earnings }: { earnings: MonthlyEarnings }) {
  const { t } = useTranslation();
  const axisPattern = AXIS_PATTERNS[useLocale()];
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const { currency, months, total } = earnings;
  const selection = months.find(({ month }) => month === selectedMonth);
  const highlightedMonth = selectedMonth ?? months.at(-1)?.month;
  const maxAmount = Math.max(...months.map(({ amount }) => Number(amount)));

  function toggleMonth(month: string) {
    void selectionAsync();
    setSelectedMonth(month === selectedMonth ? null : month);
  }

  return (
    <Card>
      <Row justify="space-between" wraps>
        <Text role="heading" weight="semibold">
          {selection
            ? t('home.earnings.monthTitle', { month: formatDatePattern(selection.month, 'MMMM') })
            : t('home.earnings.title')}
        </Text>
        <Money amount={selection?.amount ?? total} currency={currency} color="primary" />
      </Row>
      <Row gap="none" style={styles.bars}>
        {months.map(({ month, amount }) => (
          <Touchable
            key={month}
            aria-label={t('home.earnings.bar', {
              month: formatDatePattern(month, 'MMMM'),
              amount: formatMoney(amount, currency),
            })}
            onPress={() => toggleMonth(month)}
            style={styles.month}
          >
            <Bar
              heightRatio={Number(amount) / maxAmount}
              isHighlighted={month === highlightedMonth}
            />
            <Text
              variant="label"
              weight="regular"
              color="secondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDatePattern(month, axisPattern)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { marginHorizontal: -SPACING.sm },
  month: { flex: 1, gap: SPACING.xs },
});
