import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { finishEditing } from '@/components/account/finish-editing';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { createTextRule } from '@/i18n/validation';
import {
  getBillingDetailsQuery,
  saveBillingDetails,
  type BillingDetails,
} from '@/repositories/document-repository';

const MAX_COMPANY_NAME_LENGTH = 120;

const billingSchema = object({
  company_name: createTextRule({ isOptional: true, max: MAX_COMPANY_NAME_LENGTH }),
});

export function BillingDetailsScreen() {
  const { t } = useTranslation();
  const query = useQuery(getBillingDetailsQuery());

  async function submitDetails(values: BillingDetails) {
    await saveBillingDetails(values);
    finishEditing(t('documents.billing.saved'));
  }

  return (
    <Screen>
      <QueryView query={query}>
        {(details) => (
          <ScrollBody>
            <Notice message={t('documents.billing.notice')} />
            <Form initialValues={details} validationSchema={billingSchema} onSubmit={submitDetails}>
              <FormTextField
                name="company_name"
                label={t('documents.billing.companyName')}
                hint={t('documents.billing.companyNameHint')}
                isOptional
                autoComplete="organization"
              />
              <FormTextField
                name="vat_number"
                kind="integer"
                label={t('documents.vatNumber')}
                hint={t('documents.billing.vatNumberHint')}
                isOptional
                // An Omani number starts with letters.
                inputMode="text"
                autoCorrect={false}
              />
              <SubmitButton label={t('common.actions.save')} />
              <DiscardGuard />
            </Form>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
