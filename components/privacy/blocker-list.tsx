import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui/card';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { formatDate } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';
import type { DeletionBlocker } from '@/repositories/privacy-repository';
import { openAppLink } from '@/utils/app-links';

const APPEARANCES: Record<DeletionBlocker['kind'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  contract: { icon: 'document-text-outline', tone: 'primary' },
  dispute: { icon: 'scale-outline', tone: 'danger' },
  payment: { icon: 'card-outline', tone: 'primary' },
  refund: { icon: 'arrow-undo-outline', tone: 'primary' },
  withdrawal: { icon: 'arrow-up', tone: 'primary' },
  hold: { icon: 'time-outline', tone: 'warning' },
  balance: { icon: 'wallet-outline', tone: 'success' },
};

export function BlockerList({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation();

  function describeBlocker({ kind, clears_at, job_title }: DeletionBlocker): string {
    if (clears_at) return t('privacy.deletion.clearsAt', { date: formatDate(clears_at) });
    return kind === 'balance' ? t('privacy.deletion.noMinimum') : job_title;
  }

  return (
    <Section title={t('privacy.deletion.blockersTitle')}>
      <RowGroup>
        {blockers.map((blocker, index) => (
          <ListRow
            key={index}
            {...APPEARANCES[blocker.kind]}
            title={t(`privacy.deletion.blockers.${blocker.kind}`)}
            subtitle={describeBlocker(blocker)}
            trailing={blocker.amount ? formatMoney(blocker.amount, blocker.currency) : undefined}
            onPress={() => openAppLink(blocker.link)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
