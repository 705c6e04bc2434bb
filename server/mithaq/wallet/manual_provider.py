"""Payouts that staff send from the company's bank account and then record."""

from uuid import UUID

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.audit.models import AuditAction
from mithaq.audit.services import record_staff_action
from mithaq.core.errors import ActionNotAllowedError
from mithaq.wallet.errors import TransferRecordingForbiddenError
from mithaq.wallet.models import ManualTransfer, PayoutFailureReason, WithdrawalStatus
from mithaq.wallet.provider import PayoutFailed, PayoutOrder, PayoutOutcome, PayoutPaid
from mithaq.wallet.services.payouts import settle_withdrawal


class ManualPayoutProvider:
    def send_payout(self, order: PayoutOrder) -> PayoutOutcome | None:
        transfer, _ = ManualTransfer.objects.get_or_create(withdrawal_id=order.withdrawal_id)
        withdrawal = transfer.withdrawal
        if withdrawal.status == WithdrawalStatus.PAID:
            return PayoutPaid(withdrawal.reference)
        if withdrawal.status == WithdrawalStatus.FAILED:
            return PayoutFailed(PayoutFailureReason(withdrawal.failure_reason))
        return None


def record_bank_transfer(*, staff_member: User, withdrawal_id: UUID, reference: str) -> None:
    _record_outcome(staff_member, withdrawal_id, PayoutPaid(reference))


def record_transfer_failure(
    *, staff_member: User, withdrawal_id: UUID, reason: PayoutFailureReason
) -> None:
    _record_outcome(staff_member, withdrawal_id, PayoutFailed(reason))


@transaction.atomic
def _record_outcome(staff_member: User, withdrawal_id: UUID, outcome: PayoutOutcome) -> None:
    transfer = ManualTransfer.objects.select_for_update().get(withdrawal_id=withdrawal_id)
    if not staff_member.is_staff or transfer.withdrawal.user_id == staff_member.id:
        raise TransferRecordingForbiddenError
    if transfer.recorded_by_id is not None:
        raise ActionNotAllowedError(action="record", status=transfer.withdrawal.status)
    transfer.recorded_by = staff_member
    transfer.save(update_fields=["recorded_by"])
    withdrawal = settle_withdrawal(withdrawal_id=withdrawal_id, outcome=outcome)
    record_staff_action(
        actor=staff_member,
        action=AuditAction.DECIDED,
        subject_id=withdrawal_id,
        outcome=withdrawal.status,
    )
