import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CodeField } from '@/components/auth/code-field';
import { ResendButton, type ResendProps } from '@/components/auth/resend-button';
import { codeRule } from '@/components/auth/validation';
import { Form, SubmitButton } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { isolateLeftToRight } from '@/utils/bidi';

const codeSchema = object({ code: codeRule });

type CodeFormProps = ResendProps & { onSubmit: (code: string) => Promise<unknown> };

export function CodeForm({ sentCode, onResend, onSubmit }: CodeFormProps) {
  const { t } = useTranslation();
  return (
    <Form
      initialValues={{ code: '' }}
      validationSchema={codeSchema}
      onSubmit={({ code }) => onSubmit(code)}
    >
      <Text color="secondary">
        {t('auth.code.sentTo', { address: isolateLeftToRight(sentCode.address) })}
      </Text>
      <CodeField submitsWhenComplete />
      <SubmitButton label={t('auth.code.submit')} />
      <ResendButton sentCode={sentCode} onResend={onResend} />
    </Form>
  );
}
