import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/files/attachments-field';
import { JobBudgetSection } from '@/components/jobs/job-budget-section';
import {
  createJobInput,
  DESCRIPTION_LENGTH,
  JOB_SCHEMA,
  MAX_ATTACHMENT_COUNT,
  MAX_SKILL_COUNT,
  TITLE_LENGTH,
  type JobFormValues,
} from '@/components/jobs/job-form-values';
import { useCategoryOptions } from '@/components/jobs/use-category-options';
import { useSkillSuggestions } from '@/components/profiles/use-skill-suggestions';
import { Button } from '@/components/ui/button';
import { DiscardGuard, Form, FormError, SubmitButton } from '@/components/ui/form';
import {
  FormDateField,
  FormSelectField,
  FormTagsField,
  FormTextField,
} from '@/components/ui/form-fields';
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
    <QueryView query={categoriesQuery}>
      {() => (
        <Form initialValues={initialValues} validationSchema={JOB_SCHEMA} onSubmit={submitJob}>
          <ScrollBody>
            <FormTextField
              name="title"
              label={t('jobs.fields.title')}
              placeholder={t('jobs.form.titlePlaceholder')}
              characterLimit={TITLE_LENGTH.max}
            />
            <CategoryAndSkillFields />
            <FormTextField
              name="description"
              kind="textArea"
              label={t('jobs.fields.description')}
              placeholder={t('jobs.form.descriptionPlaceholder')}
              characterLimit={DESCRIPTION_LENGTH.max}
            />
            <JobBudgetSection isPricingLocked={isPublished} />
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

function CategoryAndSkillFields() {
  const { values } = useFormikContext<JobFormValues>();
  return <CategoryAndSkillControls categoryId={values.category_id} skills={values.skills} />;
}

// Memoized, so that a keystroke in another field does not sort the skill catalog again.
const CategoryAndSkillControls = memo(function CategoryAndSkillControls({
  categoryId,
  skills,
}: {
  categoryId: string;
  skills: string[];
}) {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const category = categories.find(({ value }) => value === categoryId);
  const suggestions = useSkillSuggestions({ chosenSkills: skills, categorySlug: category?.slug });
  return (
    <>
      <FormSelectField name="category_id" label={t('jobs.fields.category')} options={categories} />
      <FormTagsField
        name="skills"
        label={t('jobs.fields.skills')}
        placeholder={t('jobs.form.skillsPlaceholder')}
        suggestions={skills.length < MAX_SKILL_COUNT ? suggestions : undefined}
        isOptional
      />
    </>
  );
});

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
      <Row align="flex-start">
        <Button label={t('jobs.form.publish')} {...getButtonProps('open')} />
        <Button label={t('jobs.form.saveDraft')} variant="secondary" {...getButtonProps('draft')} />
      </Row>
    </>
  );
}
