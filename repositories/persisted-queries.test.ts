import * as agent from '@/repositories/agent-repository';
import { getEarningsQuery } from '@/repositories/dashboard-repository';
import * as disputes from '@/repositories/dispute-repository';
import * as documents from '@/repositories/document-repository';
import { getCaseSanctionsQuery, getReportCaseQuery } from '@/repositories/moderation-repository';
import { getPayoutMethodsQuery } from '@/repositories/payout-method-repository';
import { getTicketCaseQuery } from '@/repositories/ticket-repository';
import * as wallet from '@/repositories/wallet-repository';
import * as withdrawals from '@/repositories/withdrawal-repository';

it.each([
  wallet.getWalletQuery(),
  wallet.getWalletEntriesQuery('SAR'),
  wallet.getWalletEntryQuery('id'),
  getEarningsQuery(),
  withdrawals.getWithdrawalOptionsQuery('SAR'),
  withdrawals.getWithdrawalQuery('id'),
  getPayoutMethodsQuery(),
  documents.getDocumentsQuery(),
  documents.getDocumentQuery('id'),
  documents.getBillingDetailsQuery(),
  disputes.getCaseFileQuery('id'),
  disputes.getCaseChatQuery('id'),
  agent.getQueuesQuery(),
  agent.getCasesQuery('dispute'),
  agent.getCaseQuery('id'),
  agent.getVerificationCaseQuery('id'),
  agent.getPayoutMethodCaseQuery('id'),
  getTicketCaseQuery('id'),
  getReportCaseQuery('id'),
  getCaseSanctionsQuery('id'),
])('does not persist $queryKey', ({ meta }) => {
  expect(meta?.isPersisted).toBeFalsy();
});

it("persists a party's dispute", () => {
  expect(disputes.getDisputeQuery('id').meta?.isPersisted).toBe(true);
});
