import { useTranslation } from 'react-i18next';

import { KIND_ICONS } from '@/components/moderation/content-snapshot';
import { StatusPill } from '@/components/ui/badges';
import { IconTile } from '@/components/ui/icon';
import { Row, TrailingRow } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Sanction } from '@/repositories/moderation-repository';

const STATE_TONES = { active: 'danger', partlyReversed: 'warning', reversed: 'success' } as const;

function getSanctionState(sanction: Sanction): keyof typeof STATE_TONES {
  if (sanction.reversals.length === 0) return 'reversed';
  return sanction.content_restored_at || sanction.suspension_lifted_at
    ? 'partlyReversed'
    : 'active';
}

export function getSanctionTitle(sanction: Sanction): string {
  return sanction.includes_suspension
    ? i18n.t('moderation.sanctions.suspension')
    : i18n.t(`moderation.sanctions.takedowns.${sanction.kind}`);
}

export function SanctionHeading({ sanction }: { sanction: Sanction }) {
  const { t } = useTranslation();
  const state = getSanctionState(sanction);
  return (
    <Row gap="md">
      <IconTile
        name={sanction.includes_suspension ? 'ban-outline' : KIND_ICONS[sanction.kind]}
        tone={STATE_TONES[state]}
      />
      <TrailingRow
        grows
        trailing={
          <StatusPill label={t(`moderation.sanctions.states.${state}`)} tone={STATE_TONES[state]} />
        }
      >
        <Text weight="semibold">{getSanctionTitle(sanction)}</Text>
        <Text variant="caption" color="secondary">
          {formatDate(sanction.created_at)}
        </Text>
      </TrailingRow>
    </Row>
  );
}
