import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import type { Currency } from '@/i18n/money';
import { shareRemoteFile } from '@/repositories/file-repository';

export type WalletBalance = Schemas['WalletBalance'];
export type WalletEntry = Schemas['WalletEntry'];

export function getWalletQuery() {
  return queryOptions({ queryKey: ['wallet'], queryFn: () => unwrapReply(api.GET('/wallet')) });
}

export function getWalletEntriesQuery(currency: Currency) {
  return createPagedQuery({
    queryKey: ['wallet', 'entries', currency],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/wallet/entries', { params: { query: { currency, cursor } } })),
  });
}

export function getWalletEntryQuery(entryId: string) {
  const params = { path: { entry_id: entryId } };
  return queryOptions({
    queryKey: ['wallet', 'entry', entryId],
    queryFn: () => unwrapReply(api.GET('/wallet/entries/{entry_id}', { params })),
  });
}

export function shareStatement(currency: Currency, startDate?: string): Promise<void> {
  const query = new URLSearchParams({ currency, ...(startDate && { start_date: startDate }) });
  return shareRemoteFile({
    url: `/wallet/statement?${query}`,
    name: `mithaq-statement-${currency}.csv`,
    content_type: 'text/csv',
  });
}
