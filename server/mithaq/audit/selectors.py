from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from django.conf import settings
from django.db.models import Count, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django_stubs_ext import WithAnnotations

from mithaq.accounts.models import User
from mithaq.audit.errors import CaseClosedError, CaseNotClaimedError
from mithaq.audit.models import AuditRecord, Case, CaseAction, CaseQueue


class CaseActivity(TypedDict):
    last_action_at: datetime


CaseWithActivity = WithAnnotations[Case, CaseActivity]


def list_visible_cases(agent: User) -> QuerySet[Case]:
    """A case in which the agent is a party does not exist for that agent."""
    return Case.objects.exclude(
        Q(requester=agent) | Q(counterparty=agent) | Q(other_party_ids__contains=[agent.id])
    )


def select_cases_with_users(agent: User) -> QuerySet[CaseWithActivity]:
    records = AuditRecord.objects.filter(case=OuterRef("id")).order_by("-created_at")
    cases = list_visible_cases(agent).select_related("requester", "counterparty", "agent")
    return cases.annotate(
        last_action_at=Coalesce(Subquery(records.values("created_at")[:1]), "created_at")
    )


def list_open_cases(*, agent: User, queue: CaseQueue) -> QuerySet[Case]:
    cases = select_cases_with_users(agent).filter(queue=queue, closed_at=None)
    return cases.order_by("created_at", "id")


def summarize_queues(agent: User) -> list[dict[str, Any]]:
    open_cases = list_visible_cases(agent).filter(closed_at=None)
    open_counts = _count_cases_by_queue(open_cases)
    claimed_counts = _count_cases_by_queue(open_cases.filter(agent=agent))
    return [
        {
            "queue": queue,
            "open_count": open_counts.get(queue, 0),
            "claimed_count": claimed_counts.get(queue, 0),
        }
        for queue in CaseQueue
    ]


def _count_cases_by_queue(cases: QuerySet[Case]) -> dict[str, int]:
    return dict(cases.values_list("queue").annotate(Count("id")))


def list_subject_records(case: Case) -> QuerySet[AuditRecord]:
    """Newest first, including the subject's earlier cases, as a reopened ticket has."""
    records = AuditRecord.objects.filter(subject_id=case.subject_id, case__queue=case.queue)
    return records.order_by("-created_at")


def get_case(*, agent: User, case_id: UUID) -> CaseWithActivity:
    return get_object_or_404(select_cases_with_users(agent), id=case_id)


def get_claimed_case(*, agent: User, case_id: UUID, queue: CaseQueue) -> Case:
    case = get_object_or_404(list_visible_cases(agent), id=case_id, queue=queue)
    check_claim(case=case, agent=agent)
    return case


def get_decided_case(*, queue: CaseQueue, subject_id: UUID, requester_id: UUID) -> Case:
    decided_cases = Case.objects.filter(queue=queue, requester_id=requester_id).exclude(outcome="")
    return get_object_or_404(decided_cases, subject_id=subject_id)


def check_claim(*, case: Case, agent: User) -> None:
    if case.closed_at is not None:
        raise CaseClosedError
    if case.agent_id != agent.id:
        raise CaseNotClaimedError


def get_claim_expiry(case: CaseWithActivity) -> datetime | None:
    """When another agent may take `case` over, or None if no agent with access holds it."""
    holder = case.agent
    if case.closed_at or holder is None or not holder.is_agent or holder.suspended_at:
        return None
    # The holder cannot rule before a pending reply is due.
    idle_since = max(case.last_action_at, case.reply_due_at or case.last_action_at)
    return idle_since + settings.CLAIM_IDLE_TIMEOUT


def is_claimed(case: CaseWithActivity) -> bool:
    expires_at = get_claim_expiry(case)
    return expires_at is not None and expires_at > timezone.now()


def get_pending_reply_deadline(case: Case) -> datetime | None:
    return case.reply_due_at if case.reply_due_at and case.reply_due_at > timezone.now() else None


def get_allowed_actions(*, case: CaseWithActivity, agent: User) -> list[CaseAction]:
    if case.closed_at is not None:
        return []
    if case.agent_id == agent.id:
        return [CaseAction.DECIDE, CaseAction.UNCLAIM]
    return [] if is_claimed(case) else [CaseAction.CLAIM]
