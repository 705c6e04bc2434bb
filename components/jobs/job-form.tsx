import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/files/attachments-field';
import { JobBudgetSection } from '@/components/jobs/job-budget-section';
import { JobDescriptionSection } from '@/components/jobs/job-description-section';
import {
  createJobInput,
  JOB_SCHEMA,
  MAX_ATTACHMENT_COUNT,
  type JobFormValues,
} from '@/components/jobs/job-form-values';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { DiscardGuard, Form, FormError, SubmitButton } from '@/components/ui/form';
import { FormDateField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, ScrollBody } from '@/components/ui/screen';
import { showSuccessToast } from '@/components/ui/toast';
import { getCategoriesQuery, type Job, type JobInput } from '@/repositories/job-repository';

type JobFormProps = {
  initialValues: JobFormValues;
  isPublished?: boolean;
  saveJob: (input: JobInput) => Promise<Job>;
  onSaved: (job: Job) => void;
};

export function JobForm({ initialValues, isPublished = false, saveJob, onSaved }: JobFormProps) {
  const { t } = useTranslation();
  const categoriesQuery = useQuery(getCategoriesQuery());

  async function submitJob(values: JobFormValues) {
    const job = await saveJob(createJobInput(values));
    const newJobMessage = job.status === 'draft' ? 'draftSaved' : 'published';
    showSuccessToast(t(`jobs.form.${isPublished ? 'changesSaved' : newJobMessage}`));
    onSaved(job);
  }

  return (
    <QueryView query={categoriesQuery} skeleton={<FormSkeleton />}>
      {() => (
        <Form initialValues={initialValues} validationSchema={JOB_SCHEMA} onSubmit={submitJob}>
          <ScrollBody>
            <JobDescriptionSection />
            <JobBudgetSection isPricingLocked={isPublished} />
            <Section title={t('jobs.form.sections.delivery')}>
              <Card gap="lg">
                <FormDateField
                  name="deadline"
                  label={t('jobs.fields.deadline')}
                  minimumDate={new Date()}
                  isOptional
                />
                <AttachmentsField
                  name="attachments"
                  label={t('jobs.fields.attachments')}
                  maxCount={MAX_ATTACHMENT_COUNT}
                  isOptional
                />
              </Card>
            </Section>
            {!isPublished && <Notice tone="success" message={t('jobs.form.free')} />}
          </ScrollBody>
          <Footer>
            {isPublished ? <SubmitButton label={t('jobs.form.saveChanges')} /> : <PublishButtons />}
          </Footer>
          <DiscardGuard />
        </Form>
      )}
    </QueryView>
  );
}

function PublishButtons() {
  const { t } = useTranslation();
  const { values, isSubmitting, setFieldValue, submitForm } = useFormikContext<JobFormValues>();

  function getButtonProps(status: JobFormValues['status']) {
    return {
      grows: true,
      requiresNetwork: true,
      isLoading: isSubmitting && values.status === status,
      isDisabled: isSubmitting && values.status !== status,
      onPress: () => setFieldValue('status', status, false).then(submitForm),
    };
  }

  return (
    <>
      <FormError />
      <Row wraps align="flex-start">
        <Button label={t('jobs.form.publish')} {...getButtonProps('open')} />
        <Button label={t('jobs.form.saveDraft')} variant="secondary" {...getButtonProps('draft')} />
      </Row>
    </>
  );
}
