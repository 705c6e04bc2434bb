import { getButton, getText } from '@/e2e/support/controls';
import { API_URL } from '@/e2e/support/environment';
import { JOB_TITLE } from '@/e2e/support/jobs';
import { restartWithPushPermission } from '@/e2e/support/push';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser, unwrapReply } from '@/e2e/support/users';

test('saved jobs and searches', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/jobs');
  await page.getByRole('checkbox', { name: t('discovery.forYou.label') }).click();
  await getText(page, JOB_TITLE).waitFor();
  await capture(page, 'discovery-for-you');

  await getButton(page, t('discovery.title')).click();
  await capture(page, 'discovery-saved-jobs');
  await page.getByRole('tab', { name: t('discovery.searches.segment') }).click();
  await capture(page, 'discovery-searches');
  await page.getByRole('button', { name: /^\W*هوية بصرية/ }).click();
  await getText(page, t('discovery.searches.alerts')).waitFor();
  await capture(page, 'discovery-search');

  await page.getByRole('button', { name: JOB_TITLE }).first().click();
  await getButton(page, t('common.actions.more')).waitFor();
  await capture(page, 'discovery-job-detail');
  await page.goto(`${API_URL}/share${new URL(page.url()).pathname}`);
  await capture(page, 'discovery-share-page');
});

test('saved search states', async ({ openApp, capture, t }) => {
  const freelancer = await registerUser('freelancer');
  const body = { search: 'زرافة', budget_type: 'hourly' } as const;
  const search = await unwrapReply(freelancer.api.POST('/saved-searches', { body }));
  const page = await openApp(freelancer, `/saved/searches/${search.id}`);
  await getText(page, t('discovery.searches.noJobsTitle')).waitFor();
  await capture(page, 'discovery-search-empty');

  await getButton(page, t('discovery.searches.delete')).click();
  await capture(page, 'discovery-search-delete');
  await getButton(page, t('common.actions.cancel')).click();
  await captureDataStates(page, capture, 'discovery-search', { showsOneObject: true });
});

test('saved freelancers', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('employer@mithaq.test'), '/saved');
  await getText(page, 'سلمى الحربي').waitFor();
  await capture(page, 'discovery-saved-freelancers');

  await getText(page, 'سلمى الحربي').click();
  await getButton(page, t('common.actions.more')).waitFor();
  await capture(page, 'discovery-profile');
});

test('a new freelancer', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUser('freelancer'), '/jobs');
  await restartWithPushPermission(page, 'undetermined');
  await page.getByRole('checkbox', { name: t('discovery.forYou.label') }).click();
  await getText(page, t('discovery.forYou.noSkills.title')).waitFor();
  await capture(page, 'discovery-no-skills');

  await page.getByRole('checkbox', { name: t('jobs.feed.allCategories'), exact: true }).click();
  await page.getByRole('searchbox').fill('تصميم');
  await getButton(page, t('discovery.searches.save')).waitFor();
  await capture(page, 'discovery-save-search');
  await getButton(page, t('discovery.searches.save')).click();
  await getButton(page, t('notifications.push.enable')).waitFor();
  await capture(page, 'discovery-search-saved');

  await page.goto('/saved');
  await getText(page, t('discovery.jobs.emptyTitle')).waitFor();
  await capture(page, 'discovery-empty');
  await captureDataStates(page, capture, 'discovery-saved');
});
