import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

// The server can add a type before the app updates, so patterns in its code select the appearance.
const ICONS: [RegExp, IconName][] = [
  [/dispute/, 'shield-half-outline'],
  [/^report_/, 'flag-outline'],
  [/taken_down|restored|suspen/, 'shield-outline'],
  [/ticket/, 'help-buoy-outline'],
  [/^review_/, 'star-outline'],
  [/identity/, 'id-card-outline'],
  [/deletion/, 'trash-outline'],
  [/paused/, 'pause-circle-outline'],
  [/resumed/, 'play-circle-outline'],
  [/payment|refund|top_up/, 'card-outline'],
  [/withdrawal|payout|released|paid/, 'wallet-outline'],
  [/funded|escrow/, 'shield-checkmark-outline'],
  [/reminder|overdue|timer|week/, 'time-outline'],
  [/changes/, 'create-outline'],
  [/invitation/, 'mail-outline'],
  [/proposal/, 'document-text-outline'],
  [/contract|milestone|amendment|work|date|cancel/, 'briefcase-outline'],
  [/job|search/, 'search-outline'],
];

const TONES: [RegExp, Tone][] = [
  [/taken_down|suspended|failed|rejected|deletion/, 'danger'],
  [/restored|lifted|upheld|resolved|resumed|approved/, 'success'],
  [/reminder|overdue|changes|cancellation|dispute|queried|needed|paused|reached/, 'warning'],
  [/declined|withdrawn|retracted|dropped|cancelled|closed|filled|dismissed/, 'neutral'],
  [/funded|topped|released|paid|succeeded|verified|accepted|completed|started/, 'success'],
];

export function getNotificationAppearance(type: string): { name: IconName; tone: Tone } {
  return {
    name: ICONS.find(([pattern]) => pattern.test(type))?.[1] ?? 'notifications-outline',
    tone: TONES.find(([pattern]) => pattern.test(type))?.[1] ?? 'primary',
  };
}
