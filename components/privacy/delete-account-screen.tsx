import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmIdentitySheet } from '@/components/auth/confirm-identity-sheet';
import { BlockerList } from '@/components/privacy/blocker-list';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { SummaryCard } from '@/components/ui/summary-card';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDate } from '@/i18n/dates';
import type { IdentityProof } from '@/repositories/account-repository';
import {
  cancelDeletion,
  getDeletionStatusQuery,
  requestDeletion,
  type DeletionStatus,
} from '@/repositories/privacy-repository';

const CONSEQUENCES = [
  { name: 'paused', icon: 'pause-outline' },
  { name: 'erased', icon: 'person-remove-outline' },
  { name: 'kept', icon: 'receipt-outline' },
] as const;

function DeletionSummary({ status }: { status: DeletionStatus }) {
  const { t } = useTranslation();
  if (!status.due_at) {
    return (
      <SummaryCard
        icon="trash-outline"
        tone="danger"
        title={t('privacy.deletion.heading')}
        message={t('privacy.deletion.intro', { count: status.grace_period_days })}
      />
    );
  }

  const stage = status.blockers.length > 0 ? 'waiting' : 'scheduled';
  const date = formatDate(status.due_at);
  return (
    <SummaryCard
      icon="hourglass-outline"
      tone="warning"
      title={t(`privacy.deletion.${stage}Title`, { date })}
      message={t(`privacy.deletion.${stage}Body`, { date })}
    />
  );
}

function Consequences() {
  const { t } = useTranslation();
  return (
    <Section title={t('privacy.deletion.consequencesTitle')}>
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`privacy.deletion.consequences.${name}.title`)}
            subtitle={t(`privacy.deletion.consequences.${name}.body`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CancelButton() {
  const { t } = useTranslation();
  const cancellation = useAction(async () => {
    await cancelDeletion();
    showSuccessToast(t('privacy.deletion.cancelled'));
  });
  return (
    <Button
      label={t('privacy.deletion.cancel')}
      isLoading={cancellation.isPending}
      requiresNetwork
      onPress={cancellation.mutate}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useQuery(getDeletionStatusQuery());
  const confirmation = useDisclosure();

  async function submitRequest(proof: IdentityProof) {
    await requestDeletion(proof);
    showSuccessToast(t('privacy.deletion.requested'));
  }

  return (
    <Screen>
      <QueryView query={query} skeleton={<RowsSkeleton count={CONSEQUENCES.length + 1} />}>
        {(status) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <DeletionSummary status={status} />
              {status.blockers.length > 0 && <BlockerList blockers={status.blockers} />}
              <Consequences />
              <RowGroup>
                <ListRow
                  icon="download-outline"
                  title={t('privacy.export.title')}
                  subtitle={t('privacy.deletion.exportHint')}
                  onPress={() => router.push('/settings/my-data')}
                />
              </RowGroup>
            </ScrollBody>
            <Footer>
              {status.due_at ? (
                <CancelButton />
              ) : (
                <Button
                  label={t('privacy.deletion.submit')}
                  variant="danger"
                  requiresNetwork
                  onPress={confirmation.open}
                />
              )}
            </Footer>
          </>
        )}
      </QueryView>
      <ConfirmIdentitySheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={submitRequest}
      />
    </Screen>
  );
}
