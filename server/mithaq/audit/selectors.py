from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.audit.errors import CaseClosedError, CaseNotClaimedError
from mithaq.audit.models import Case, CaseAction, CaseQueue


def list_visible_cases(agent: User) -> QuerySet[Case]:
    """A case in which the agent is a party does not exist for that agent."""
    return Case.objects.exclude(
        Q(requester=agent) | Q(counterparty=agent) | Q(other_party_ids__contains=[agent.id])
    )


def select_cases_with_users(agent: User) -> QuerySet[Case]:
    return list_visible_cases(agent).select_related("requester", "counterparty", "agent")


def list_open_cases(*, agent: User, queue: CaseQueue) -> QuerySet[Case]:
    cases = select_cases_with_users(agent).filter(queue=queue, closed_at=None)
    return cases.order_by("created_at", "id")


def summarize_queues(agent: User) -> list[dict[str, Any]]:
    open_cases = list_visible_cases(agent).filter(closed_at=None)
    counts = dict(open_cases.values_list("queue").annotate(Count("id")))
    return [{"queue": queue, "open_count": counts.get(queue, 0)} for queue in CaseQueue]


def get_case(*, agent: User, case_id: UUID) -> Case:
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


def is_claimed(case: Case) -> bool:
    """A claim lapses when the operator revokes its holder's `is_agent`."""
    return case.agent is not None and case.agent.is_agent


def get_allowed_actions(*, case: Case, agent: User) -> list[CaseAction]:
    if case.closed_at is not None:
        return []
    if case.agent_id == agent.id:
        return [CaseAction.DECIDE, CaseAction.UNCLAIM]
    return [] if is_claimed(case) else [CaseAction.CLAIM]
