import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import {
  FormikProvider,
  getIn,
  useFormik,
  useFormikContext,
  type FormikHelpers,
  type FormikValues,
} from 'formik';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';

import { ApiError, describeError, describeErrorDetail } from '@/api/errors';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { playErrorHaptic } from '@/utils/haptics';

/** The error of a failed submission. A field shows its error until its value changes. */
type SubmitError = {
  submittedValues: FormikValues;
  fieldErrors: Record<string, string>;
  message?: string;
};

function createSubmitError(error: unknown, submittedValues: FormikValues): SubmitError {
  const details = error instanceof ApiError ? error.details : [];
  const fieldErrors: Record<string, string> = {};
  for (const detail of details) {
    if (detail.attr && getIn(submittedValues, detail.attr) !== undefined) {
      fieldErrors[detail.attr] ??= describeErrorDetail(detail);
    }
  }
  const hasFieldErrors = Object.keys(fieldErrors).length > 0;
  return {
    submittedValues,
    fieldErrors,
    message: hasFieldErrors ? undefined : describeError(error),
  };
}

type FormProps<Values> = PropsWithChildren<{
  /** Named as the API names them, so that the server's errors find their fields. */
  initialValues: Values;
  validationSchema?: Schema;
  onSubmit: (values: Values) => Promise<unknown> | void;
}>;

/** Holds the values, so that a keystroke re-renders the fields and not the screen around them. */
export function Form<Values extends FormikValues>({
  onSubmit,
  children,
  ...options
}: FormProps<Values>) {
  async function submitValues(values: Values, helpers: FormikHelpers<Values>) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(values);
      helpers.resetForm({ values });
    } catch (error) {
      helpers.setStatus(createSubmitError(error, values));
      playErrorHaptic();
    }
  }

  const formik = useFormik({ ...options, onSubmit: submitValues });
  return <FormikProvider value={formik}>{children}</FormikProvider>;
}

/** Binds any control to the enclosing Form. */
export function useFormField<Value>(name: string) {
  const { getFieldMeta, setFieldValue, setFieldTouched, submitCount, status } = useFormikContext();
  const { value, error, touched } = getFieldMeta<Value>(name);
  const submitError: SubmitError | undefined = status;
  const isSubmittedValue = submitError && getIn(submitError.submittedValues, name) === value;
  // Leaving a field that is still empty is not yet an error.
  const showsValidationError =
    typeof error === 'string' && (submitCount > 0 || (touched && value !== ''));

  return {
    value,
    error: showsValidationError
      ? error
      : isSubmittedValue
        ? submitError.fieldErrors[name]
        : undefined,
    onChange: useCallback(
      (nextValue: Value) => void setFieldValue(name, nextValue),
      [name, setFieldValue],
    ),
    onBlur: useCallback(() => void setFieldTouched(name, true, false), [name, setFieldTouched]),
  };
}

export function FormError() {
  const { t } = useTranslation();
  const { status, submitCount, isValid, values } = useFormikContext<FormikValues>();
  const submitError: SubmitError | undefined = status;
  if (submitError?.message && isValid)
    return <Notice tone="danger" message={submitError.message} />;
  // The field in error can be scrolled out of view, unless it is the only one.
  if (Object.keys(values).length === 1) return null;
  const hasFieldErrors = (submitCount > 0 && !isValid) || submitError?.submittedValues === values;
  return hasFieldErrors ? <Notice tone="danger" message={t('common.form.reviewFields')} /> : null;
}

/** Submits the enclosing Form, with its error above. It requires the network by default. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <>
      <FormError />
      <Button requiresNetwork isLoading={isSubmitting} {...props} onPress={submitForm} />
    </>
  );
}

/**
 * Asks before the user leaves the screen of a changed Form. A Form that submits to a confirmation
 * sheet counts as unchanged afterwards, so it passes `hasUnsentDraft`.
 */
export function DiscardGuard({ hasUnsentDraft = false }: { hasUnsentDraft?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove((dirty || hasUnsentDraft) && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardBody')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      isDestructive
      requiresNetwork={false}
      onConfirm={() => {
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
