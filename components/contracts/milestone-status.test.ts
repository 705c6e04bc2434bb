import { addDays } from 'date-fns/addDays';

import { describeMilestone } from '@/components/contracts/milestone-status';
import { createContract, createMilestone } from '@/dev/testing/contracts';

const SETTLED_AT = '2027-01-12T09:00:00Z';

it.each([
  [0, 'اليوم'],
  [1, 'بعد يوم'],
  [2, 'بعد يومين'],
  [3, 'بعد 3 أيام'],
  [11, 'بعد 11 يومًا'],
])('counts %i days to the automatic release', (dayCount, expectedText) => {
  const releaseTime = addDays(new Date(), dayCount).toISOString();
  const milestone = createMilestone({ status: 'submitted', auto_release_at: releaseTime });

  const { caption } = describeMilestone(milestone, createContract({ role: 'employer' }));

  expect(caption).toBe(`تُدفع تلقائيًا ${expectedText} إن لم تردّ`);
});

it.each([
  [{ status: 'pending' }, 'upcoming'],
  [{ status: 'changes_requested' }, 'current'],
  [{ status: 'released', settled_at: SETTLED_AT }, 'paid'],
  [{ status: 'refunded', settled_at: SETTLED_AT }, 'closed'],
  [{ status: 'dropped' }, 'closed'],
] as const)('puts %j in the %s stage', (fields, expectedStage) => {
  expect(describeMilestone(createMilestone(fields), createContract()).stage).toBe(expectedStage);
});

it('marks an overdue milestone', () => {
  const { pill } = describeMilestone(createMilestone({ is_overdue: true }), createContract());

  expect(pill).toEqual({ label: 'تأخّر تسليمها', tone: 'danger' });
});

it("shows both shares of a ruling and the freelancer's net", () => {
  const milestone = createMilestone({
    status: 'released',
    settled_at: SETTLED_AT,
    split_percent_to_freelancer: 60,
    released_amount: '180.00',
    refunded_amount: '120.00',
    earnings: { net: '162.00', commission: '18.00' },
  });

  const { caption } = describeMilestone(milestone, createContract());

  expect(caption).toMatch(/180.*للمستقل.*60%.*120.*لصاحب المشروع\nصافي ربحك.*162/);
});
