"""The contract's lock guards its reviews. Profiles lock after it, the employer's first."""

from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Count, Q
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.contracts.locks import lock_contract
from mithaq.contracts.models import Contract
from mithaq.contracts.services.events import notify_parties
from mithaq.core.errors import ActionNotAllowedError
from mithaq.notifications.events import publish_change
from mithaq.profiles.ratings import lock_rated_profile, save_rating
from mithaq.reviews.errors import AlreadyReviewedError, ReviewWindowClosedError
from mithaq.reviews.models import IS_VISIBLE, Review, ReviewAction, ReviewReminder
from mithaq.reviews.notification_types import REVIEW_PUBLISHED, REVIEW_REMINDER
from mithaq.reviews.selectors import (
    REVIEWED_CONTRACTS,
    get_party,
    get_target_role,
    get_visible_reviews,
    get_window_end,
    list_due_reviews,
)

RATING_RESOURCES = ["reviews", "contracts", "freelancers", "employers"]


@transaction.atomic
def submit_review(*, author: User, contract_id: UUID, stars: int, comment: str = "") -> Review:
    """`author` is a party of the contract. The second review publishes both."""
    contract = _lock_reviewed_contract(contract_id)
    window_end = get_window_end(contract)
    if window_end is None:
        raise ActionNotAllowedError(action=ReviewAction.RATE, status=contract.status)
    author_ids = _list_author_ids(contract)
    if author.id in author_ids:
        raise AlreadyReviewedError
    if timezone.now() >= window_end:
        raise ReviewWindowClosedError(days=settings.REVIEW_WINDOW.days)

    review = contract.reviews.create(
        author=author,
        target_id=contract.get_other_party_id(author.id),
        target_role=get_target_role(contract, author.id),
        stars=stars,
        comment=comment,
    )
    publish_change(user_ids=[author.id], resources=["contracts", "dashboard"])
    if review.target_id in author_ids:
        _publish_reviews(contract)
    return review


@transaction.atomic
def publish_due_review(contract_id: UUID) -> None:
    contract = _lock_reviewed_contract(contract_id)
    if list_due_reviews().filter(contract=contract).exists():
        _publish_reviews(contract)


@transaction.atomic
def send_review_reminder(contract_id: UUID) -> None:
    """Remind each party who has not rated, in the same words whether or not the other has."""
    contract = _lock_reviewed_contract(contract_id)
    _, is_created = ReviewReminder.objects.get_or_create(contract=contract)
    if is_created:
        user_ids = set(contract.party_ids).difference(_list_author_ids(contract))
        notify_parties(contract, REVIEW_REMINDER, user_ids, closing_date=get_window_end(contract))


@transaction.atomic
def take_down_review(*, review_id: UUID) -> None:
    """Remove a review from every list and rating. Its author cannot write another."""
    review = Review.objects.get(id=review_id)
    contract = lock_contract(review.contract_id)
    if contract.reviews.filter(id=review_id, removed_at=None).update(removed_at=timezone.now()):
        _update_rating(review.target, review.target_role)
        publish_change(user_ids=contract.party_ids, resources=RATING_RESOURCES)


@transaction.atomic
def restore_review(*, review_id: UUID) -> None:
    review = Review.objects.get(id=review_id)
    contract = lock_contract(review.contract_id)
    contract.reviews.filter(id=review_id).update(removed_at=None)
    _update_rating(review.target, review.target_role)
    publish_change(user_ids=contract.party_ids, resources=RATING_RESOURCES)


def erase_review_data(*, user_id: UUID) -> None:
    """Erase the comments by and about a deleted account. Stars stay, so no rating changes."""
    Review.objects.filter(Q(author_id=user_id) | Q(target_id=user_id)).update(comment="")


def _lock_reviewed_contract(contract_id: UUID) -> Contract:
    # A locking query that waited would return the joined parties as they were before the wait.
    lock_contract(contract_id)
    return REVIEWED_CONTRACTS.get(id=contract_id)


def _list_author_ids(contract: Contract) -> list[UUID]:
    return list(contract.reviews.values_list("author_id", flat=True))


def _publish_reviews(contract: Contract) -> None:
    contract.reviews.update(visible_at=timezone.now())
    roles = contract.reviews.filter(IS_VISIBLE).values_list("target_role", flat=True)
    target_by_role = {role: get_party(contract, role) for role in sorted(roles)}
    for role, target in target_by_role.items():
        _update_rating(target, role)
    notify_parties(contract, REVIEW_PUBLISHED, [target.id for target in target_by_role.values()])
    publish_change(user_ids=contract.party_ids, resources=RATING_RESOURCES)


def _update_rating(target: User, role: str) -> None:
    profile = lock_rated_profile(user=target, role=role)
    reviews = get_visible_reviews().filter(target=target, target_role=role)
    save_rating(profile, count_by_stars=dict(reviews.values_list("stars").annotate(Count("id"))))
