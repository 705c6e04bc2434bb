from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.audit.models import ApprovalOutcome, CaseQueue
from mithaq.audit.selectors import get_claimed_case
from mithaq.audit.services import access_case, cancel_case, decide_case, open_case
from mithaq.notifications.events import publish_change
from mithaq.notifications.services import notify_user
from mithaq.wallet.errors import (
    DuplicatePayoutMethodError,
    PayoutMethodInUseError,
    PayoutMethodLimitError,
)
from mithaq.wallet.models import PayoutMethod, PayoutMethodKind, PayoutMethodStatus
from mithaq.wallet.notification_types import (
    PAYOUT_METHOD_ADDED,
    PAYOUT_METHOD_REJECTED,
    PAYOUT_METHOD_VERIFIED,
)
from mithaq.wallet.selectors import list_payout_methods, list_unsettled_withdrawals


@transaction.atomic
def add_payout_method(
    *, user_id: UUID, kind: PayoutMethodKind, number: str, holder_name: str, provider: str = ""
) -> PayoutMethod:
    """The caller has parsed `number` and confirmed the user's identity."""
    user = lock_user(user_id)
    methods = list_payout_methods(user)
    if len(methods) >= settings.MAX_PAYOUT_METHODS:
        raise PayoutMethodLimitError(limit=settings.MAX_PAYOUT_METHODS)
    if any(
        (method.provider, method.number) == (provider, number)
        and method.status != PayoutMethodStatus.REJECTED
        for method in methods
    ):
        raise DuplicatePayoutMethodError
    method = user.payout_methods.create(
        kind=kind,
        provider=provider,
        number=number,
        holder_name=holder_name,
        last_digits=number[-4:],
    )
    open_case(queue=CaseQueue.PAYOUT_METHOD, subject_id=method.id, requester_id=user.id)
    notify_user(
        user_id=user.id,
        notification_type=PAYOUT_METHOD_ADDED,
        payload={"last_digits": method.last_digits},
    )
    _publish_method_change(method)
    return method


@transaction.atomic
def remove_payout_method(*, user_id: UUID, method_id: UUID) -> None:
    """Erase the account's details. The row stays, because past withdrawals name it."""
    method = get_object_or_404(list_payout_methods(lock_user(user_id)), id=method_id)
    if list_unsettled_withdrawals().filter(payout_method=method).exists():
        raise PayoutMethodInUseError
    method.number = method.holder_name = method.rejection_reason = ""
    method.removed_at = timezone.now()
    method.save()
    cancel_case(queue=CaseQueue.PAYOUT_METHOD, subject_id=method.id)
    _publish_method_change(method)


@transaction.atomic
def revoke_payout_methods(user: User) -> None:
    """Remove each method, or reject it if an unsettled withdrawal still needs its number."""
    for method in list_payout_methods(lock_user(user.id)):
        try:
            remove_payout_method(user_id=user.id, method_id=method.id)
        except PayoutMethodInUseError:
            method.status = PayoutMethodStatus.REJECTED
            method.save(update_fields=["status"])
            _publish_method_change(method)


def access_payout_method(*, agent: User, case_id: UUID) -> PayoutMethod:
    case = access_case(agent=agent, case_id=case_id, queue=CaseQueue.PAYOUT_METHOD)
    return PayoutMethod.objects.get(id=case.subject_id)


@transaction.atomic
def decide_payout_method(
    *, agent: User, case_id: UUID, outcome: ApprovalOutcome, reason: str = ""
) -> None:
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.PAYOUT_METHOD)
    method = lock_user(case.requester_id).payout_methods.get(id=case.subject_id)
    decide_case(agent=agent, case=case, outcome=outcome, reason=reason)

    is_approved = outcome == ApprovalOutcome.APPROVED
    method.status = PayoutMethodStatus.VERIFIED if is_approved else PayoutMethodStatus.REJECTED
    method.rejection_reason = "" if is_approved else reason
    method.save(update_fields=["status", "rejection_reason"])
    notify_user(
        user_id=method.user_id,
        notification_type=PAYOUT_METHOD_VERIFIED if is_approved else PAYOUT_METHOD_REJECTED,
        payload={"last_digits": method.last_digits, "reason": method.rejection_reason},
    )
    _publish_method_change(method)


def _publish_method_change(method: PayoutMethod) -> None:
    publish_change(user_ids=[method.user_id], resources=["payout-methods", "withdrawals"])
