import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { ENTRY_ICONS, getEntrySubtitle, getEntryTitle } from '@/components/wallet/entries';
import type { TextVariant } from '@/constants/theme';
import type { WalletEntry } from '@/repositories/wallet-repository';

export function EntryAmount({ entry, variant }: { entry: WalletEntry; variant?: TextVariant }) {
  return (
    <Money
      amount={entry.amount}
      currency={entry.currency}
      variant={variant}
      color={entry.amount.startsWith('-') ? 'text' : 'success'}
      showsPlusSign
    />
  );
}

export function EntryRow({ entry }: { entry: WalletEntry }) {
  function openEntry() {
    if (entry.withdrawal) router.push(`/wallet/withdrawals/${entry.withdrawal.id}`);
    else router.push(`/wallet/entries/${entry.id}`);
  }

  return (
    <ListRow
      {...ENTRY_ICONS[entry.type]}
      title={getEntryTitle(entry)}
      subtitle={getEntrySubtitle(entry)}
      trailing={<EntryAmount entry={entry} />}
      onPress={openEntry}
    />
  );
}
