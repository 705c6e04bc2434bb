import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { finishEditing } from '@/components/account/finish-editing';
import { NewPasswordField } from '@/components/auth/auth-fields';
import { ConfirmedForm } from '@/components/auth/confirmed-form';
import { newPasswordRule } from '@/components/auth/validation';
import { SubmitButton } from '@/components/ui/form';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { useCurrentUser } from '@/hooks/use-session';
import { changePassword } from '@/repositories/account-repository';

const passwordSchema = object({ new_password: newPasswordRule });

export function PasswordScreen() {
  const { t } = useTranslation();
  const { has_password } = useCurrentUser();

  async function savePassword(values: Schemas['PasswordChangeRequest']) {
    await changePassword(values);
    finishEditing(t('auth.reset.done'));
  }

  return (
    <Screen>
      <ConfirmedForm
        initialValues={{ new_password: '' }}
        validationSchema={passwordSchema}
        onSubmit={savePassword}
      >
        <ScrollBody>
          <SummaryCard
            icon="key-outline"
            title={t(has_password ? 'account.password.change' : 'account.password.add')}
            message={t('account.password.consequence')}
          />
          <NewPasswordField />
        </ScrollBody>
        <Footer>
          <SubmitButton label={t('auth.reset.submit')} />
        </Footer>
      </ConfirmedForm>
    </Screen>
  );
}
