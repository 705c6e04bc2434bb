"""Notifies the parties of payments and refunds."""

from typing import Any

from mithaq.chat.models import ContractEventKind
from mithaq.chat.services import post_contract_event
from mithaq.contracts.services.events import publish_contract_change
from mithaq.escrow import notification_types
from mithaq.escrow.models import Payment, PaymentPurpose, Refund, RefundStatus
from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_user

FREELANCER_TYPE_BY_PURPOSE: dict[str, NotificationType] = {
    PaymentPurpose.HIRE: notification_types.CONTRACT_STARTED,
    PaymentPurpose.MILESTONE: notification_types.MILESTONE_FUNDED,
    PaymentPurpose.TOP_UP: notification_types.ESCROW_TOPPED_UP,
}


def publish_payment_change(payment: Payment) -> None:
    publish_change(user_ids=[payment.contract.employer_id], resources=["payments", "contracts"])


def notify_funding(payment: Payment) -> None:
    contract = payment.contract
    notify_user(
        user_id=contract.freelancer_id,
        notification_type=FREELANCER_TYPE_BY_PURPOSE[payment.purpose],
        payload=_build_payload(payment),
    )
    _notify_employer(payment, notification_types.PAYMENT_SUCCEEDED)
    post_contract_event(
        proposal_id=contract.proposal_id,
        contract_id=contract.id,
        kind=ContractEventKind.FUNDED,
        title=payment.milestone_title,
        amount=payment.amount,
    )
    publish_contract_change(contract)


def notify_failure(payment: Payment) -> None:
    is_hire = payment.purpose == PaymentPurpose.HIRE
    _notify_employer(
        payment,
        notification_types.HIRE_PAYMENT_FAILED if is_hire else notification_types.PAYMENT_FAILED,
    )


def notify_late_refund(payment: Payment) -> None:
    _notify_employer(payment, notification_types.LATE_PAYMENT_REFUNDED)


def notify_refund(refund: Refund) -> None:
    payment = refund.payment
    if refund.status == RefundStatus.SENT_TO_WALLET:
        _notify_employer(payment, notification_types.REFUND_SENT_TO_WALLET, amount=refund.total)
        publish_change(user_ids=[payment.contract.employer_id], resources=["wallet"])
    else:
        _notify_employer(payment, notification_types.REFUND_SENT_TO_CARD, amount=refund.total)
    publish_payment_change(payment)


def _notify_employer(
    payment: Payment, notification_type: NotificationType, **overrides: Any
) -> None:
    notify_user(
        user_id=payment.contract.employer_id,
        notification_type=notification_type,
        payload={**_build_payload(payment), "total_amount": payment.total, **overrides},
    )


def _build_payload(payment: Payment) -> dict[str, Any]:
    return {
        "contract_id": payment.contract_id,
        "job_id": payment.job_id,
        "job_title": payment.job.title,
        "milestone_title": payment.milestone_title,
        "employer_name": payment.job.employer.name,
        "amount": payment.amount,
        "currency": payment.currency,
    }
