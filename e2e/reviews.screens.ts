import { createActiveContract } from '@/e2e/support/contracts';
import { getButton, getText } from '@/e2e/support/controls';
import { createCompletedContract, submitReview } from '@/e2e/support/reviews';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { signInUser } from '@/e2e/support/users';

test('rating a contract', async ({ openApp, capture, t }) => {
  const { employer, freelancer, contractId, path } = await createCompletedContract();
  const page = await openApp(employer, path);
  await getButton(page, t('reviews.rate')).waitFor();
  await capture(page, 'review-prompt');

  await getButton(page, t('reviews.rate')).click();
  await page.getByRole('radio', { name: t('reviews.starNames.4') }).click();
  await page
    .getByRole('textbox', { name: t('reviews.comment') })
    .fill('فهمت المطلوب من أول مرة وسلّمت قبل الموعد.');
  await capture(page, 'review-form');

  await getButton(page, t('reviews.submit')).click();
  await capture(page, 'review-confirm');

  await getButton(page, t('reviews.confirm')).click();
  await getText(page, t('reviews.hiddenTitle')).waitFor();
  await capture(page, 'review-hidden');

  await getButton(page, t('reviews.backToContract')).click();
  await submitReview(freelancer, contractId, 'طلبات واضحة وردود سريعة.');
  await getText(page, t('reviews.received', { name: freelancer.name })).waitFor();
  await capture(page, 'review-published');
});

test('rating form states', async ({ openApp, capture, t }) => {
  const { employer, path } = await createCompletedContract();
  const page = await openApp(employer, `${path}/rate`);
  await getButton(page, t('reviews.submit')).click();
  await capture(page, 'review-form-errors');
  await captureDataStates(page, capture, 'review-form', { showsOneObject: true });

  const activeContract = await createActiveContract();
  const earlyPage = await openApp(activeContract.employer, `${activeContract.path}/rate`);
  await getText(earlyPage, t('reviews.closedTitle')).waitFor();
  await capture(earlyPage, 'review-unavailable');
});

test("a freelancer's reviews", async ({ openApp, capture, t }) => {
  const { id } = await signInUser('freelancer@mithaq.test');
  const page = await openApp(null, `/freelancers/${id}`);
  await getButton(page, t('reviews.showAll')).waitFor();
  await page
    .getByRole('heading', { name: t('reviews.title') })
    .evaluate((heading) => heading.scrollIntoView());
  await capture(page, 'review-distribution');

  await getButton(page, t('reviews.showAll')).click();
  await getText(page, 'ريم القحطاني').waitFor();
  await capture(page, 'review-list');
  await captureDataStates(page, capture, 'review-list');
});
