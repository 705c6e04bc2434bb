import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/choices';
import type { Currency } from '@/i18n/money';
import type { WalletBalance } from '@/repositories/wallet-repository';

type CurrencyTabsProps = {
  balances: WalletBalance[];
  value: Currency;
  onChange: (currency: Currency) => void;
};

export function CurrencyTabs({ balances, value, onChange }: CurrencyTabsProps) {
  const { t } = useTranslation();
  if (balances.length < 2) return null;

  const options = balances.map(({ currency }) => ({
    value: currency,
    label: t(`common.currencyNames.${currency}`),
  }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
