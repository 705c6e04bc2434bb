import type { Notification } from '@/repositories/notification-repository';

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    type: 'milestone_funded',
    title: 'مُوّلت المرحلة',
    body: 'المبلغ في الضمان.',
    link: '/contracts/7',
    is_read: false,
    created_at: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}
