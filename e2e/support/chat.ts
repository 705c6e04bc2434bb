import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, getInput } from '@/e2e/support/controls';
import { postJob } from '@/e2e/support/jobs';
import { createProposal } from '@/e2e/support/proposals';
import { registerUser, unwrapReply, type TestUser } from '@/e2e/support/users';

async function openProposalChat(user: TestUser, proposalId: string) {
  const { id } = await unwrapReply(user.api.POST('/chats', { body: { proposal_id: proposalId } }));
  return { chatId: id, chatPath: `/chats/${id}` };
}

/** An empty chat on a proposal between two new users. */
export async function createChat() {
  const [employer, freelancer] = await Promise.all([
    registerUser('employer'),
    registerUser('freelancer'),
  ]);
  const proposal = await createProposal(freelancer, (await postJob(employer)).id);
  return { employer, freelancer, proposal, ...(await openProposalChat(employer, proposal.id)) };
}

export function getComposer(page: Page, t: TFunction): Locator {
  return getInput(page, t('chat.composer.placeholder'));
}

export async function sendMessage(page: Page, t: TFunction, text: string): Promise<void> {
  await getComposer(page, t).fill(text);
  await getButton(page, t('chat.composer.send')).click();
}

/** Newest first, as the inverted list holds them. */
export function getBubbles(page: Page): Locator {
  return page.getByTestId('message-bubble');
}

export function getStatusMark(page: Page, text: string, label: string): Locator {
  return getBubbles(page).filter({ hasText: text }).getByRole('img', { name: label, exact: true });
}

/** The text of the server's last 100 messages, oldest first. */
export async function getStoredTexts(user: TestUser, chatId: string): Promise<string[]> {
  const params = { path: { id: chatId }, query: { page_size: 100 } };
  const { results } = await unwrapReply(user.api.GET('/chats/{id}/messages', { params }));
  return results.map(({ text }) => text).reverse();
}
