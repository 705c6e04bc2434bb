import type { FormikValues } from 'formik';
import type { PropsWithChildren } from 'react';
import type { Schema } from 'yup';

import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { showSuccessToast } from '@/components/ui/toast';
import { navigateBack } from '@/utils/navigation';

type ScreenFormProps<Values> = PropsWithChildren<{
  strings: { action: string; success: string };
  initialValues: Values;
  validationSchema: Schema;
  onSubmit: (values: Values) => Promise<unknown>;
}>;

/** The body and footer of a form screen. It goes back after a successful submit. */
export function ScreenForm<Values extends FormikValues>({
  strings,
  onSubmit,
  children,
  ...formProps
}: ScreenFormProps<Values>) {
  async function submitValues(values: Values) {
    await onSubmit(values);
    showSuccessToast(strings.success);
    navigateBack();
  }

  return (
    <Form {...formProps} onSubmit={submitValues}>
      <DiscardGuard />
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        <SubmitButton label={strings.action} />
      </Footer>
    </Form>
  );
}
