import { useTranslation } from 'react-i18next';

import { VerifiedEmailGate } from '@/components/account/verified-email-gate';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { navigateBack } from '@/utils/navigation';

export function VerifyEmailScreen({ isCodeSent }: { isCodeSent: boolean }) {
  const { t } = useTranslation();
  return (
    <VerifiedEmailGate reason="account" isCodeSent={isCodeSent} onVerified={navigateBack}>
      {/* Shown after a change of address, which verifies the new one. */}
      <Screen>
        <ScrollBody>
          <StateMessage
            icon="shield-checkmark"
            tone="success"
            title={t('account.emailVerification.done')}
            action={{ label: t('common.actions.continue'), onPress: navigateBack }}
          />
        </ScrollBody>
      </Screen>
    </VerifiedEmailGate>
  );
}
