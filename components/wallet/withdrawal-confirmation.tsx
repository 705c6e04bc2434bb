import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import type { Schemas } from '@/api/types';
import { ConfirmIdentitySheet } from '@/components/auth/confirm-identity-sheet';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import type { SheetControlProps } from '@/components/ui/sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { describeDestination } from '@/components/wallet/destination';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatMoney, type Currency } from '@/i18n/money';
import type { PayoutMethod } from '@/repositories/payout-method-repository';
import { confirmWithdrawalIdentity, requestWithdrawal } from '@/repositories/withdrawal-repository';

export type WithdrawalDraft = { amount: string; currency: Currency; method: PayoutMethod };

type WithdrawalConfirmationProps = SheetControlProps & { draft: WithdrawalDraft };

/** Asks for the phone's PIN or biometrics or, when it has neither, the password or a code. */
export function WithdrawalConfirmation({ draft, ...sheet }: WithdrawalConfirmationProps) {
  const { t } = useTranslation();
  const identitySheet = useDisclosure();
  const sendWithKey = useIdempotencyKey();
  const { amount, currency, method } = draft;

  async function sendWithdrawal() {
    const body = { amount, currency, payout_method_id: method.id };
    const withdrawal = await sendWithKey((key) => requestWithdrawal(body, key));
    showSuccessToast(t('withdrawals.requested'));
    router.replace(`/wallet/withdrawals/${withdrawal.id}`);
  }

  async function confirmWithDevice() {
    const prompt = t('withdrawals.devicePrompt', { amount: formatMoney(amount, currency) });
    const result = await getAdapters().deviceAuthentication.authenticateOwner(prompt);
    if (result === 'confirmed') await sendWithdrawal();
    if (result === 'unavailable') identitySheet.open();
  }

  async function confirmWithProof(proof: Schemas['IdentityConfirmationRequest']) {
    await confirmWithdrawalIdentity(proof);
    await sendWithdrawal();
  }

  return (
    <>
      <ConfirmSheet
        {...sheet}
        title={t('withdrawals.confirmTitle')}
        message={t('withdrawals.confirmBody')}
        confirmLabel={t('withdrawals.confirm')}
        onConfirm={confirmWithDevice}
      >
        <RowGroup>
          <ListRow
            {...describeDestination(method)}
            trailing={<Money amount={amount} currency={currency} variant="title" />}
          />
        </RowGroup>
      </ConfirmSheet>
      <ConfirmIdentitySheet
        isOpen={identitySheet.isOpen}
        onClose={identitySheet.close}
        onConfirm={confirmWithProof}
      />
    </>
  );
}
