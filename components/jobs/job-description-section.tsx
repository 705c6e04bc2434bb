import { useFormikContext } from 'formik';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DESCRIPTION_LENGTH,
  MAX_SKILL_COUNT,
  TITLE_LENGTH,
  type JobFormValues,
} from '@/components/jobs/job-form-values';
import { useCategoryOptions } from '@/components/jobs/use-category-options';
import { useSkillSuggestions } from '@/components/profiles/use-skill-suggestions';
import { Card, Section } from '@/components/ui/card';
import { FormSelectField, FormTagsField, FormTextField } from '@/components/ui/form-fields';

export function JobDescriptionSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('jobs.form.sections.description')}>
      <Card gap="lg">
        <FormTextField
          name="title"
          label={t('jobs.fields.title')}
          placeholder={t('jobs.form.titlePlaceholder')}
          characterLimit={TITLE_LENGTH.max}
        />
        <FormTextField
          name="description"
          kind="textArea"
          label={t('jobs.fields.description')}
          placeholder={t('jobs.form.descriptionPlaceholder')}
          hint={t('jobs.form.descriptionHint', { limit: DESCRIPTION_LENGTH.min })}
          characterLimit={DESCRIPTION_LENGTH.max}
        />
        <CategoryAndSkillFields />
      </Card>
    </Section>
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
  const showsSuggestions = category !== undefined && skills.length < MAX_SKILL_COUNT;
  return (
    <>
      <FormSelectField name="category_id" label={t('jobs.fields.category')} options={categories} />
      <FormTagsField
        name="skills"
        label={t('jobs.fields.skills')}
        placeholder={t('jobs.form.skillsPlaceholder')}
        suggestions={showsSuggestions ? suggestions : undefined}
        isOptional
      />
    </>
  );
});
