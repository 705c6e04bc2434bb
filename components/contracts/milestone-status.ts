import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Tone } from '@/constants/theme';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { formatMoney, formatPercent } from '@/i18n/money';
import type { Contract, Milestone } from '@/repositories/contract-repository';

export type MilestoneStage = 'upcoming' | 'current' | 'paid' | 'closed';

type MilestoneDescription = {
  stage: MilestoneStage;
  pill?: { label: string; tone: Tone };
  caption: string;
};

export function describeMilestone(milestone: Milestone, contract: Contract): MilestoneDescription {
  const { t } = i18n;
  const dueCaption = t('contracts.timeline.due', { date: formatDate(milestone.due_date) });

  if (milestone.is_frozen) {
    const pill = { label: t('contracts.timeline.disputed'), tone: 'danger' } as const;
    return { stage: 'current', pill, caption: t('contracts.timeline.frozen') };
  }
  if (milestone.settled_at) {
    const stage = milestone.status === 'released' ? 'paid' : 'closed';
    return { stage, caption: describeSettlement(milestone, contract, milestone.settled_at) };
  }
  if (milestone.auto_release_at) {
    const label = t(`contracts.timeline.inReview.${contract.role}`);
    const count = differenceInCalendarDays(milestone.auto_release_at, new Date());
    const when =
      count > 0 ? t('contracts.timeline.inDays', { count }) : t('contracts.timeline.today');
    const caption = t(`contracts.timeline.autoRelease.${contract.role}`, { when });
    return { stage: 'current', pill: { label, tone: 'warning' }, caption };
  }
  switch (milestone.status) {
    case 'pending':
      return { stage: 'upcoming', caption: `${t('contracts.timeline.unfunded')} · ${dueCaption}` };
    case 'dropped':
      return { stage: 'closed', caption: t('contracts.timeline.dropped') };
    case 'changes_requested': {
      const pill = { label: t('contracts.timeline.changesRequested'), tone: 'warning' } as const;
      return { stage: 'current', pill, caption: dueCaption };
    }
    default: {
      const label = t(
        milestone.is_overdue ? 'contracts.timeline.overdue' : 'contracts.timeline.funded',
      );
      const tone = milestone.is_overdue ? 'danger' : 'primary';
      return { stage: 'current', pill: { label, tone }, caption: dueCaption };
    }
  }
}

function describeSettlement(milestone: Milestone, contract: Contract, settledAt: string): string {
  const { t } = i18n;
  const { currency } = contract;
  const date = formatDate(settledAt);
  const lines = [];

  if (milestone.split_percent_to_freelancer !== null) {
    lines.push(
      t('contracts.timeline.ruling', {
        date,
        percent: formatPercent(String(milestone.split_percent_to_freelancer / 100)),
        released: formatMoney(milestone.released_amount, currency),
        refunded: formatMoney(milestone.refunded_amount, currency),
      }),
    );
  } else if (milestone.status === 'refunded') {
    lines.push(t('contracts.timeline.refunded', { date }));
  } else {
    lines.push(
      t(milestone.is_auto_released ? 'contracts.timeline.autoPaid' : 'contracts.timeline.paid', {
        date,
      }),
    );
  }
  if (contract.role === 'freelancer' && milestone.status === 'released') {
    lines.push(
      t('contracts.timeline.net', { amount: formatMoney(milestone.earnings.net, currency) }),
    );
  }
  return lines.join('\n');
}
