import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ContractFormScreen } from '@/components/contracts/contract-form';
import { ContractTitle } from '@/components/contracts/contract-heading';
import { ContractTotals } from '@/components/contracts/contract-totals';
import { Card } from '@/components/ui/card';
import { FormDateField, FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { formatPercent, getCurrencySymbol } from '@/i18n/money';
import { createAmountRule, createRequiredRule, createTextRule } from '@/i18n/validation';
import { proposeMilestone } from '@/repositories/contract-repository';

const MAX_TITLE_LENGTH = 100;

const MILESTONE_SCHEMA = object({
  title: createTextRule({ max: MAX_TITLE_LENGTH }),
  amount: createAmountRule(),
  due_date: createRequiredRule(),
});

export function ProposeMilestoneScreen({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  return (
    <ContractFormScreen
      contractId={contractId}
      strings={t('contracts.proposeMilestone.screen', { returnObjects: true })}
      initialValues={{ title: '', amount: '', due_date: '' }}
      validationSchema={MILESTONE_SCHEMA}
      onSubmit={(values) => proposeMilestone(contractId, values)}
    >
      {(contract) => (
        <>
          <Card>
            <ContractTitle contract={contract} />
            <ContractTotals contract={contract} />
          </Card>
          <FormTextField
            name="title"
            label={t('contracts.proposeMilestone.title')}
            placeholder={t('contracts.proposeMilestone.titlePlaceholder')}
          />
          <FormTextField
            name="amount"
            kind="amount"
            label={t('contracts.proposeMilestone.amount')}
            hint={t('contracts.proposeMilestone.commission', {
              rate: formatPercent(contract.commission_rate),
            })}
            suffix={getCurrencySymbol(contract.currency)}
          />
          <FormDateField
            name="due_date"
            label={t('contracts.proposeMilestone.date')}
            minimumDate={new Date()}
          />
          <Notice message={t('contracts.proposeMilestone.notice')} />
        </>
      )}
    </ContractFormScreen>
  );
}
