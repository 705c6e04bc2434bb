import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { WaitingItem } from '@/repositories/dashboard-repository';
import { openAppLink } from '@/utils/app-links';

const COLLAPSED_ITEM_COUNT = 3;

const APPEARANCES: Record<WaitingItem['kind'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  answer_dispute: { icon: 'shield-half-outline', tone: 'danger' },
  review_submission: { icon: 'document-text-outline', tone: 'warning' },
  review_week: { icon: 'time-outline', tone: 'warning' },
  answer_query: { icon: 'help-circle-outline', tone: 'warning' },
  answer_amendment: { icon: 'swap-horizontal-outline', tone: 'warning' },
  revise_work: { icon: 'create-outline', tone: 'warning' },
  submit_work: { icon: 'cloud-upload-outline', tone: 'primary' },
  fund_milestone: { icon: 'card-outline', tone: 'primary' },
  top_up_escrow: { icon: 'card-outline', tone: 'primary' },
  read_ticket_answer: { icon: 'help-buoy-outline', tone: 'primary' },
  answer_invitation: { icon: 'mail-open-outline', tone: 'success' },
  compare_proposals: { icon: 'people-outline', tone: 'success' },
  rate_contract: { icon: 'star-outline', tone: 'warning' },
  complete_profile: { icon: 'person-circle-outline', tone: 'primary' },
  verify_identity: { icon: 'id-card-outline', tone: 'primary' },
};

export function WaitingList({ items }: { items: WaitingItem[] }) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  const shownItems = expansion.isOpen ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  function describeItem({ subject, person_name, count }: WaitingItem): string {
    const proposalCount = count > 0 ? t('home.waiting.proposalCount', { count }) : '';
    return [subject, person_name, proposalCount].filter(Boolean).join(' · ');
  }

  return (
    <Section title={t('home.waiting.title')}>
      <RowGroup>
        {shownItems.map((item, index) => (
          <ListRow
            key={index}
            {...APPEARANCES[item.kind]}
            title={t(`home.waiting.kinds.${item.kind}`)}
            subtitle={describeItem(item)}
            onPress={() => openAppLink(item.link)}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            icon="checkmark-done-outline"
            tone="success"
            title={t('home.waiting.empty')}
            subtitle={t('home.waiting.emptyNote')}
          />
        )}
        {shownItems.length < items.length && (
          <Button
            variant="plain"
            isCompact
            label={t('home.waiting.showAll', { total: items.length })}
            onPress={expansion.open}
          />
        )}
      </RowGroup>
    </Section>
  );
}
