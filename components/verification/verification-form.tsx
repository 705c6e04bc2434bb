import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { SegmentedControl } from '@/components/ui/choices';
import { FieldFrame } from '@/components/ui/field-frame';
import { DiscardGuard, Form, SubmitButton, useFormField } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { SummaryCard } from '@/components/ui/summary-card';
import { showSuccessToast } from '@/components/ui/toast';
import {
  IdentityImageField,
  UPLOAD_MUTATION_KEY,
} from '@/components/verification/identity-image-field';
import { useCurrentUser } from '@/hooks/use-session';
import { i18n } from '@/i18n';
import { createTextRule } from '@/i18n/validation';
import {
  submitVerification,
  type DocumentSide,
  type VerificationState,
} from '@/repositories/verification-repository';

type Requirements = VerificationState['requirements'];
type DocumentType = Requirements[number]['document_type'];
/** A side's value is the local URI of its uploaded image. */
type Values = Record<DocumentSide, string> & { document_type: DocumentType; legal_name: string };

function getRequiredSides(requirements: Requirements, documentType: DocumentType): DocumentSide[] {
  return requirements.find(({ document_type }) => document_type === documentType)?.sides ?? [];
}

function createSchema(requirements: Requirements) {
  const createSideRule = (side: DocumentSide) =>
    string().when('document_type', {
      is: (documentType: DocumentType) =>
        getRequiredSides(requirements, documentType).includes(side),
      then: (rule) => rule.required(() => i18n.t('verification.imageRequired')),
    });
  return object({
    legal_name: createTextRule({ min: 3, max: 120 }),
    front: createSideRule('front'),
    back: createSideRule('back'),
  });
}

export function VerificationForm({ latest, requirements }: Omit<VerificationState, 'status'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;

  async function submitDocument({ document_type, legal_name }: Values) {
    await submitVerification({ document_type, legal_name });
    showSuccessToast(t('verification.submitted'));
  }

  return (
    <Form<Values>
      initialValues={{
        document_type: latest?.document_type ?? 'national_id',
        legal_name: latest?.legal_name ?? user.name,
        front: '',
        back: '',
      }}
      validationSchema={createSchema(requirements)}
      onSubmit={submitDocument}
    >
      <ScrollBody>
        {latest ? (
          <Notice
            tone="danger"
            title={t('verification.rejectedTitle')}
            message={latest.rejection_reason}
          />
        ) : (
          <SummaryCard
            icon="id-card-outline"
            tone="primary"
            title={t('verification.introTitle')}
            message={t('verification.intro')}
          />
        )}
        <DocumentFields requirements={requirements} />
        <Notice tone="success" message={t('verification.privacy')} />
      </ScrollBody>
      <Footer>
        <SubmitButton label={t('verification.submit')} isDisabled={isUploading} />
      </Footer>
      <DiscardGuard />
    </Form>
  );
}

function DocumentFields({ requirements }: { requirements: Requirements }) {
  const { t } = useTranslation();
  const { value: documentType, onChange } = useFormField<DocumentType>('document_type');
  const options = requirements.map(({ document_type }) => ({
    value: document_type,
    label: t(`verification.documentTypes.${document_type}`),
  }));
  return (
    <>
      <FieldFrame label={t('verification.documentType')}>
        <SegmentedControl options={options} value={documentType} onChange={onChange} />
      </FieldFrame>
      <FormTextField name="legal_name" autoComplete="name" label={t('verification.legalName')} />
      {getRequiredSides(requirements, documentType).map((side) => (
        <IdentityImageField key={side} side={side} />
      ))}
    </>
  );
}
