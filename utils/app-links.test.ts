import { resolveIncomingLink } from '@/utils/app-links';

it.each([
  ['https://mithaq.example/share/jobs/1', '/jobs/1'],
  ['https://mithaq.example/share/freelancers/2?utm_source=x', '/freelancers/2?utm_source=x'],
  ['https://mithaq.example/open/contracts/3', '/contracts/3'],
  ['https://mithaq.example/open//other.example', '/other.example'],
  ['mithaq://jobs/1', 'mithaq://jobs/1'],
])('resolves %s to %s', (link, expectedRoute) => {
  expect(resolveIncomingLink(link)).toBe(expectedRoute);
});
