import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { CURRENCIES, formatBudgetInput } from '@/components/jobs/budget-fields';
import { AvatarEditor } from '@/components/profiles/avatar-editor';
import { useSkillSuggestions } from '@/components/profiles/use-skill-suggestions';
import { Card, RowGroup } from '@/components/ui/card';
import { DiscardGuard, Form, SubmitButton, useFormField } from '@/components/ui/form';
import { FormSelectField, FormTagsField, FormTextField } from '@/components/ui/form-fields';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import { createAmountRule, createSkillsRule, createTextRule } from '@/i18n/validation';
import {
  getFreelancerQuery,
  updateProfile,
  type FreelancerProfile,
} from '@/repositories/profile-repository';
import { navigateBack } from '@/utils/navigation';
import { parseAmount } from '@/utils/typed-input';

const MAX_HEADLINE_LENGTH = 80;
const MAX_BIO_LENGTH = 2000;
const MAX_SKILL_COUNT = 15;

const PROFILE_SCHEMA = object({
  headline: createTextRule({ max: MAX_HEADLINE_LENGTH }),
  bio: createTextRule({ max: MAX_BIO_LENGTH, isOptional: true }),
  skills: createSkillsRule(MAX_SKILL_COUNT),
  hourly_rate: createAmountRule({ isOptional: true }),
});

function createValues({ headline, bio, skills, hourly_rate, currency }: FreelancerProfile) {
  return { headline, bio, skills, currency, hourly_rate: formatBudgetInput(hourly_rate) };
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  const query = useQuery(getFreelancerQuery(useCurrentUser().id));

  async function saveProfile(values: ReturnType<typeof createValues>) {
    await updateProfile({ ...values, hourly_rate: parseAmount(values.hourly_rate) });
    showSuccessToast(t('profiles.editor.saved'));
    navigateBack();
  }

  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={4} />}>
        {(profile) => (
          <Form
            initialValues={createValues(profile)}
            validationSchema={PROFILE_SCHEMA}
            onSubmit={saveProfile}
          >
            <ScrollBody>
              <PhotoCard />
              <FormTextField
                name="headline"
                label={t('profiles.editor.headline')}
                placeholder={t('profiles.editor.headlinePlaceholder')}
                characterLimit={MAX_HEADLINE_LENGTH}
              />
              <FormTextField
                name="bio"
                kind="textArea"
                label={t('profiles.editor.bio')}
                placeholder={t('profiles.editor.bioPlaceholder')}
                characterLimit={MAX_BIO_LENGTH}
                isOptional
              />
              <SkillsField />
              <RateFields />
              <PortfolioRow />
            </ScrollBody>
            <Footer>
              <SubmitButton label={t('common.actions.save')} />
            </Footer>
            <DiscardGuard />
          </Form>
        )}
      </QueryView>
    </Screen>
  );
}

function PhotoCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <AvatarEditor />
        <Column grows>
          <Text weight="semibold">{t('profiles.photo.title')}</Text>
          <Text variant="caption" color="secondary">
            {t('profiles.photo.hint')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function PortfolioRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="images-outline"
        title={t('profiles.portfolio.add')}
        subtitle={t('profiles.portfolio.empty')}
        onPress={() => router.push('/profile/portfolio/new')}
      />
    </RowGroup>
  );
}

function SkillsField() {
  const { t } = useTranslation();
  const chosenSkills = useFormField<string[]>('skills').value;
  const suggestions = useSkillSuggestions({ chosenSkills });
  return (
    <FormTagsField
      name="skills"
      label={t('profiles.editor.skills')}
      placeholder={t('jobs.form.skillsPlaceholder')}
      suggestions={chosenSkills.length < MAX_SKILL_COUNT ? suggestions : undefined}
      isOptional
    />
  );
}

function RateFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField name="hourly_rate" kind="amount" label={t('profiles.hourlyRate')} isOptional />
      <FormSelectField
        name="currency"
        label={t('jobs.fields.currency')}
        options={CURRENCIES.map((value) => ({ value, label: t(`common.currencyNames.${value}`) }))}
      />
    </>
  );
}
