import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { describeError } from '@/api/errors';
import { CurrentPasswordField } from '@/components/auth/auth-fields';
import { CodeForm } from '@/components/auth/code-form';
import { Button } from '@/components/ui/button';
import { Form, SubmitButton } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-session';
import { createRequiredRule } from '@/i18n/validation';
import { requestConfirmationCode, type IdentityProof } from '@/repositories/account-repository';
import { isolateLeftToRight } from '@/utils/bidi';

const passwordSchema = object({ password: createRequiredRule() });

type ProofFormProps = {
  /** Sends the guarded request. The sheet closes when it resolves, and shows its error otherwise. */
  onConfirm: (proof: IdentityProof) => Promise<unknown>;
};

function ProofForm({ onConfirm }: ProofFormProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const codeRequest = useMutation({ mutationFn: requestConfirmationCode });

  if (codeRequest.data) {
    return (
      <CodeForm
        sentCode={codeRequest.data}
        onResend={requestConfirmationCode}
        onSubmit={(code) => onConfirm({ code })}
      />
    );
  }
  return (
    <>
      {user.has_password ? (
        <Form
          initialValues={{ password: '' }}
          validationSchema={passwordSchema}
          onSubmit={onConfirm}
        >
          <Text color="secondary">{t('auth.identity.byPassword')}</Text>
          <CurrentPasswordField />
          <SubmitButton label={t('auth.code.submit')} />
        </Form>
      ) : (
        <Text color="secondary">
          {t('auth.identity.byCode', {
            address: isolateLeftToRight(user.phone ?? user.email ?? ''),
          })}
        </Text>
      )}
      {codeRequest.error && <Notice tone="danger" message={describeError(codeRequest.error)} />}
      <Button
        label={t(user.has_password ? 'auth.identity.useCode' : 'auth.code.send')}
        variant={user.has_password ? 'plain' : 'primary'}
        isCompact={user.has_password}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.mutate}
      />
    </>
  );
}

/** Asks for the password or a one-time code before a sensitive request. */
export function ConfirmIdentitySheet({
  isOpen,
  onClose,
  onConfirm,
}: SheetControlProps & ProofFormProps) {
  const { t } = useTranslation();

  async function confirmAndClose(proof: IdentityProof) {
    await onConfirm(proof);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('auth.identity.title')}>
      <ProofForm onConfirm={confirmAndClose} />
    </Sheet>
  );
}
