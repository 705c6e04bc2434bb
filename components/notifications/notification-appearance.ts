import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

// The server can add a type before the app updates, so the words in its code choose the look.
const ICONS: [RegExp, IconName][] = [
  [/dispute/, 'shield-half-outline'],
  [/^report_/, 'flag-outline'],
  [/taken_down|restored|suspen/, 'shield-outline'],
  [/ticket/, 'help-buoy-outline'],
  [/review/, 'star-outline'],
  [/identity/, 'id-card-outline'],
  [/invoice/, 'receipt-outline'],
  [/payment|refund/, 'card-outline'],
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
  [/taken_down|suspended|failed|rejected/, 'danger'],
  [/reminder|overdue|changes|cancellation|dispute|queried/, 'warning'],
  [/declined|withdrawn|retracted|dropped|cancelled|closed|filled/, 'neutral'],
  [/funded|topped|released|paid|succeeded|verified|accepted|completed|started/, 'success'],
  [/restored|lifted|upheld/, 'success'],
];

export function getNotificationAppearance(type: string): { name: IconName; tone: Tone } {
  return {
    name: ICONS.find(([pattern]) => pattern.test(type))?.[1] ?? 'notifications-outline',
    tone: TONES.find(([pattern]) => pattern.test(type))?.[1] ?? 'primary',
  };
}
