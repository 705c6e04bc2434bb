import type { FormikValues } from 'formik';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';

import { AuthPage } from '@/components/auth/auth-page';
import { CodeForm } from '@/components/auth/code-form';
import { ConfirmedForm } from '@/components/auth/confirmed-form';
import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form';
import { IconTile } from '@/components/ui/icon';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { showSuccessToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import type { SentCode } from '@/repositories/auth-repository';
import { isolateLeftToRight } from '@/utils/bidi';
import { navigateBack } from '@/utils/navigation';

const ICONS = { email: 'mail-outline', phone: 'call-outline' } as const;

type AddressFormProps<Values> = PropsWithChildren<{
  kind: 'email' | 'phone';
  initialValues: Values;
  validationSchema: Schema;
  onRequestCode: (values: Values) => Promise<SentCode>;
  onSubmitCode: (values: Values & { code: string }) => Promise<void>;
}>;

/** Adds or changes an address in two steps: the fields in `children`, then the code sent to it. */
export function AddressForm<Values extends FormikValues>({
  kind,
  initialValues,
  validationSchema,
  onRequestCode,
  onSubmitCode,
  children,
}: AddressFormProps<Values>) {
  const { t } = useTranslation();
  const currentAddress = useCurrentUser()[kind];
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  // The normalized phone number has a calling code, which overrides the field `country`.
  const sentValues = { ...initialValues, [kind]: sentCode?.address };

  async function submitCode(code: string) {
    await onSubmitCode({ ...sentValues, code });
    showSuccessToast(t(`account.${kind}.saved`));
    navigateBack();
  }

  if (sentCode) {
    return (
      <AuthPage title={t('auth.code.title')} illustration={<IconTile name={ICONS[kind]} />}>
        <CodeForm
          sentCode={sentCode}
          onResend={() => onRequestCode(sentValues)}
          onSubmit={submitCode}
        />
        <Button
          label={t(`account.${kind}.useAnother`)}
          variant="plain"
          isCompact
          onPress={() => setSentCode(null)}
        />
      </AuthPage>
    );
  }
  return (
    <Screen>
      <ConfirmedForm
        initialValues={initialValues}
        validationSchema={validationSchema}
        onSubmit={(values) => onRequestCode(values).then(setSentCode)}
      >
        <ScrollBody>
          <SummaryCard
            icon={ICONS[kind]}
            title={currentAddress ? isolateLeftToRight(currentAddress) : t(`account.${kind}.add`)}
            message={t(`account.${kind}.purpose`)}
          />
          {children}
        </ScrollBody>
        <Footer>
          <SubmitButton label={t('common.actions.continue')} />
        </Footer>
      </ConfirmedForm>
    </Screen>
  );
}
