import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import { getButton, getSheet } from '@/e2e/support/controls';
import { postJob } from '@/e2e/support/jobs';
import { createHourlyProposal, createProposal } from '@/e2e/support/proposals';
import {
  createIdempotencyHeader,
  registerUser,
  unwrapReply,
  type TestUser,
} from '@/e2e/support/users';

export const TEST_CARDS = {
  madaApproved: '4201320111111010',
  madaDeclined: '4201321234411220',
  visaApproved: '4111111111111111',
  requires3dSecure: '4000000000003220',
  timeoutThenSuccess: '4000000000000077',
  successAfterExpiry: '4000000000000259',
  refundRefused: '4000000000005126',
};

const CARD_DETAILS = { expiry: '12/39', security_code: '123', holder_name: 'Noura Alqahtani' };

function createOrder(checkout: Schemas['Checkout'], number: string) {
  const card = { ...CARD_DETAILS, number };
  return { method: 'card', expected_total: checkout.total, card } as const;
}

export function getContract(user: TestUser, id: string) {
  return unwrapReply(
    user.api.GET('/contracts/{contract_id}', { params: { path: { contract_id: id } } }),
  );
}

/** Pays the first milestone or week, and returns the contract. */
export async function hireFreelancer(
  employer: TestUser,
  proposal: { id: string; version: number },
  cardNumber = TEST_CARDS.visaApproved,
) {
  const path = { id: proposal.id };
  const query = { proposal_version: proposal.version };
  const checkout = await unwrapReply(
    employer.api.GET('/proposals/{id}/checkout', { params: { path, query } }),
  );
  const payment = await unwrapReply(
    employer.api.POST('/proposals/{id}/hire', {
      params: { path, header: createIdempotencyHeader() },
      body: { ...query, ...createOrder(checkout, cardNumber) },
    }),
  );
  return getContract(employer, payment.contract_id);
}

/** One milestone per amount, the first of them funded. */
export async function createFundedContract(
  employer: TestUser,
  freelancer: TestUser,
  amounts?: string[],
) {
  const job = await postJob(employer);
  return hireFreelancer(employer, await createProposal(freelancer, job.id, amounts));
}

/** Ten hours a week at 100 SAR, with 1,000 in escrow. */
export async function createFundedHourlyContract(employer: TestUser, freelancer: TestUser) {
  const job = await postJob(employer, { budget_type: 'hourly' });
  return hireFreelancer(employer, await createHourlyProposal(freelancer, job.id));
}

/** A proposal of two milestones of 300 SAR between two new users, and the path that lists it. */
export async function createHireableProposal() {
  const [employer, freelancer] = await Promise.all([
    registerUser('employer'),
    registerUser('freelancer'),
  ]);
  const job = await postJob(employer);
  const proposal = await createProposal(freelancer, job.id);
  return { employer, freelancer, proposal, path: `/jobs/${job.id}/proposals` };
}

export async function openHireSheet(page: Page, t: TFunction) {
  await getButton(page, t('proposals.actions.hire')).click();
  return getSheet(page, t('payments.titles.firstMilestone'));
}

/** Matches from the start, since the Arabic label of Pay contains the title of a successful hire. */
export function getPaymentResult(sheet: Locator, text: string): Locator {
  return sheet.getByText(new RegExp(`^\\p{Cf}*${text}`, 'u'));
}

export async function enterCardNumber(sheet: Locator, t: TFunction, number: string) {
  await sheet.getByLabel(t('payments.card.number')).fill(number);
}

/** Goes from the payment sheet's list of methods to its card form, and fills that. */
export async function fillCard(sheet: Locator, t: TFunction, number: string) {
  await getButton(sheet, t('payments.actions.enterCard')).click();
  await enterCardNumber(sheet, t, number);
  await sheet.getByLabel(t('payments.card.expiry')).fill(CARD_DETAILS.expiry);
  await sheet.getByLabel(t('payments.card.securityCode')).fill(CARD_DETAILS.security_code);
  await sheet.getByLabel(t('payments.card.holderName')).fill(CARD_DETAILS.holder_name);
}

export async function payForHire(sheet: Locator, t: TFunction, number: string) {
  await fillCard(sheet, t, number);
  await getButton(sheet, t('payments.actions.hire')).click();
}

/** The freelancer returns a funded milestone to the employer. */
export function refundMilestone(freelancer: TestUser, milestoneId: string) {
  const params = { path: { milestone_id: milestoneId }, header: createIdempotencyHeader() };
  return unwrapReply(freelancer.api.POST('/milestones/{milestone_id}/refund', { params }));
}
