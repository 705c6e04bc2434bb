import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type Invitation = Schemas['Invitation'];
export type InvitableJob = Schemas['InvitableJob'];

export function getInvitationsQuery() {
  return createPagedQuery({
    queryKey: ['invitations', 'received'],
    fetchPage: (cursor) => unwrapReply(api.GET('/invitations', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

export function getInvitableJobsQuery(freelancerId: string) {
  return createPagedQuery({
    queryKey: ['invitations', 'jobs', freelancerId],
    fetchPage: (cursor) =>
      unwrapReply(
        api.GET('/invitations/jobs', {
          params: { query: { freelancer_id: freelancerId, cursor } },
        }),
      ),
    meta: { dependsOn: ['jobs'] },
  });
}

export function inviteFreelancer(body: Schemas['InvitationInputRequest']) {
  return writeResources(['invitations'], unwrapReply(api.POST('/invitations', { body })));
}

export function declineInvitation(invitationId: string) {
  const params = { path: { invitation_id: invitationId } };
  return writeResources(
    ['invitations'],
    unwrapReply(api.POST('/invitations/{invitation_id}/decline', { params })),
  );
}
