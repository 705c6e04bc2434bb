import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeBudget } from '@/components/proposals/descriptions';
import { EmployerLine } from '@/components/proposals/employer-line';
import { JobHeading } from '@/components/proposals/job-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { UserText } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import {
  declineInvitation,
  getInvitationsQuery,
  type Invitation,
} from '@/repositories/invitation-repository';

export function InvitationsScreen() {
  const { t } = useTranslation();
  const invitations = useInfiniteQuery(getInvitationsQuery());
  const [invitationIdToDecline, setInvitationIdToDecline] = useState<string | null>(null);

  async function confirmDecline() {
    if (!invitationIdToDecline) return;
    await declineInvitation(invitationIdToDecline);
    showSuccessToast(t('proposals.invitations.declined'));
  }

  return (
    <Screen>
      <PagedList
        query={invitations}
        renderItem={(invitation) => (
          <InvitationCard
            invitation={invitation}
            onDecline={() => setInvitationIdToDecline(invitation.id)}
          />
        )}
        empty={
          <StateMessage
            icon="mail-open-outline"
            title={t('proposals.invitations.emptyTitle')}
            message={t('proposals.invitations.emptyBody')}
            action={{
              label: t('proposals.actions.browseJobs'),
              onPress: () => router.navigate('/jobs'),
            }}
          />
        }
      />
      <ConfirmSheet
        isOpen={invitationIdToDecline !== null}
        onClose={() => setInvitationIdToDecline(null)}
        title={t('proposals.invitations.declineTitle')}
        message={t('proposals.invitations.declineBody')}
        confirmLabel={t('proposals.invitations.confirmDecline')}
        isDestructive
        onConfirm={confirmDecline}
      />
    </Screen>
  );
}

type InvitationCardProps = { invitation: Invitation; onDecline: () => void };

function InvitationCard({ invitation, onDecline }: InvitationCardProps) {
  const { t } = useTranslation();
  const { job, message } = invitation;
  return (
    <Card>
      <Touchable onPress={() => router.push(`/jobs/${job.id}`)}>
        <Column gap="md">
          <JobHeading title={job.title} caption={describeBudget(job)} />
          {message ? (
            <Card variant="inset">
              <UserText variant="detail">{message}</UserText>
            </Card>
          ) : null}
          <EmployerLine job={job} time={invitation.created_at} />
        </Column>
      </Touchable>
      <Row wraps align="flex-start">
        <Button
          label={t('proposals.actions.propose')}
          isCompact
          grows
          requiresNetwork
          onPress={() => router.push(`/jobs/${job.id}/propose`)}
        />
        <Button
          label={t('proposals.invitations.decline')}
          variant="secondary"
          isCompact
          grows
          onPress={onDecline}
        />
      </Row>
    </Card>
  );
}
