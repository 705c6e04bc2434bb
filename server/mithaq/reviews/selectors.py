from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from mithaq.accounts.models import Role, User
from mithaq.contracts.models import Contract, ContractStatus
from mithaq.reviews.models import IS_VISIBLE, Review, ReviewAction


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
    """Whatever reaches anyone but the author starts from here."""
    return Review.objects.filter(IS_VISIBLE)


def list_profile_reviews(*, user_id: UUID, role: str) -> QuerySet[Review]:
    reviews = get_visible_reviews().filter(target_id=user_id, target_role=role)
    return reviews.select_related("author", "contract__job").order_by("-visible_at", "-id")


def get_window_end(contract: Contract) -> datetime | None:
    """Only a completed contract has a review window. The deletion of a party ends it."""
    if contract.status != ContractStatus.COMPLETED or contract.ended_at is None:
        return None
    deletion_times = filter(None, [contract.employer.deleted_at, contract.freelancer.deleted_at])
    return min([contract.ended_at + settings.REVIEW_WINDOW, *deletion_times])


def get_target_role(contract: Contract, author_id: UUID) -> Role:
    return Role.FREELANCER if author_id == contract.employer_id else Role.EMPLOYER


def get_contract_reviews(*, user: User, contract: Contract) -> ContractReviews:
    closes_at = get_window_end(contract)
    written = contract.reviews.filter(author=user).first()
    can_rate = written is None and closes_at is not None and timezone.now() < closes_at
    target_role = get_target_role(contract, user.id)
    return ContractReviews(
        job_title=contract.job.title,
        target=contract.freelancer if target_role == Role.FREELANCER else contract.employer,
        target_role=target_role,
        closes_at=closes_at,
        written=written,
        received=get_visible_reviews().filter(contract=contract, target=user).first(),
        allowed_actions=[ReviewAction.RATE] if can_rate else [],
    )


def list_open_window_contracts() -> QuerySet[Contract]:
    return Contract.objects.filter(
        status=ContractStatus.COMPLETED,
        ended_at__gt=timezone.now() - settings.REVIEW_WINDOW,
        employer__deleted_at=None,
        freelancer__deleted_at=None,
    )


def list_unrated_contracts(*, user: User, role: str) -> QuerySet[Contract]:
    """The contracts that `user` can still rate in `role`, the first to close first."""
    contracts = list_open_window_contracts().filter(**{role: user}).exclude(reviews__author=user)
    return contracts.select_related("job", "employer", "freelancer").order_by("ended_at")


def list_reminder_contracts() -> QuerySet[Contract]:
    cutoff = timezone.now() - settings.REVIEW_REMINDER_DELAY
    return list_open_window_contracts().filter(ended_at__lte=cutoff, review_reminder=None)


def list_due_reviews() -> QuerySet[Review]:
    cutoff = timezone.now() - settings.REVIEW_WINDOW
    return Review.objects.filter(visible_at=None, contract__ended_at__lte=cutoff)
