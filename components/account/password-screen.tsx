import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { finishEditing } from '@/components/account/finish-editing';
import { NewPasswordField } from '@/components/auth/auth-fields';
import { ConfirmedForm } from '@/components/auth/confirmed-form';
import { newPasswordRule } from '@/components/auth/validation';
import { SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { changePassword } from '@/repositories/account-repository';

const passwordSchema = object({ new_password: newPasswordRule });

export function PasswordScreen() {
  const { t } = useTranslation();

  async function savePassword(values: Schemas['PasswordChangeRequest']) {
    await changePassword(values);
    finishEditing(t('auth.reset.done'));
  }

  return (
    <Screen>
      <ScrollBody>
        <Notice message={t('account.password.consequence')} />
        <ConfirmedForm
          initialValues={{ new_password: '' }}
          validationSchema={passwordSchema}
          onSubmit={savePassword}
        >
          <NewPasswordField />
          <SubmitButton label={t('auth.reset.submit')} />
        </ConfirmedForm>
      </ScrollBody>
    </Screen>
  );
}
