import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';
import type { WalletBalance } from '@/repositories/wallet-repository';
import { isZeroAmount } from '@/utils/amounts';

export function hasFunds({ available, pending }: WalletBalance): boolean {
  return !isZeroAmount(available) || !isZeroAmount(pending);
}

/** Without a balance in `currency`, returns the first that has funds, or else the first. */
export function selectBalance(balances: WalletBalance[], currency: string | undefined) {
  return (
    balances.find((balance) => balance.currency === currency) ??
    balances.find(hasFunds) ??
    balances[0]
  );
}

export function describePendingAmount(balance: WalletBalance): string | undefined {
  if (!balance.next_clearing_at) return undefined;
  return i18n.t('wallet.pendingNote', {
    amount: formatMoney(balance.pending, balance.currency),
    date: formatDate(balance.next_clearing_at),
  });
}
