"""A withdrawal after its request: the call to the provider, and the outcome."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.ledger.services import record_withdrawal_reversal
from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_user
from mithaq.wallet.models import UNSETTLED_STATUSES, Withdrawal, WithdrawalStatus
from mithaq.wallet.notification_types import WITHDRAWAL_FAILED, WITHDRAWAL_PAID
from mithaq.wallet.provider import (
    PayoutOutcome,
    PayoutPaid,
    create_payout_order,
    get_payout_provider,
)


def process_withdrawal(withdrawal_id: UUID) -> None:
    """Send the withdrawal or ask for its outcome. The provider is called outside any lock."""
    withdrawals = Withdrawal.objects.filter(id=withdrawal_id)
    has_started = withdrawals.filter(status=WithdrawalStatus.REQUESTED).update(
        status=WithdrawalStatus.PROCESSING, processing_at=timezone.now()
    )
    withdrawal = withdrawals.select_related("payout_method").get()
    if has_started:
        _publish_withdrawal_change(withdrawal)
    if withdrawal.status != WithdrawalStatus.PROCESSING:
        return
    outcome = get_payout_provider().send_payout(create_payout_order(withdrawal))
    if outcome is not None:
        settle_withdrawal(withdrawal_id=withdrawal_id, outcome=outcome)


@transaction.atomic
def settle_withdrawal(*, withdrawal_id: UUID, outcome: PayoutOutcome) -> Withdrawal:
    """Apply the first outcome; a later one changes nothing."""
    withdrawal = Withdrawal.objects.select_for_update(no_key=True).get(id=withdrawal_id)
    if withdrawal.status not in UNSETTLED_STATUSES:
        return withdrawal
    if isinstance(outcome, PayoutPaid):
        withdrawal.status = WithdrawalStatus.PAID
        withdrawal.reference = outcome.reference
        notify_about_withdrawal(withdrawal, WITHDRAWAL_PAID)
    else:
        withdrawal.status = WithdrawalStatus.FAILED
        withdrawal.failure_reason = outcome.reason
        record_withdrawal_reversal(
            withdrawal_id=withdrawal.id,
            user_id=withdrawal.user_id,
            currency=withdrawal.currency,
            amount=withdrawal.amount,
        )
        notify_about_withdrawal(withdrawal, WITHDRAWAL_FAILED)
    withdrawal.settled_at = timezone.now()
    withdrawal.save()
    return withdrawal


def notify_about_withdrawal(withdrawal: Withdrawal, notification_type: NotificationType) -> None:
    notify_user(
        user_id=withdrawal.user_id,
        notification_type=notification_type,
        payload={
            "withdrawal_id": withdrawal.id,
            "amount": withdrawal.amount,
            "currency": withdrawal.currency,
            "last_digits": withdrawal.payout_method.last_digits,
        },
    )
    _publish_withdrawal_change(withdrawal)


def _publish_withdrawal_change(withdrawal: Withdrawal) -> None:
    publish_change(user_ids=[withdrawal.user_id], resources=["wallet", "withdrawals", "dashboard"])
