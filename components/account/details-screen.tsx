import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { finishEditing } from '@/components/account/finish-editing';
import { CountryField, NameField } from '@/components/auth/auth-fields';
import { nameRule } from '@/components/auth/validation';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useCurrentUser } from '@/hooks/use-session';
import { updateAccount } from '@/repositories/account-repository';

const detailsSchema = object({ name: nameRule });

export function DetailsScreen() {
  const { t } = useTranslation();
  const { name, country } = useCurrentUser();

  async function saveDetails(values: { name: string; country: string }) {
    await updateAccount(values);
    finishEditing(t('account.details.saved'));
  }

  return (
    <Screen>
      <ScrollBody>
        <Form
          initialValues={{ name, country }}
          validationSchema={detailsSchema}
          onSubmit={saveDetails}
        >
          <NameField />
          <CountryField hint={t('account.details.countryHint')} />
          <SubmitButton label={t('common.actions.save')} />
          <DiscardGuard />
        </Form>
      </ScrollBody>
    </Screen>
  );
}
