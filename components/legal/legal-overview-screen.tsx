import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeVersion } from '@/components/legal/describe-version';
import { LegalPageRows } from '@/components/legal/legal-links';
import { confirmTerms } from '@/components/legal/terms-update-sheet';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useAction } from '@/components/ui/toast';
import { formatDateTime } from '@/i18n/dates';
import { getTermsStatusQuery } from '@/repositories/legal-repository';

export function LegalOverviewScreen() {
  return (
    <Screen>
      <ScrollBody>
        <LegalPageRows />
        <TermsStatus />
      </ScrollBody>
    </Screen>
  );
}

function TermsStatus() {
  const { t } = useTranslation();
  const query = useQuery(getTermsStatusQuery());
  const acceptance = useAction(confirmTerms);
  if (!query.data) return <QueryFallback query={query} skeleton={<RowsSkeleton count={1} />} />;

  const { is_accepted, current_version, acceptances } = query.data;
  return (
    <>
      {!is_accepted && (
        <>
          <Notice tone="warning" message={t('legal.update.message')} />
          <Button
            label={t('legal.update.accept')}
            requiresNetwork
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate(current_version)}
          />
        </>
      )}
      {acceptances.length > 0 && (
        <Section title={t('legal.acceptances')}>
          <RowGroup>
            {acceptances.map(({ version, accepted_at }) => (
              <ListRow
                key={accepted_at}
                icon="checkmark-circle-outline"
                tone="success"
                title={describeVersion(version)}
                subtitle={formatDateTime(accepted_at)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
