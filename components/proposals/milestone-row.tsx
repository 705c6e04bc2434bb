import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZES } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { formatDate } from '@/i18n/dates';
import type { Currency } from '@/i18n/money';

type MilestoneRowProps = {
  milestone: Schemas['ProposalMilestone'];
  seq: number;
  currency: Currency;
  onPress?: () => void;
};

export function MilestoneRow({ milestone, seq, currency, onPress }: MilestoneRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListRow
      title={milestone.title}
      subtitle={t('proposals.terms.due', { date: formatDate(milestone.due_date) })}
      leading={
        <View style={styles.tile}>
          <Text weight="semibold" color="primary" align="center" allowFontScaling={false}>
            {seq}
          </Text>
        </View>
      }
      trailing={<Money amount={milestone.amount} currency={currency} />}
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    tile: {
      width: SIZES.tile,
      height: SIZES.tile,
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
