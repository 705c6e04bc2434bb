import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneFields } from '@/components/auth/auth-fields';
import { getDefaultCountry } from '@/components/auth/countries';
import { phoneSchema } from '@/components/auth/validation';
import { SegmentedControl } from '@/components/ui/choices';
import { Form, SubmitButton } from '@/components/ui/form';
import { Column } from '@/components/ui/layout';
import { requestSignInCode, type PhoneNumber } from '@/repositories/auth-repository';

const METHODS = ['email', 'phone'] as const;

async function openCodeScreen(number: PhoneNumber) {
  const { address, resend_after_seconds } = await requestSignInCode(number);
  router.push({
    pathname: '/phone-code',
    params: { phone: address, country: number.country, resendAfter: resend_after_seconds },
  });
}

/** By phone, signing in and registering start alike. Both forms stay mounted to keep their text. */
export function MethodSwitch({ emailForm }: { emailForm: ReactNode }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('email');
  const options = METHODS.map((value) => ({ value, label: t(`auth.methods.${value}`) }));

  return (
    <>
      <SegmentedControl options={options} value={method} onChange={setMethod} />
      <Column gap="lg" style={method !== 'email' && { display: 'none' }}>
        {emailForm}
      </Column>
      <Column gap="lg" style={method !== 'phone' && { display: 'none' }}>
        <Form
          initialValues={{ phone: '', country: getDefaultCountry() }}
          validationSchema={phoneSchema}
          onSubmit={openCodeScreen}
        >
          <PhoneFields />
          <SubmitButton label={t('auth.code.send')} />
        </Form>
      </Column>
    </>
  );
}
