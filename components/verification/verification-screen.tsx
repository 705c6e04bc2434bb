import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { VerifiedEmailGate } from '@/components/account/verified-email-gate';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { VerificationForm } from '@/components/verification/verification-form';
import { useCurrentUser } from '@/hooks/use-session';
import { getVerificationQuery } from '@/repositories/verification-repository';
import { navigateBack } from '@/utils/navigation';

const RESULTS = {
  pending: { icon: 'time-outline', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
} as const;

/** Only the form needs a verified email. The status of a submitted identity does not. */
export function VerificationScreen() {
  if (useCurrentUser().verify_status in RESULTS) return <FormOrResult />;
  return (
    <VerifiedEmailGate reason="identity">
      <FormOrResult />
    </VerifiedEmailGate>
  );
}

function FormOrResult() {
  const { t } = useTranslation();
  const query = useQuery(getVerificationQuery());
  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {({ status, latest, requirements }) =>
          status === 'pending' || status === 'verified' ? (
            <ScrollBody onRefresh={query.refetch}>
              <StateMessage
                {...RESULTS[status]}
                title={t(`verification.${status}Title`)}
                message={t(`verification.${status}Body`)}
                action={{
                  label: t('common.actions.done'),
                  variant: 'secondary',
                  onPress: navigateBack,
                }}
              />
            </ScrollBody>
          ) : (
            <VerificationForm latest={latest} requirements={requirements} />
          )
        }
      </QueryView>
    </Screen>
  );
}
