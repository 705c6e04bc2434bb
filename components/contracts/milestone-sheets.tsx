import { useTranslation } from 'react-i18next';

import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import type { MilestoneSelection } from '@/components/contracts/use-milestone-actions';
import { PaymentSheet } from '@/components/payments/payment-sheet';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetControlProps } from '@/components/ui/sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatMoney } from '@/i18n/money';
import {
  approveMilestone,
  dropMilestone,
  refundMilestone,
  type Contract,
} from '@/repositories/contract-repository';

const REQUESTS = { approve: approveMilestone, refund: refundMilestone, drop: dropMilestone };

type MilestoneSheetsProps = SheetControlProps & MilestoneSelection & { contract: Contract };

export function MilestoneSheets({ name, ...props }: MilestoneSheetsProps) {
  const { contract, milestone, isOpen, onClose } = props;
  switch (name) {
    case 'fund':
      return (
        <PaymentSheet
          target={isOpen ? { contractId: contract.id, milestoneId: milestone.id } : null}
          onClose={onClose}
        />
      );
    case 'approve':
    case 'refund':
    case 'drop':
      // An unanswered request's idempotency key must not carry over to another request.
      return <MilestoneConfirmSheet key={`${name}:${milestone.id}`} name={name} {...props} />;
    default:
      return null;
  }
}

type MilestoneConfirmSheetProps = MilestoneSheetsProps & { name: keyof typeof REQUESTS };

function MilestoneConfirmSheet({
  name,
  contract,
  milestone,
  ...sheet
}: MilestoneConfirmSheetProps) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();
  const values = {
    amount: formatMoney(milestone.amount, contract.currency),
    freelancer: contract.freelancer.name,
  };

  async function confirmAction() {
    await sendWithKey((idempotencyKey) => REQUESTS[name](milestone.id, idempotencyKey));
    showSuccessToast(t(`contracts.confirm.${name}.success`));
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t(`contracts.confirm.${name}.title`)}
      message={t(`contracts.confirm.${name}.message`, values)}
      confirmLabel={t(`contracts.confirm.${name}.action`, values)}
      cancelLabel={t('contracts.actions.goBack')}
      isDestructive={name !== 'approve'}
      onConfirm={confirmAction}
    >
      <Card variant="inset">
        <MilestoneTerms milestone={milestone} currency={contract.currency} />
      </Card>
    </ConfirmSheet>
  );
}
