import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { EditJobScreen } from '@/components/jobs/edit-job-screen';
import { PostJobScreen } from '@/components/jobs/post-job-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createJob, DESIGN_CATEGORY, serveCategories, serveJob } from '@/dev/testing/jobs';
import { renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const job = createJob();

function serveJobCreation() {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/jobs', async ({ request, response }) => {
      recordBody(await request.json());
      return response(201).json(job);
    }),
  );
  return recordBody;
}

async function renderPostForm(repostedJobId?: string) {
  const user = createUser({ default_currency: 'AED' });
  renderScreen(<PostJobScreen repostedJobId={repostedJobId} onSaved={jest.fn()} />, { user });
  await screen.findByLabelText(i18n.t('jobs.fields.title'));
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function saveJob(buttonName: string) {
  pressButton(buttonName);
  await screen.findByText(i18n.t('jobs.form.published'));
}

function fillRequiredFields() {
  typeText(i18n.t('jobs.fields.title'), job.title);
  typeText(i18n.t('jobs.fields.description'), job.description);
  typeText(i18n.t('jobs.fields.budgetMin'), '٥٠٠');
  typeText(i18n.t('jobs.fields.budgetMax'), '1,200');
  pressButton(new RegExp(`^${i18n.t('jobs.fields.category')}:`));
  fireEvent.press(screen.getByText(DESIGN_CATEGORY.name_ar));
}

beforeEach(serveCategories);

it("publishes parsed amounts in the currency of the user's country", async () => {
  const recordBody = serveJobCreation();
  await renderPostForm();
  fillRequiredFields();

  await saveJob(i18n.t('jobs.form.publish'));

  const expected = { status: 'open', budget_min: '500.00', budget_max: '1200.00', currency: 'AED' };
  expect(recordBody).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('marks each missing field when publishing', async () => {
  await renderPostForm();

  pressButton(i18n.t('jobs.form.publish'));

  expect(await screen.findAllByText(i18n.t('common.validation.required'))).toHaveLength(5);
});

it('saves as a draft what was too incomplete to publish', async () => {
  const recordBody = serveJobCreation();
  await renderPostForm();
  typeText(i18n.t('jobs.fields.title'), 'شعار');
  pressButton(i18n.t('jobs.form.publish'));
  await screen.findByText(i18n.t('common.form.reviewFields'));

  await saveJob(i18n.t('jobs.form.saveDraft'));

  const expected = { status: 'draft', title: 'شعار', category_id: null, budget_min: null };
  expect(recordBody).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('refuses an eleventh skill', async () => {
  await renderPostForm();
  typeText(i18n.t('jobs.fields.skills'), 'أ،ب،ت،ث،ج،ح،خ،د،ذ،ر،ز');

  pressButton(i18n.t('jobs.form.saveDraft'));

  const message = i18n.t('common.validation.tooManySkills', { limit: 10 });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('keeps the form when the daily limit is reached', async () => {
  const params = { limit: 100 };
  apiServer.use(
    http.post('/jobs', ({ response }) =>
      response.untyped(createErrorResponse(429, 'daily_job_limit', { params })),
    ),
  );
  await renderPostForm();
  fillRequiredFields();

  pressButton(i18n.t('jobs.form.publish'));

  expect(await screen.findByText(i18n.t('jobs.errors.daily_job_limit', params))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(job.title)).toBeOnTheScreen();
});

it('disables publishing when offline', async () => {
  await renderPostForm();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: i18n.t('jobs.form.publish') })).toBeDisabled();
});

it('reposts the old content without its deadline', async () => {
  const recordBody = serveJobCreation();
  serveJob(createJob({ status: 'closed', deadline: '2020-01-01' }));
  await renderPostForm(job.id);

  await saveJob(i18n.t('jobs.form.publish'));

  const expected = { title: job.title, currency: 'SAR', deadline: null };
  expect(recordBody).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('locks the budget type and currency of a published job', async () => {
  serveJob(createJob({ is_owner: true, allowed_actions: ['edit', 'close'] }));

  renderScreen(<EditJobScreen jobId={job.id} />);

  expect(await screen.findByText(i18n.t('jobs.form.pricingLocked'))).toBeOnTheScreen();
  expect(screen.queryByText(i18n.t('jobs.budgetTypes.hourly'))).toBeNull();
});

it("shows no form for another employer's job", async () => {
  serveJob(job);

  renderScreen(<EditJobScreen jobId={job.id} />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});
