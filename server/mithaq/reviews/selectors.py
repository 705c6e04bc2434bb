from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import Role, User, get_other_role
from mithaq.accounts.summaries import get_user_summary_columns
from mithaq.contracts.models import Contract, ContractStatus
from mithaq.contracts.selectors import build_party_filter
from mithaq.reviews.models import IS_VISIBLE, Review, ReviewAction


def get_party_columns(relation: str) -> list[str]:
    return [*get_user_summary_columns(relation), f"{relation}__deleted_at"]


# Querysets without request parameters are built once, since building one costs more than its SQL.
REVIEWED_CONTRACTS = Contract.objects.select_related("job", "employer", "freelancer").only(
    "status",
    "ended_at",
    "currency",
    "job__title",
    *get_party_columns("employer"),
    *get_party_columns("freelancer"),
)
PROFILE_REVIEWS = (
    Review.objects.filter(IS_VISIBLE)
    .select_related("author", "contract__job")
    .only(
        "created_at",
        "visible_at",
        "target_role",
        "stars",
        "comment",
        "contract__job__title",
        *get_party_columns("author"),
    )
    .order_by("-visible_at", "-id")
)
COMPLETED_CONTRACTS = Contract.objects.filter(status=ContractStatus.COMPLETED)
UNRATED_CONTRACTS_BY_ROLE = {
    role: COMPLETED_CONTRACTS.filter(**{f"{get_other_role(role)}__deleted_at": None})
    .exclude(Exists(Review.objects.filter(contract=OuterRef("id"), author=OuterRef(role))))
    .order_by("ended_at")
    for role in Role.values
}


@dataclass(frozen=True)
class ContractReviews:
    """A contract's reviews as one party may see them."""

    job_title: str
    target: User
    target_role: Role
    closes_at: datetime | None
    written: Review | None
    received: Review | None
    allowed_actions: list[ReviewAction]


def get_visible_reviews() -> QuerySet[Review]:
    return Review.objects.filter(IS_VISIBLE)


def list_profile_reviews(*, user_id: UUID, role: str) -> QuerySet[Review]:
    return PROFILE_REVIEWS.filter(target_id=user_id, target_role=role)


def get_reviewed_contract(*, user: User, contract_id: UUID) -> Contract:
    return get_object_or_404(REVIEWED_CONTRACTS.all(), build_party_filter(user), id=contract_id)


def get_window_end(contract: Contract) -> datetime | None:
    """Only a completed contract has a review window. The deletion of a party ends it."""
    if contract.status != ContractStatus.COMPLETED or contract.ended_at is None:
        return None
    deletion_times = filter(None, [contract.employer.deleted_at, contract.freelancer.deleted_at])
    return min([contract.ended_at + settings.REVIEW_WINDOW, *deletion_times])


def get_target_role(contract: Contract, author_id: UUID) -> Role:
    return Role.FREELANCER if author_id == contract.employer_id else Role.EMPLOYER


def get_party(contract: Contract, role: str) -> User:
    return contract.employer if role == Role.EMPLOYER else contract.freelancer


def get_contract_reviews(*, user: User, contract: Contract) -> ContractReviews:
    """`contract` comes from REVIEWED_CONTRACTS."""
    reviews = list(contract.reviews.filter(IS_VISIBLE | Q(author=user)))
    for review in reviews:
        review.author = get_party(contract, review.author_role)
    written = next((review for review in reviews if review.author_id == user.id), None)
    closes_at = get_window_end(contract)
    can_rate = written is None and closes_at is not None and timezone.now() < closes_at
    target_role = get_target_role(contract, user.id)
    return ContractReviews(
        job_title=contract.job.title,
        target=get_party(contract, target_role),
        target_role=target_role,
        closes_at=closes_at,
        written=written,
        received=next((review for review in reviews if review.target_id == user.id), None),
        allowed_actions=[ReviewAction.RATE] if can_rate else [],
    )


def get_window_cutoff() -> datetime:
    """The review window of a contract that ended after this time is still open."""
    return timezone.now() - settings.REVIEW_WINDOW


def list_unrated_contracts(*, user: User, role: str) -> QuerySet[Contract]:
    """The contracts that `user` can still rate in `role`, the first to close first."""
    return UNRATED_CONTRACTS_BY_ROLE[role].filter(ended_at__gt=get_window_cutoff(), **{role: user})


def list_reminder_contracts() -> QuerySet[Contract]:
    return COMPLETED_CONTRACTS.filter(
        employer__deleted_at=None,
        freelancer__deleted_at=None,
        ended_at__gt=get_window_cutoff(),
        ended_at__lte=timezone.now() - settings.REVIEW_REMINDER_DELAY,
        review_reminder=None,
    )


def list_due_reviews() -> QuerySet[Review]:
    return Review.objects.filter(visible_at=None, contract__ended_at__lte=get_window_cutoff())
