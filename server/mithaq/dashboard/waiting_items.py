"""What waits for a user's action, collected from the apps that own each kind of work."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db import models

from mithaq.accounts.models import Role, User, VerifyStatus, get_other_role
from mithaq.contracts.models import Contract, ContractStatus
from mithaq.contracts.next_step import get_next_step
from mithaq.dashboard.activity import Activity
from mithaq.disputes.selectors import list_disputes_to_answer
from mithaq.jobs.models import JobStatus
from mithaq.proposals.selectors import select_pending_invitations
from mithaq.reviews.selectors import list_unrated_contracts
from mithaq.tickets.selectors import list_recently_answered_tickets

MAX_ITEMS_PER_SOURCE = 10


class WaitingItemKind(models.TextChoices):
    """Declared in priority order. The kinds of a contract's next step keep its names."""

    ANSWER_DISPUTE = "answer_dispute"
    REVIEW_SUBMISSION = "review_submission"
    REVIEW_WEEK = "review_week"
    ANSWER_QUERY = "answer_query"
    ANSWER_AMENDMENT = "answer_amendment"
    REVISE_WORK = "revise_work"
    SUBMIT_WORK = "submit_work"
    FUND_MILESTONE = "fund_milestone"
    TOP_UP_ESCROW = "top_up_escrow"
    READ_TICKET_ANSWER = "read_ticket_answer"
    ANSWER_INVITATION = "answer_invitation"
    COMPARE_PROPOSALS = "compare_proposals"
    RATE_CONTRACT = "rate_contract"
    VERIFY_IDENTITY = "verify_identity"
    COMPLETE_PROFILE = "complete_profile"


KIND_PRIORITIES = {kind: index for index, kind in enumerate(WaitingItemKind)}


@dataclass(frozen=True)
class WaitingItem:
    kind: WaitingItemKind
    link: str
    subject: str = ""
    person_name: str = ""
    count: int = 0


def list_contract_items(user: User, contracts: Sequence[Contract]) -> list[WaitingItem]:
    items = []
    for contract in contracts:
        step = get_next_step(contract, user.id)
        if step and step.is_action_required:
            person = contract.freelancer if contract.employer_id == user.id else contract.employer
            items.append(
                WaitingItem(
                    kind=WaitingItemKind(step.kind.value),
                    link=f"/contracts/{contract.id}",
                    subject=step.milestone_title or contract.job.title,
                    person_name=person.name,
                )
            )
    return items


def list_dispute_items(user: User, role: str) -> list[WaitingItem]:
    disputes = list_disputes_to_answer(user=user, role=role).values_list(
        "id", "contract__job__title", "opened_by__name"
    )
    return [
        WaitingItem(
            kind=WaitingItemKind.ANSWER_DISPUTE,
            link=f"/disputes/{dispute_id}",
            subject=title,
            person_name=opener_name,
        )
        for dispute_id, title, opener_name in disputes[:MAX_ITEMS_PER_SOURCE]
    ]


def list_proposal_items(employer: User) -> list[WaitingItem]:
    jobs = employer.jobs.filter(status=JobStatus.OPEN, proposal_count__gt=0).order_by("-created_at")
    return [
        WaitingItem(
            kind=WaitingItemKind.COMPARE_PROPOSALS,
            link=f"/jobs/{job_id}/proposals",
            subject=title,
            count=count,
        )
        for job_id, title, count in jobs.values_list("id", "title", "proposal_count")[
            :MAX_ITEMS_PER_SOURCE
        ]
    ]


def list_invitation_items(freelancer: User) -> list[WaitingItem]:
    invitations = select_pending_invitations(freelancer).values_list(
        "job__title", "job__employer__name"
    )
    return [
        WaitingItem(
            kind=WaitingItemKind.ANSWER_INVITATION,
            link="/invitations",
            subject=title,
            person_name=employer_name,
        )
        for title, employer_name in invitations[:MAX_ITEMS_PER_SOURCE]
    ]


def list_rating_items(user: User, role: str) -> list[WaitingItem]:
    contracts = list_unrated_contracts(user=user, role=role).values_list(
        "id", "job__title", f"{get_other_role(role)}__name"
    )
    return [
        WaitingItem(
            kind=WaitingItemKind.RATE_CONTRACT,
            link=f"/contracts/{contract_id}/rate",
            subject=title,
            person_name=other_party_name,
        )
        for contract_id, title, other_party_name in contracts[:MAX_ITEMS_PER_SOURCE]
    ]


def list_ticket_items(user: User) -> list[WaitingItem]:
    tickets = list_recently_answered_tickets(user).values_list("id", "subject")
    return [
        WaitingItem(
            kind=WaitingItemKind.READ_TICKET_ANSWER, link=f"/tickets/{ticket_id}", subject=subject
        )
        for ticket_id, subject in tickets[:MAX_ITEMS_PER_SOURCE]
    ]


def list_setup_items(freelancer: User, activity: Activity) -> list[WaitingItem]:
    items = []
    # Verification becomes urgent once there is money to withdraw.
    is_unverified = freelancer.verify_status in (VerifyStatus.NONE, VerifyStatus.REJECTED)
    if is_unverified and activity.has_balance:
        items.append(WaitingItem(WaitingItemKind.VERIFY_IDENTITY, link="/settings/verification"))
    # The directory lists only profiles with a headline.
    if not activity.has_headline:
        items.append(WaitingItem(WaitingItemKind.COMPLETE_PROFILE, link="/profile/edit"))
    return items


def list_waiting_items(
    *, user: User, role: str, contracts: Sequence[Contract], activity: Activity
) -> list[WaitingItem]:
    """`contracts` are the user's ongoing ones in `role`.

    A source is queried only if `contracts` or `activity` shows that it can have items.
    """
    items = list_contract_items(user, contracts)
    if any(contract.status == ContractStatus.DISPUTED for contract in contracts):
        items += list_dispute_items(user, role)
    if activity.has_history:
        items += list_rating_items(user, role)
    if activity.has_answered_ticket:
        items += list_ticket_items(user)
    if activity.open_job_count:
        items += list_proposal_items(user)
    if activity.has_pending_invitation:
        items += list_invitation_items(user)
    if role == Role.FREELANCER:
        items += list_setup_items(user, activity)
    return sorted(items, key=lambda item: KIND_PRIORITIES[item.kind])
