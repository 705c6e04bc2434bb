"""What waits for a user's action, collected from the apps that own each kind of work."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db import models

from mithaq.accounts.models import Role, User, VerifyStatus
from mithaq.contracts.models import Contract
from mithaq.contracts.next_step import get_next_step
from mithaq.disputes.selectors import list_disputes_to_answer
from mithaq.jobs.models import JobStatus
from mithaq.profiles.selectors import get_freelancer_profile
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
    return [
        WaitingItem(
            kind=WaitingItemKind.RATE_CONTRACT,
            link=f"/contracts/{contract.id}/rate",
            subject=contract.job.title,
            person_name=(contract.freelancer if role == Role.EMPLOYER else contract.employer).name,
        )
        for contract in list_unrated_contracts(user=user, role=role)[:MAX_ITEMS_PER_SOURCE]
    ]


def list_ticket_items(user: User) -> list[WaitingItem]:
    tickets = list_recently_answered_tickets(user).values_list("id", "subject")
    return [
        WaitingItem(
            kind=WaitingItemKind.READ_TICKET_ANSWER, link=f"/tickets/{ticket_id}", subject=subject
        )
        for ticket_id, subject in tickets[:MAX_ITEMS_PER_SOURCE]
    ]


def list_verification_items(freelancer: User) -> list[WaitingItem]:
    """Verification becomes urgent once there is money to withdraw."""
    is_unverified = freelancer.verify_status in (VerifyStatus.NONE, VerifyStatus.REJECTED)
    if is_unverified and freelancer.wallets.filter(balance__gt=0).exists():
        return [WaitingItem(kind=WaitingItemKind.VERIFY_IDENTITY, link="/settings/verification")]
    return []


def list_profile_items(freelancer: User) -> list[WaitingItem]:
    """The directory lists only profiles with a headline."""
    if get_freelancer_profile(freelancer).headline:
        return []
    return [WaitingItem(kind=WaitingItemKind.COMPLETE_PROFILE, link="/profile/edit")]


def list_waiting_items(
    *, user: User, role: str, contracts: Sequence[Contract]
) -> list[WaitingItem]:
    """`contracts` are the user's ongoing ones in `role`, from `list_contracts`."""
    items = list_contract_items(user, contracts) + list_rating_items(user, role)
    items += list_dispute_items(user, role) + list_ticket_items(user)
    if role == Role.EMPLOYER:
        items += list_proposal_items(user)
    else:
        items += list_invitation_items(user) + list_verification_items(user)
        items += list_profile_items(user)
    return sorted(items, key=lambda item: WaitingItemKind.values.index(item.kind))
