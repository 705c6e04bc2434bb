import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  MAX_REASON_LENGTH,
  MilestoneFormScreen,
  type MilestoneRouteProps,
} from '@/components/contracts/contract-form';
import { FormDateField, FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { formatDate } from '@/i18n/dates';
import { createRequiredRule, createTextRule } from '@/i18n/validation';
import { proposeDueDate } from '@/repositories/contract-repository';

const DUE_DATE_SCHEMA = object({
  due_date: createRequiredRule(),
  reason: createTextRule({ isOptional: true, max: MAX_REASON_LENGTH }),
});

export function ProposeDueDateScreen(route: MilestoneRouteProps) {
  const { t } = useTranslation();
  return (
    <MilestoneFormScreen
      {...route}
      strings={t('contracts.proposeDueDate.screen', { returnObjects: true })}
      getInitialValues={() => ({ due_date: '', reason: '' })}
      validationSchema={DUE_DATE_SCHEMA}
      onSubmit={(values) => proposeDueDate(route.milestoneId, values)}
    >
      {(milestone) => (
        <>
          <FormDateField
            name="due_date"
            label={t('contracts.proposeDueDate.date')}
            hint={t('contracts.proposeDueDate.currentDate', {
              date: formatDate(milestone.due_date),
            })}
            minimumDate={new Date()}
          />
          <FormTextField
            name="reason"
            kind="textArea"
            isOptional
            label={t('contracts.proposeDueDate.reason')}
            characterLimit={MAX_REASON_LENGTH}
          />
          <Notice message={t('contracts.proposeDueDate.notice')} />
        </>
      )}
    </MilestoneFormScreen>
  );
}
