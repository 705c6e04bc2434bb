import type { IconName } from '@/components/ui/icon';
import { describeDestination } from '@/components/wallet/destination';
import type { Tone } from '@/constants/theme';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { WalletEntry } from '@/repositories/wallet-repository';

export const ENTRY_ICONS: Record<WalletEntry['type'], { icon: IconName; tone: Tone }> = {
  escrow_release: { icon: 'arrow-down', tone: 'success' },
  hourly_payout: { icon: 'time-outline', tone: 'success' },
  commission: { icon: 'receipt-outline', tone: 'neutral' },
  refund: { icon: 'arrow-undo-outline', tone: 'success' },
  withdrawal: { icon: 'arrow-up', tone: 'primary' },
  withdrawal_reversal: { icon: 'arrow-undo-outline', tone: 'warning' },
};

export function getEntryTitle({ type, subject, withdrawal }: WalletEntry): string {
  if (type === 'escrow_release' && subject?.milestone_title) return subject.milestone_title;
  if (type === 'withdrawal' && withdrawal) {
    const method = withdrawal.payout_method;
    const destination = method.provider
      ? describeDestination(method).title
      : i18n.t('wallet.entry.toBank');
    return i18n.t('wallet.entry.withdrawalTo', { destination });
  }
  return i18n.t(`wallet.entryTypes.${type}`);
}

export function getEntrySubtitle(entry: WalletEntry): string {
  const { type, subject, withdrawal } = entry;
  if (type === 'withdrawal' && withdrawal) {
    const status = i18n.t(`withdrawals.statuses.${withdrawal.status}`);
    return `${describeDestination(withdrawal.payout_method).subtitle} · ${status}`;
  }
  if (type === 'commission') return formatDate(entry.created_at);
  if (entry.is_pending) {
    return i18n.t('wallet.entry.pendingUntil', { date: formatDate(entry.available_at) });
  }
  return subject?.week_start
    ? i18n.t('wallet.entry.weekOf', { date: formatDate(subject.week_start) })
    : formatDate(entry.created_at);
}

/** The API lists a commission before its earning, because it was posted after it. */
export function moveCommissionsAfterEarnings(entries: WalletEntry[]): WalletEntry[] {
  const isCommissionOfNextEntry = (index: number) =>
    entries[index]?.type === 'commission' && entries[index].ref_id === entries[index + 1]?.ref_id;
  return entries.map((entry, index) => {
    if (isCommissionOfNextEntry(index)) return entries[index + 1] ?? entry;
    return isCommissionOfNextEntry(index - 1) ? (entries[index - 1] ?? entry) : entry;
  });
}
