import { screen, userEvent } from '@testing-library/react-native';

import { ContractListScreen } from '@/components/contracts/contract-list-screen';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { createContract } from '@/dev/testing/contracts';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import type { ContractSummary } from '@/repositories/contract-repository';

function renderList(contracts: ContractSummary[]) {
  apiServer.use(
    http.get('/contracts', ({ query }) =>
      createPageResponse(
        contracts.filter(
          ({ role, status }) =>
            role === query.get('role') && query.getAll('status').includes(status),
        ),
      ),
    ),
  );
  renderScreen(<ContractListScreen />);
}

it('shows the next step of a contract', async () => {
  const nextStep = {
    kind: 'submit_work',
    is_action_required: true,
    milestone_id: 'milestone-1',
    milestone_title: 'الشعار',
  } as const;

  renderList([createContract({ next_step: nextStep })]);

  expect(await screen.findByText('سلّم «الشعار»')).toBeVisible();
});

it('shows the rate and weekly limit of an hourly contract', async () => {
  renderList([createContract({ type: 'hourly', hourly_rate: '120.00', weekly_limit_hours: 10 })]);

  expect(await screen.findByText(/120.* في الساعة · حتى 10 ساعات أسبوعيًا/)).toBeVisible();
});

it('lists completed contracts under their own filter', async () => {
  renderList([createContract({ title: 'كتالوج عطور', status: 'completed' })]);
  await screen.findByText('لا عقود جارية');

  await userEvent.press(screen.getByRole('tab', { name: 'المكتملة' }));

  expect(await screen.findByText('كتالوج عطور')).toBeVisible();
});

it('opens a pressed contract', async () => {
  renderList([createContract({ title: 'كتالوج عطور' })]);

  await userEvent.press(await screen.findByText('كتالوج عطور'));

  expect(getCurrentHref()).toBe('/contracts/contract-1');
});

it('leads a freelancer with no contracts to the jobs', async () => {
  renderList([]);

  await userEvent.press(await screen.findByRole('button', { name: 'تصفّح المشاريع' }));

  expect(getCurrentHref()).toBe('/jobs');
});
