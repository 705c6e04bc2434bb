import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import { claimCase, signInAgent } from '@/e2e/support/agent';
import { approveMilestone, createActiveContract, submitMilestone } from '@/e2e/support/contracts';
import { getButton, getInput } from '@/e2e/support/controls';
import { advanceServerClock, DAY } from '@/e2e/support/dev-server';
import {
  createIdempotencyHeader,
  TEST_PASSWORD,
  unwrapReply,
  type TestUser,
} from '@/e2e/support/users';
import { verifyIdentity } from '@/e2e/support/verification';

type Account = Omit<Schemas['PayoutAccountRequest'], 'holder_name'>;

const BANK_ACCOUNT: Account = { kind: 'iban', number: 'SA0380000000608010167519' };
export const FAILING_EWALLET: Account = {
  kind: 'ewallet',
  provider: 'stc_pay',
  number: '0551230000',
};

async function addVerifiedPayoutMethod(user: TestUser, account = BANK_ACCOUNT) {
  const details = { ...account, holder_name: user.name, password: TEST_PASSWORD };
  const method = await unwrapReply(user.api.POST('/payout-methods', { body: details }));
  const agent = await signInAgent();
  const options = await claimCase(agent, 'payout_method', user);
  const body = { outcome: 'approved', reason: '' } as const;
  await unwrapReply(agent.api.POST('/agent/cases/{case_id}/payout-method', { ...options, body }));
  return method;
}

/** A verified freelancer with a verified payout method and 270 SAR available. */
export async function createPaidFreelancer(account = BANK_ACCOUNT) {
  const { employer, freelancer, milestoneId } = await createActiveContract();
  await submitMilestone(freelancer, milestoneId);
  await approveMilestone(employer, milestoneId);
  await verifyIdentity(freelancer);
  const method = await addVerifiedPayoutMethod(freelancer, account);
  await advanceServerClock(3 * DAY);
  return { freelancer, methodId: method.id };
}

export function requestWithdrawal(user: TestUser, methodId: string, amount: string) {
  return unwrapReply(
    user.api.POST('/withdrawals', {
      params: { header: createIdempotencyHeader() },
      body: { payout_method_id: methodId, amount, currency: 'SAR' },
    }),
  );
}

export async function enterWithdrawalAmount(page: Page, t: TFunction, amount: string) {
  await getInput(page, t('withdrawals.amount')).fill(amount);
  await getButton(page, t('common.actions.continue')).click();
}

export function getBalance(page: Page, name: 'available' | 'pending' | 'withdrawn') {
  return page.getByTestId(`${name}-balance`).filter({ visible: true });
}
