import { StyleSheet, View } from 'react-native';

import type { MilestoneStage } from '@/components/contracts/milestone-status';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ICON_SIZES, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export function TimelineMarker({ stage, isLast }: { stage: MilestoneStage; isLast: boolean }) {
  const styles = useStyles();
  return (
    <Column align="center" gap="xs">
      <View style={[styles.marker, styles[stage]]}>
        {stage === 'paid' && <Icon name="checkmark" size="sm" color="surface" />}
        {stage === 'closed' && <Icon name="close" size="sm" color="secondary" />}
      </View>
      {!isLast && <View style={[styles.line, stage === 'paid' && styles.paid]} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    marker: {
      width: ICON_SIZES.lg,
      height: ICON_SIZES.lg,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
    },
    upcoming: { borderWidth: SIZES.selectedBorder, borderColor: colors.outline },
    current: { borderWidth: SPACING.sm - SIZES.border, borderColor: colors.primary },
    paid: { backgroundColor: colors.success },
    closed: { backgroundColor: colors.divider },
    line: {
      flex: 1,
      width: SIZES.selectedBorder,
      marginBottom: SPACING.xs,
      backgroundColor: colors.divider,
    },
  }),
);
