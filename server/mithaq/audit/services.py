"""The case mechanism that every agent queue shares.

A case is last in the lock order: a caller locks its subject first.
"""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.audit.errors import CaseAlreadyClaimedError, CaseClosedError
from mithaq.audit.models import AuditAction, AuditRecord, Case, CaseQueue
from mithaq.audit.selectors import (
    check_claim,
    get_case,
    get_claimed_case,
    is_claimed,
    list_visible_cases,
)


def open_case(
    *,
    queue: CaseQueue,
    subject_id: UUID,
    requester_id: UUID,
    counterparty_id: UUID | None = None,
    reply_due_at: datetime | None = None,
) -> Case:
    """Return the subject's open case, creating it if there is none."""
    case, _ = Case.objects.get_or_create(
        queue=queue,
        subject_id=subject_id,
        closed_at=None,
        defaults={
            "requester_id": requester_id,
            "counterparty_id": counterparty_id,
            "reply_due_at": reply_due_at,
        },
    )
    return case


@transaction.atomic
def add_case_party(*, case: Case, user_id: UUID) -> None:
    """Keep `user_id` from handling `case`, and end their claim if they hold it."""
    case = _lock_case(case)
    case.other_party_ids = list({*case.other_party_ids, user_id})
    if case.agent and case.agent_id == user_id:
        record_case_action(case, case.agent, AuditAction.UNCLAIMED)
        case.agent = None
    case.save(update_fields=["other_party_ids", "agent"])


def recuse_participants(*, case: Case, appealed_case: Case) -> None:
    """Keep the agent and the parties of `appealed_case` from handling `case`."""
    user_ids = {
        appealed_case.agent_id,
        appealed_case.counterparty_id,
        *appealed_case.other_party_ids,
    }
    for user_id in filter(None, user_ids):
        add_case_party(case=case, user_id=user_id)


def clear_reply_deadline(*, queue: CaseQueue, subject_id: UUID) -> None:
    """The counterparty has replied, so the subject's open case can be decided."""
    open_cases = Case.objects.filter(queue=queue, subject_id=subject_id, closed_at=None)
    open_cases.update(reply_due_at=None)


def cancel_case(*, queue: CaseQueue, subject_id: UUID) -> None:
    """Close the subject's open case, if any, without a decision."""
    open_cases = Case.objects.filter(queue=queue, subject_id=subject_id, closed_at=None)
    open_cases.update(closed_at=timezone.now())


@transaction.atomic
def claim_case(*, agent: User, case_id: UUID) -> None:
    _lock_visible_case(agent, case_id)
    # A separate statement sees the audit record of a claim that committed during the lock wait.
    case = get_case(agent=agent, case_id=case_id)
    if case.closed_at is not None:
        raise CaseClosedError
    if case.agent_id == agent.id:
        return
    if is_claimed(case):
        raise CaseAlreadyClaimedError
    case.agent = agent
    case.save(update_fields=["agent"])
    record_case_action(case, agent, AuditAction.CLAIMED)


@transaction.atomic
def unclaim_case(*, agent: User, case_id: UUID) -> None:
    case = _lock_visible_case(agent, case_id)
    check_claim(case=case, agent=agent)
    case.agent = None
    case.save(update_fields=["agent"])
    record_case_action(case, agent, AuditAction.UNCLAIMED)


def access_case(*, agent: User, case_id: UUID, queue: CaseQueue) -> Case:
    """Authorize and audit one view of the private data of a case."""
    case = get_claimed_case(agent=agent, case_id=case_id, queue=queue)
    record_case_action(case, agent, AuditAction.VIEWED)
    return case


@transaction.atomic
def decide_case(*, agent: User, case: Case, outcome: str, reason: str = "", **details: str) -> None:
    """Close `case` in the transaction that applies the decision. `details` go to the audit log."""
    case = _lock_case(case)
    check_claim(case=case, agent=agent)
    case.closed_at = timezone.now()
    case.outcome = outcome
    case.reason = reason
    case.save(update_fields=["closed_at", "outcome", "reason"])
    record_case_action(case, agent, AuditAction.DECIDED, outcome=outcome, **details)


def record_staff_action(
    *, actor: User, action: AuditAction, subject_id: UUID, **details: str
) -> None:
    """Audit an action that belongs to no case."""
    AuditRecord.objects.create(actor=actor, action=action, subject_id=subject_id, details=details)


def record_case_action(case: Case, agent: User, action: AuditAction, **details: str) -> None:
    AuditRecord.objects.create(
        actor=agent, action=action, subject_id=case.subject_id, case=case, details=details
    )


def _lock_case(case: Case) -> Case:
    return Case.objects.select_for_update(no_key=True).get(id=case.id)


def _lock_visible_case(agent: User, case_id: UUID) -> Case:
    return get_object_or_404(list_visible_cases(agent).select_for_update(no_key=True), id=case_id)
