import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function RejectedPayoutMethodRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="card-outline"
        tone="danger"
        title={t('home.rejectedPayoutMethod')}
        onPress={() => router.push('/wallet/payout-methods')}
      />
    </RowGroup>
  );
}
