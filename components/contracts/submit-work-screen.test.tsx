import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { SubmitWorkScreen } from '@/components/contracts/submit-work-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createContract, createMilestone, serveContract } from '@/dev/testing/contracts';
import { renderScreen } from '@/dev/testing/render';

function renderForm({ milestoneId = 'milestone-1', milestone = createMilestone() } = {}) {
  serveContract({ milestones: [milestone] });
  renderScreen(<SubmitWorkScreen contractId="contract-1" milestoneId={milestoneId} />);
}

async function submitForm(label: string, text: string) {
  renderForm();
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await userEvent.press(screen.getByRole('button', { name: 'أرسل للمراجعة' }));
}

it('states the net amount and the review period', async () => {
  renderForm();

  expect(await screen.findByText(/270.*بعد العمولة.*بعد 14 يومًا/)).toBeVisible();
});

it('sends each line as one link', async () => {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/milestones/{milestone_id}/submit', async ({ request, response }) => {
      recordBody(await request.json());
      return response(200).json(createContract());
    }),
  );

  await submitForm('روابط العمل', ' example.com/a\n\nhttps://example.com/b ');

  await screen.findByText('أُرسل عملك للمراجعة');
  expect(recordBody).toHaveBeenCalledWith({
    note: '',
    links: ['example.com/a', 'https://example.com/b'],
    file_ids: [],
  });
});

it('refuses a link that is not a web address', async () => {
  await submitForm('روابط العمل', 'ملف الشعار');

  expect(await screen.findByText(/الرابط ليس عنوان صفحة/)).toBeVisible();
});

it('keeps the note when the server fails', async () => {
  apiServer.use(
    http.post('/milestones/{milestone_id}/submit', () => createErrorResponse(500, 'error')),
  );

  await submitForm('ملاحظة التسليم', 'أنهيت الشعار');

  await screen.findByText(/من جهتنا/);
  expect(screen.getByDisplayValue('أنهيت الشعار')).toBeVisible();
});

it('offers no submit button for an unknown milestone', async () => {
  renderForm({ milestoneId: 'milestone-2' });

  await screen.findByRole('button', { name: 'رجوع' });
  expect(screen.queryByRole('button', { name: 'أرسل للمراجعة' })).toBeNull();
});

it('starts a resubmission with the previous links', async () => {
  const submission = {
    id: 'submission-1',
    note: 'أنهيت الشعار',
    links: ['https://example.com/a'],
    files: [],
    change_reason: 'كبّر الاسم',
    created_at: '2027-01-11T09:00:00Z',
    changes_requested_at: '2027-01-12T09:00:00Z',
  };

  renderForm({ milestone: createMilestone({ submissions: [submission] }) });

  expect(await screen.findByLabelText('روابط العمل')).toHaveDisplayValue('https://example.com/a');
});
