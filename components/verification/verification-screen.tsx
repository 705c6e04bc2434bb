import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { VerificationForm } from '@/components/verification/verification-form';
import { getVerificationQuery } from '@/repositories/verification-repository';
import { navigateBack } from '@/utils/navigation';

const RESULTS = {
  pending: { icon: 'time-outline', tone: 'warning' },
  verified: { icon: 'shield-checkmark', tone: 'success' },
} as const;

export function VerificationScreen() {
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
