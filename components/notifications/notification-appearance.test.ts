import { readdirSync, readFileSync } from 'node:fs';

import { getNotificationAppearance } from '@/components/notifications/notification-appearance';

function readServerTypes(): string[] {
  const source = readdirSync('server/mithaq', { recursive: true, encoding: 'utf8' })
    .filter((path) => /notification_types.*\.py$/.test(path))
    .map((path) => readFileSync(`server/mithaq/${path}`, 'utf8'))
    .join('');
  return source.match(/(?<=code=")\w+/g) ?? [];
}

// An unread chat message is a push only, and never appears in the list.
const LISTED_TYPES = readServerTypes().filter((type) => type !== 'unread_message');

it.each(LISTED_TYPES)('has a specific icon for %s', (type) => {
  expect(getNotificationAppearance(type).name).not.toBe('notifications-outline');
});

it.each([
  ['review_published', 'star-outline', 'primary'],
  ['week_ready_for_review', 'time-outline', 'primary'],
  ['dispute_opened', 'shield-half-outline', 'warning'],
  ['dispute_resolved', 'shield-half-outline', 'success'],
  ['withdrawal_failed', 'wallet-outline', 'danger'],
  ['milestone_funded', 'shield-checkmark-outline', 'success'],
  ['proposal_withdrawn', 'document-text-outline', 'neutral'],
  ['unknown_type', 'notifications-outline', 'primary'],
])('shows %s as %s in the %s tone', (type, name, tone) => {
  expect(getNotificationAppearance(type)).toEqual({ name, tone });
});
