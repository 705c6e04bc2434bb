import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { finishEditing } from '@/components/account/finish-editing';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { createTextRule } from '@/i18n/validation';
import {
  getBillingDetailsQuery,
  saveBillingDetails,
  type BillingDetails,
} from '@/repositories/document-repository';

const MAX_COMPANY_NAME_LENGTH = 120;

const BILLING_SCHEMA = object({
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
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={2} />}>
        {(details) => (
          <Form initialValues={details} validationSchema={BILLING_SCHEMA} onSubmit={submitDetails}>
            <ScrollBody>
              <Notice message={t('documents.billing.notice')} />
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
            </ScrollBody>
            <Footer>
              <SubmitButton label={t('common.actions.save')} />
            </Footer>
            <DiscardGuard />
          </Form>
        )}
      </QueryView>
    </Screen>
  );
}
