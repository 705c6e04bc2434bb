"""Resolves payments whose outcome the original request did not learn."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from mithaq.escrow.backoff import get_next_retry_time
from mithaq.escrow.gateway import GatewayUnavailableError, get_gateway
from mithaq.escrow.models import Payment, PaymentFailureReason, PaymentStatus
from mithaq.escrow.services.settlement import abandon_payment, settle_payment

# A payment with no gateway reference after this time belongs to a request that was interrupted.
REGISTRATION_TIMEOUT = timedelta(minutes=1)
# A payment that the gateway still reports as pending after this time is no longer checked.
STATUS_CHECK_PERIOD = timedelta(days=30)


def check_payment_status(*, payment_id: UUID, should_notify_failure: bool = False) -> Payment:
    """Settle the payment from the gateway's status, or abandon it once it has expired."""
    payment = Payment.objects.get(id=payment_id)
    if payment.next_check_at is None:
        return payment
    is_gateway_reachable = False
    if payment.gateway_ref:
        with suppress(GatewayUnavailableError):
            payment = settle_payment(
                payment_id=payment_id,
                result=get_gateway().get_payment_status(reference=payment.gateway_ref),
                should_notify_failure=should_notify_failure,
            )
            is_gateway_reachable = True
    if reason := _get_abandonment_reason(payment):
        payment = abandon_payment(
            payment_id=payment_id, reason=reason, should_notify_failure=should_notify_failure
        )
    _schedule_next_check(payment, is_gateway_reachable=is_gateway_reachable)
    return payment


def cancel_payment(*, payment_id: UUID) -> Payment:
    """Abandon a payment at the employer's request, unless the gateway has already decided it."""
    check_payment_status(payment_id=payment_id)
    return abandon_payment(payment_id=payment_id, reason=PaymentFailureReason.CANCELLED)


def _get_abandonment_reason(payment: Payment) -> PaymentFailureReason | None:
    now = timezone.now()
    if payment.status != PaymentStatus.INITIATED:
        return None
    if not payment.gateway_ref and now >= payment.created_at + REGISTRATION_TIMEOUT:
        return PaymentFailureReason.GATEWAY_UNAVAILABLE
    return PaymentFailureReason.EXPIRED if now >= payment.expires_at else None


def _schedule_next_check(payment: Payment, *, is_gateway_reachable: bool) -> None:
    undecided_payment = Payment.objects.filter(id=payment.id, next_check_at__isnull=False)
    retry_time = get_next_retry_time(payment.created_at)
    if payment.status == PaymentStatus.INITIATED:
        undecided_payment.update(next_check_at=min(retry_time, payment.expires_at))
    elif is_gateway_reachable and timezone.now() >= payment.created_at + STATUS_CHECK_PERIOD:
        undecided_payment.update(next_check_at=None)
    else:
        undecided_payment.update(next_check_at=retry_time)
