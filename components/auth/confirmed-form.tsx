import type { FormikValues } from 'formik';
import { useState, type PropsWithChildren } from 'react';
import type { Schema } from 'yup';

import { ApiError } from '@/api/errors';
import { ConfirmIdentitySheet } from '@/components/auth/confirm-identity-sheet';
import { Form } from '@/components/ui/form';
import type { IdentityProof } from '@/repositories/account-repository';

type ConfirmedFormProps<Values> = PropsWithChildren<{
  initialValues: Values;
  validationSchema: Schema;
  onSubmit: (values: Values & IdentityProof) => Promise<unknown>;
}>;

type Submission<Values> = { values: Values; resolve: () => void; reject: (error: unknown) => void };

function hasFieldError(error: unknown, values: FormikValues): boolean {
  return (
    error instanceof ApiError && error.details.some(({ attr }) => attr !== null && attr in values)
  );
}

/** A Form that asks for proof of identity on submit. A refusal of its own fields returns to it. */
export function ConfirmedForm<Values extends FormikValues>({
  onSubmit,
  ...formProps
}: ConfirmedFormProps<Values>) {
  const [submission, setSubmission] = useState<Submission<Values> | null>(null);

  function openSheet(values: Values) {
    return new Promise<void>((resolve, reject) => setSubmission({ values, resolve, reject }));
  }

  function closeSheet() {
    submission?.resolve();
    setSubmission(null);
  }

  async function submitWithProof(proof: IdentityProof) {
    if (!submission) return;
    try {
      await onSubmit({ ...submission.values, ...proof });
    } catch (error) {
      if (!hasFieldError(error, submission.values)) throw error;
      submission.reject(error);
    }
  }

  return (
    <>
      <Form {...formProps} onSubmit={openSheet} />
      <ConfirmIdentitySheet
        isOpen={submission !== null}
        onClose={closeSheet}
        onConfirm={submitWithProof}
      />
    </>
  );
}
