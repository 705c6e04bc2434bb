import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { finishEditing } from '@/components/account/finish-editing';
import { PhoneFields } from '@/components/auth/auth-fields';
import { CodeForm } from '@/components/auth/code-form';
import { ConfirmedForm } from '@/components/auth/confirmed-form';
import { emailSchema, phoneSchema } from '@/components/auth/validation';
import { SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { showSuccessToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import {
  changeEmail,
  changePhone,
  requestEmailChange,
  requestPhoneChange,
} from '@/repositories/account-repository';
import type { SentCode } from '@/repositories/auth-repository';
import { isolateLeftToRight } from '@/utils/bidi';
import { navigateBack } from '@/utils/navigation';

function CurrentAddress({ kind }: { kind: 'email' | 'phone' }) {
  const { t } = useTranslation();
  const address = useCurrentUser()[kind];
  const message = address
    ? t(`account.${kind}.current`, { address: isolateLeftToRight(address) })
    : t(`account.${kind}.empty`);
  return <Notice message={message} />;
}

export function EmailScreen() {
  const { t } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function saveEmail(email: string, code: string) {
    await changeEmail({ email, code });
    showSuccessToast(t('account.email.saved'));
    navigateBack();
  }

  return (
    <Screen>
      <ScrollBody>
        {sentCode ? (
          <CodeForm
            sentCode={sentCode}
            onResend={() => requestEmailChange({ email: sentCode.address })}
            onSubmit={(code) => saveEmail(sentCode.address, code)}
          />
        ) : (
          <ConfirmedForm
            initialValues={{ email: '' }}
            validationSchema={emailSchema}
            onSubmit={(values) => requestEmailChange(values).then(setSentCode)}
          >
            <CurrentAddress kind="email" />
            <FormTextField
              name="email"
              kind="email"
              label={t('account.email.label')}
              hint={t('account.email.hint')}
            />
            <SubmitButton label={t('common.actions.continue')} />
          </ConfirmedForm>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function PhoneScreen() {
  const { t } = useTranslation();
  const { country } = useCurrentUser();
  // Its address has a calling code, which overrides `country`.
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function savePhone(phone: string, code: string) {
    await changePhone({ phone, country, code });
    finishEditing(t('account.phone.saved'));
  }

  return (
    <Screen>
      <ScrollBody>
        {sentCode ? (
          <CodeForm
            sentCode={sentCode}
            onResend={() => requestPhoneChange({ phone: sentCode.address, country })}
            onSubmit={(code) => savePhone(sentCode.address, code)}
          />
        ) : (
          <ConfirmedForm
            initialValues={{ phone: '', country }}
            validationSchema={phoneSchema}
            onSubmit={(values) => requestPhoneChange(values).then(setSentCode)}
          >
            <CurrentAddress kind="phone" />
            <PhoneFields />
            <SubmitButton label={t('common.actions.continue')} />
          </ConfirmedForm>
        )}
      </ScrollBody>
    </Screen>
  );
}
