from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.audit.errors import CaseClosedError
from mithaq.audit.models import CaseQueue
from mithaq.audit.selectors import get_claimed_case
from mithaq.audit.services import access_case, clear_reply_deadline, decide_case, open_case
from mithaq.contracts.locks import LOCKED_CONTRACTS
from mithaq.contracts.services.events import notify_parties
from mithaq.contracts.services.settlement import freeze_milestone
from mithaq.core.business_time import get_business_date
from mithaq.disputes import notification_types
from mithaq.disputes.errors import (
    DisputeChangedError,
    DisputeMessageLimitError,
    DisputeReplyPendingError,
    DisputeResolvedError,
)
from mithaq.disputes.models import Dispute, DisputeReason, DisputeStatus
from mithaq.disputes.selectors import get_case_file
from mithaq.disputes.settlement import compute_settlement
from mithaq.escrow.services.endings import settle_frozen_milestone
from mithaq.files.attachments import get_owned_files
from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.timesheets.locks import lock_week
from mithaq.timesheets.services.disputes import freeze_week, settle_frozen_week


@transaction.atomic
def open_milestone_dispute(
    *, user: User, milestone_id: UUID, reason: str, description: str, file_ids: Sequence[UUID] = ()
) -> Dispute:
    dispute = Dispute(opened_by=user, reason=reason)
    milestone = freeze_milestone(user=user, milestone_id=milestone_id, dispute_id=dispute.id)
    dispute.milestone = milestone
    dispute.contract = milestone.contract
    dispute.amount = milestone.amount
    _start_dispute(dispute, description, file_ids)
    return dispute


@transaction.atomic
def open_week_dispute(
    *, user: User, week_id: UUID, reason: str, description: str, file_ids: Sequence[UUID] = ()
) -> Dispute:
    dispute = Dispute(opened_by=user, reason=reason)
    week = freeze_week(user=user, week_id=week_id, dispute_id=dispute.id)
    dispute.week = week
    dispute.contract = week.contract
    dispute.amount = week.amount
    _start_dispute(dispute, description, file_ids)
    return dispute


@transaction.atomic
def escalate_query(week_id: UUID) -> None:
    """Open a dispute if, under the lock, the week's query is still unresolved and overdue."""
    week = lock_week(week_id)
    if not week.is_query_overdue:
        return
    dispute = open_week_dispute(
        user=week.contract.employer,
        week_id=week.id,
        reason=DisputeReason.OTHER,
        description=week.query_reason,
    )
    dispute.is_escalated = True
    dispute.save(update_fields=["is_escalated"])
    _announce_change(dispute, notification_types.DISPUTE_ESCALATED, [dispute.opened_by_id])


@transaction.atomic
def add_statement(
    *, user: User, dispute_id: UUID, text: str, file_ids: Sequence[UUID] = ()
) -> None:
    """`user` is a party. The respondent's first statement is the reply."""
    dispute = _lock_dispute(dispute_id)
    _add_message(dispute, user, text, file_ids)
    if user.id == dispute.respondent_id and dispute.replied_at is None:
        dispute.replied_at = timezone.now()
        dispute.save(update_fields=["replied_at"])
        clear_reply_deadline(queue=CaseQueue.DISPUTE, subject_id=dispute.id)
    other_party_id = dispute.contract.get_other_party_id(user.id)
    _announce_change(dispute, notification_types.DISPUTE_STATEMENT_ADDED, [other_party_id])


@transaction.atomic
def add_agent_message(*, agent: User, case_id: UUID, text: str) -> None:
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.DISPUTE)
    dispute = _lock_dispute(case.subject_id)
    _add_message(dispute, agent, text, file_ids=())
    _announce_change(dispute, notification_types.DISPUTE_AGENT_MESSAGE, dispute.contract.party_ids)


def access_dispute(*, agent: User, case_id: UUID) -> Dispute:
    """Authorize and audit one read of the case's private data."""
    case = access_case(agent=agent, case_id=case_id, queue=CaseQueue.DISPUTE)
    return Dispute.objects.select_related("contract").get(id=case.subject_id)


def access_case_file(*, agent: User, case_id: UUID) -> Dispute:
    """Like `access_dispute`, with all that the case file shows."""
    case = access_case(agent=agent, case_id=case_id, queue=CaseQueue.DISPUTE)
    return get_case_file(case.subject_id)


@transaction.atomic
def resolve_dispute(
    *,
    agent: User,
    case_id: UUID,
    percent_to_freelancer: int,
    ruling: str,
    expected_message_count: int | None = None,
) -> Dispute:
    """`expected_message_count` refuses a ruling that ignores an unread statement."""
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.DISPUTE)
    dispute = _lock_dispute(case.subject_id)
    if dispute.status == DisputeStatus.RESOLVED:
        raise CaseClosedError
    if dispute.status == DisputeStatus.OPEN:
        raise DisputeReplyPendingError
    if expected_message_count not in (None, dispute.messages.count()):
        raise DisputeChangedError

    dispute.resolved_at = timezone.now()
    dispute.percent_to_freelancer = percent_to_freelancer
    dispute.ruling = ruling
    dispute.save(update_fields=["resolved_at", "percent_to_freelancer", "ruling"])
    settlement = compute_settlement(dispute, percent_to_freelancer)
    _announce_change(
        dispute,
        notification_types.DISPUTE_RESOLVED,
        dispute.contract.party_ids,
        net_amount=settlement.net_amount,
        refunded_amount=settlement.refunded_amount,
    )
    _settle_subject(dispute, percent_to_freelancer)
    decide_case(
        agent=agent,
        case=case,
        outcome=settlement.outcome,
        percent_to_freelancer=str(percent_to_freelancer),
    )
    return dispute


@transaction.atomic
def send_reply_reminder(dispute_id: UUID) -> None:
    dispute = _lock_dispute(dispute_id)
    if dispute.is_reminded or dispute.status != DisputeStatus.OPEN:
        return
    dispute.is_reminded = True
    dispute.save(update_fields=["is_reminded"])
    _announce_change(dispute, notification_types.DISPUTE_REPLY_REMINDER, [dispute.respondent_id])


def _lock_dispute(dispute_id: UUID) -> Dispute:
    return LOCKED_CONTRACTS.get(disputes=dispute_id).disputes.get(id=dispute_id)


def _start_dispute(dispute: Dispute, description: str, file_ids: Sequence[UUID]) -> None:
    """Save the new `dispute`, whose subject is frozen, and queue it for an agent."""
    dispute.respondent_id = dispute.contract.get_other_party_id(dispute.opened_by_id)
    dispute.reply_due_at = timezone.now() + settings.DISPUTE_REPLY_PERIOD
    dispute.save()
    _add_message(dispute, dispute.opened_by, description, file_ids)
    open_case(
        queue=CaseQueue.DISPUTE,
        subject_id=dispute.id,
        requester_id=dispute.opened_by_id,
        counterparty_id=dispute.respondent_id,
        reply_due_at=dispute.reply_due_at,
    )
    _announce_change(dispute, notification_types.DISPUTE_OPENED, [dispute.respondent_id])


def _add_message(dispute: Dispute, author: User, text: str, file_ids: Sequence[UUID]) -> None:
    if dispute.status == DisputeStatus.RESOLVED:
        raise DisputeResolvedError
    if dispute.messages.filter(author=author).count() >= settings.MAX_DISPUTE_MESSAGES_PER_AUTHOR:
        raise DisputeMessageLimitError(limit=settings.MAX_DISPUTE_MESSAGES_PER_AUTHOR)
    message = dispute.messages.create(author=author, text=text)
    message.files.add(*get_owned_files(owner_id=author.id, file_ids=file_ids))


def _settle_subject(dispute: Dispute, percent_to_freelancer: int) -> None:
    if dispute.milestone_id:
        settle_frozen_milestone(
            milestone_id=dispute.milestone_id, percent_to_freelancer=percent_to_freelancer
        )
    if dispute.week_id:
        settle_frozen_week(week_id=dispute.week_id, percent_to_freelancer=percent_to_freelancer)


def _announce_change(
    dispute: Dispute, notification_type: NotificationType, user_ids: Iterable[UUID], **details: Any
) -> None:
    """Notify `user_ids` and refresh both parties' screens."""
    notify_parties(
        dispute.contract,
        notification_type,
        user_ids,
        dispute_id=dispute.id,
        amount=dispute.amount,
        reply_date=get_business_date(dispute.reply_due_at),
        **details,
    )
    publish_change(user_ids=dispute.contract.party_ids, resources=["disputes", "dashboard"])
