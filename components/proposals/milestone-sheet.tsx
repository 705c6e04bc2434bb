import { useTranslation } from 'react-i18next';

import { MILESTONE_SCHEMA, type MilestoneValues } from '@/components/proposals/proposal-values';
import { Button } from '@/components/ui/button';
import { Form, SubmitButton } from '@/components/ui/form';
import { FormDateField, FormTextField } from '@/components/ui/form-fields';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { getCurrencySymbol, type Currency } from '@/i18n/money';
import { formatAmount } from '@/utils/amounts';

type MilestoneSheetProps = SheetControlProps & {
  /** Undefined for a new milestone. */
  milestone: MilestoneValues | undefined;
  currency: Currency;
  onSave: (values: MilestoneValues) => void;
  onRemove: () => void;
};

export function MilestoneSheet(props: MilestoneSheetProps) {
  const { milestone, currency, onSave, onRemove, ...sheet } = props;
  const { t } = useTranslation();
  const initialValues = milestone
    ? { ...milestone, amount: formatAmount(milestone.amount) }
    : { title: '', amount: '', due_date: '' };

  return (
    <Sheet
      {...sheet}
      title={t(milestone ? 'proposals.form.editMilestone' : 'proposals.form.addMilestone')}
    >
      <Form initialValues={initialValues} validationSchema={MILESTONE_SCHEMA} onSubmit={onSave}>
        <FormTextField
          name="title"
          label={t('proposals.form.milestoneTitle')}
          placeholder={t('proposals.form.milestoneTitlePlaceholder')}
        />
        <FormTextField
          name="amount"
          kind="amount"
          label={t('proposals.form.milestoneAmount')}
          suffix={getCurrencySymbol(currency)}
        />
        <FormDateField
          name="due_date"
          label={t('proposals.form.milestoneDueDate')}
          minimumDate={new Date()}
        />
        <SubmitButton label={t('proposals.form.saveMilestone')} requiresNetwork={false} />
      </Form>
      {milestone && (
        <Button label={t('proposals.form.removeMilestone')} variant="danger" onPress={onRemove} />
      )}
    </Sheet>
  );
}
