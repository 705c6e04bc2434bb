import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getText } from '@/e2e/support/controls';
import { DAY } from '@/e2e/support/dev-server';
import { createCompletedContract, submitReview } from '@/e2e/support/reviews';
import { expect, test } from '@/e2e/support/test';

const EMPLOYER_COMMENT = 'عمل متقن وتسليم في الموعد.';
const FREELANCER_COMMENT = 'طلبات واضحة وردود سريعة.';

async function sendReview(page: Page, t: TFunction, comment: string) {
  await page.getByRole('radio', { name: t('reviews.starNames.5') }).click();
  await page.getByRole('textbox', { name: t('reviews.comment') }).fill(comment);
  await getButton(page, t('reviews.submit')).click();
  await getButton(page, t('reviews.confirm')).click();
  await expect(getText(page, t('reviews.sent'))).toBeVisible();
}

test('acceptance check 11: a review is hidden until the freelancer rates or 14 days pass', async ({
  openApp,
  advanceClock,
  t,
}) => {
  await test.step('until the freelancer rates', async () => {
    const { employer, freelancer, path } = await createCompletedContract();
    const employerPage = await openApp(employer);
    await getText(employerPage, t('home.waiting.kinds.rate_contract')).click();
    await sendReview(employerPage, t, EMPLOYER_COMMENT);
    await expect(getText(employerPage, t('reviews.hiddenTitle'))).toBeVisible();
    await getButton(employerPage, t('reviews.backToContract')).click();

    const freelancerPage = await openApp(freelancer, path);
    await expect(getButton(freelancerPage, t('reviews.rate'))).toBeVisible();
    await expect(getText(freelancerPage, EMPLOYER_COMMENT)).toBeHidden();

    await getButton(freelancerPage, t('reviews.rate')).click();
    await sendReview(freelancerPage, t, FREELANCER_COMMENT);
    await expect(getText(freelancerPage, EMPLOYER_COMMENT)).toBeVisible();
    await expect(getText(employerPage, FREELANCER_COMMENT)).toBeVisible();
  });

  await test.step('until 14 days pass', async () => {
    const { employer, freelancer, contractId } = await createCompletedContract();
    await submitReview(employer, contractId, EMPLOYER_COMMENT);

    await advanceClock(13 * DAY);
    const guestPage = await openApp(null, `/reviews?userId=${freelancer.id}&role=freelancer`);
    await expect(getText(guestPage, t('reviews.emptyTitle'))).toBeVisible();

    await advanceClock(DAY);
    await guestPage.reload();
    await expect(getText(guestPage, EMPLOYER_COMMENT)).toBeVisible();
  });
});
