import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { finishEditing } from '@/components/account/finish-editing';
import { CountryField, NameField } from '@/components/auth/auth-fields';
import { nameRule } from '@/components/auth/validation';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { useCurrentUser } from '@/hooks/use-session';
import { updateAccount } from '@/repositories/account-repository';

type Details = { name: string; country: string };

const detailsSchema = object({ name: nameRule });

export function DetailsScreen() {
  const { t } = useTranslation();
  const { name, country, verify_status: verifyStatus } = useCurrentUser();
  const [unconfirmedDetails, setUnconfirmedDetails] = useState<Details | null>(null);

  async function saveDetails(values: Details) {
    await updateAccount(values);
    finishEditing(t('account.details.saved'));
  }

  async function submitDetails(values: Details) {
    const hasVerification = verifyStatus === 'verified' || verifyStatus === 'pending';
    if (hasVerification && values.name.trim() !== name) setUnconfirmedDetails(values);
    else await saveDetails(values);
  }

  return (
    <Screen>
      <Form
        initialValues={{ name, country }}
        validationSchema={detailsSchema}
        onSubmit={submitDetails}
      >
        <ScrollBody>
          <SummaryCard
            icon="person-outline"
            title={t('account.details.heading')}
            message={t('account.details.purpose')}
          />
          <NameField />
          <CountryField hint={t('account.details.countryHint')} />
        </ScrollBody>
        <Footer>
          <SubmitButton label={t('common.actions.save')} />
        </Footer>
        <DiscardGuard />
      </Form>
      <ConfirmSheet
        isOpen={unconfirmedDetails !== null}
        onClose={() => setUnconfirmedDetails(null)}
        title={t('moderation.rename.title')}
        message={t('moderation.rename.message')}
        confirmLabel={t('moderation.rename.confirm')}
        isDestructive
        onConfirm={() => (unconfirmedDetails ? saveDetails(unconfirmedDetails) : undefined)}
      >
        <Notice tone="success" message={t('moderation.rename.money')} />
      </ConfirmSheet>
    </Screen>
  );
}
