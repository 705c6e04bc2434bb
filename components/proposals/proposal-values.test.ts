import { parseHourlyTerms, upsertMilestone } from '@/components/proposals/proposal-values';

const LOGO = { title: 'الشعار', amount: '300.00', due_date: '2027-01-20' };
const CUPS = { title: 'الأكواب', amount: '300.00', due_date: '2027-01-30' };

it('orders milestones by due date', () => {
  expect(upsertMilestone([CUPS], 1, LOGO)).toEqual([LOGO, CUPS]);
});

it('replaces the edited milestone and normalizes its amount', () => {
  const milestones = upsertMilestone([LOGO, CUPS], 0, { ...LOGO, amount: '١٬٢٣٤٫٥٠' });

  expect(milestones).toEqual([{ ...LOGO, amount: '1234.50' }, CUPS]);
});

it.each([
  ['١٠٠', '١٠', { hourly_rate: '100.00', weekly_limit_hours: 10 }],
  ['', '', { hourly_rate: null, weekly_limit_hours: null }],
  ['1.500', '61', { hourly_rate: null, weekly_limit_hours: null }],
])('parses the hourly rate "%s" and weekly limit "%s"', (rate, limit, expected) => {
  expect(parseHourlyTerms(rate, limit)).toEqual(expected);
});
