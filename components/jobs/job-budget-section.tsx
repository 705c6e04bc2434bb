import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { BUDGET_TYPES, BudgetRangeFields, CURRENCIES } from '@/components/jobs/budget-fields';
import type { JobFormValues } from '@/components/jobs/job-form-values';
import { Card, Section } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/choices';
import { FormSelectField } from '@/components/ui/form-fields';
import { SummaryRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

export function JobBudgetSection({ isPricingLocked }: { isPricingLocked: boolean }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<JobFormValues>();

  return (
    <Section title={t('jobs.detail.budget')}>
      <Card>
        {isPricingLocked ? (
          <SummaryRow label={t('jobs.fields.budgetType')}>
            {t(`jobs.budgetTypes.${values.budget_type}`)}
          </SummaryRow>
        ) : (
          <SegmentedControl
            options={BUDGET_TYPES.map((value) => ({
              value,
              label: t(`jobs.budgetTypes.${value}`),
            }))}
            value={values.budget_type}
            onChange={(budgetType) => setFieldValue('budget_type', budgetType)}
          />
        )}
        <Text variant="caption" color="secondary">
          {t(
            isPricingLocked
              ? 'jobs.form.pricingLocked'
              : `jobs.form.budgetHints.${values.budget_type}`,
          )}
        </Text>
        <BudgetRangeFields currency={values.currency} />
        {!isPricingLocked && (
          <FormSelectField
            name="currency"
            label={t('jobs.fields.currency')}
            options={CURRENCIES.map((value) => ({
              value,
              label: t(`common.currencyNames.${value}`),
            }))}
          />
        )}
      </Card>
    </Section>
  );
}
