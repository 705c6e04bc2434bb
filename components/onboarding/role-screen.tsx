import { useNavigationState, usePreventRemove } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useAuthExit } from '@/components/auth/use-auth-exit';
import { Choice } from '@/components/ui/choices';
import { Form, SubmitButton, useFormField } from '@/components/ui/form';
import { Column } from '@/components/ui/layout';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-session';
import { updateAccount } from '@/repositories/account-repository';

const ROLES = [
  { role: 'freelancer', icon: 'laptop-outline' },
  { role: 'employer', icon: 'briefcase-outline' },
] as const;

function RoleChoices() {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<Schemas['User']['active_role']>('active_role');
  return (
    <Column role="radiogroup" aria-label={t('onboarding.role.title')} gap="md">
      {ROLES.map(({ role, icon }) => (
        <Choice
          key={role}
          icon={icon}
          title={t(`onboarding.role.${role}`)}
          description={t(`onboarding.role.${role}Description`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Column>
  );
}

/** The account already exists, so Back could only skip the choice. */
function BackBlocker() {
  usePreventRemove(!useFormikContext().isSubmitting, () => undefined);
  return (
    <Stack.Screen
      options={{ headerBackVisible: false, headerLeft: () => null, gestureEnabled: false }}
    />
  );
}

export function RoleScreen() {
  const { t } = useTranslation();
  const { active_role, has_unverified_email } = useCurrentUser();
  const { exitAuth, openEmailVerification } = useAuthExit();
  // Only an employer can invite the freelancer whose profile the guest returns to.
  const returnsToFreelancer = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name.startsWith('freelancers/')),
  );
  const openNextStep = has_unverified_email ? openEmailVerification : exitAuth;
  return (
    <Screen>
      <Form
        initialValues={{ active_role: returnsToFreelancer ? 'employer' : active_role }}
        onSubmit={(values) => updateAccount(values).then(openNextStep)}
      >
        <ScrollBody>
          <Column>
            <Text role="heading" variant="largeTitle">
              {t('onboarding.role.title')}
            </Text>
            <Text color="secondary">{t('onboarding.role.subtitle')}</Text>
          </Column>
          <RoleChoices />
        </ScrollBody>
        <Footer>
          <SubmitButton label={t('common.actions.continue')} />
        </Footer>
        <BackBlocker />
      </Form>
    </Screen>
  );
}
