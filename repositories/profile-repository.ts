import { queryOptions } from '@tanstack/react-query';

import type { PickedFile } from '@/adapters/files';
import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { invalidateResources, writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { QueryParameters, Schemas } from '@/api/types';
import { uploadFile } from '@/repositories/file-repository';

export type FreelancerProfile = Schemas['FreelancerProfile'];
export type EmployerProfile = Schemas['EmployerProfile'];
export type Profile = FreelancerProfile | EmployerProfile;
export type FreelancerSummary = Schemas['FreelancerCard'];
export type PortfolioItem = Schemas['PortfolioItem'];
export type PortfolioItemInput = Schemas['PortfolioItemInputRequest'];
export type DirectoryFilters = Omit<QueryParameters<'/freelancers'>, 'cursor' | 'page_size'>;

const SKILLS_STALE_TIME_MS = 60 * 60 * 1000;
const AVATAR_RESOURCES = ['me', 'freelancers', 'employers', 'jobs'];

export function getSkillsQuery() {
  return queryOptions({
    queryKey: ['skills'],
    queryFn: () => unwrapReply(api.GET('/skills')),
    staleTime: SKILLS_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

export function getDirectoryQuery(filters: DirectoryFilters) {
  return createPagedQuery({
    queryKey: ['freelancers', 'directory', filters],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/freelancers', { params: { query: { ...filters, cursor } } })),
    meta: { isPersisted: !filters.search },
  });
}

export function getFreelancerQuery(userId: string) {
  const params = { path: { user_id: userId } };
  return queryOptions({
    queryKey: ['freelancers', userId],
    queryFn: () => unwrapReply(api.GET('/freelancers/{user_id}', { params })),
    meta: { isPersisted: true, dependsOn: ['reviews'] },
  });
}

export function getEmployerQuery(userId: string) {
  const params = { path: { user_id: userId } };
  return queryOptions({
    queryKey: ['employers', userId],
    queryFn: () => unwrapReply(api.GET('/employers/{user_id}', { params })),
    meta: { isPersisted: true, dependsOn: ['reviews', 'jobs'] },
  });
}

export function updateProfile(body: Schemas['ProfileInputRequest']) {
  const reply = api.PUT('/me/profile', { body });
  return writeResources(['freelancers', 'dashboard'], unwrapReply(reply));
}

export async function setAvatar(photo: PickedFile) {
  const body = { file_id: (await uploadFile(photo)).id };
  await writeResources(AVATAR_RESOURCES, unwrapReply(api.PUT('/me/avatar', { body })));
}

export async function removeAvatar() {
  await writeResources(AVATAR_RESOURCES, unwrapReply(api.DELETE('/me/avatar')));
}

export function createPortfolioItem(body: PortfolioItemInput) {
  return writeResources(['freelancers'], unwrapReply(api.POST('/portfolio-items', { body })));
}

export function updatePortfolioItem(itemId: string, body: PortfolioItemInput) {
  const params = { path: { item_id: itemId } };
  const reply = api.PUT('/portfolio-items/{item_id}', { params, body });
  return writeResources(['freelancers'], unwrapReply(reply));
}

export function movePortfolioItemToFront(itemId: string) {
  const params = { path: { item_id: itemId } };
  const reply = api.POST('/portfolio-items/{item_id}/move-to-front', { params });
  return writeResources(['freelancers'], unwrapReply(reply));
}

/** Does not wait for the refetch: the item's own screen would show "not found" before it closes. */
export async function deletePortfolioItem(itemId: string) {
  const params = { path: { item_id: itemId } };
  await unwrapReply(api.DELETE('/portfolio-items/{item_id}', { params }));
  void invalidateResources(['freelancers']);
}
