import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JobFilterForm } from '@/components/jobs/job-filter-form';
import { CountBadge } from '@/components/ui/badges';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStylesHook } from '@/hooks/use-theme';
import type { JobFilters } from '@/repositories/job-repository';

type JobFilterButtonProps = { filters: JobFilters; onChange: (changes: JobFilters) => void };

export function JobFilterButton({ filters, onChange }: JobFilterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useDisclosure();
  // A budget range always has a currency, and the two count as one filter.
  const total = [filters.budget_type, filters.currency, filters.posted_within_days].filter(
    Boolean,
  ).length;

  function applyFilters(changes: JobFilters) {
    onChange(changes);
    sheet.close();
  }

  return (
    <>
      <Touchable
        aria-label={total > 0 ? t('jobs.filters.activeLabel', { total }) : t('jobs.filters.title')}
        onPress={sheet.open}
        style={[styles.button, total > 0 && styles.activeButton]}
      >
        <Icon name="options-outline" size="lg" color="primary" />
        <View style={styles.badge}>
          <CountBadge count={total} />
        </View>
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('jobs.filters.title')}>
        <JobFilterForm filters={filters} onApply={applyFilters} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      width: SIZES.touchTarget + SPACING.xs,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.input,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    activeButton: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    badge: { position: 'absolute', top: -SPACING.sm, end: -SPACING.sm },
  }),
);
