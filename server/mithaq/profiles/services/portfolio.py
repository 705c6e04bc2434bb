from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain, zip_longest
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.profiles.errors import PortfolioFullError
from mithaq.profiles.indexing import lock_freelancer_profile
from mithaq.profiles.models import MAX_PORTFOLIO_ITEM_COUNT, FreelancerProfile, PortfolioItem
from mithaq.profiles.services.images import get_owned_images

COVER_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class PortfolioContent:
    title: str
    image_ids: Sequence[UUID]
    description: str = ""
    link: str = ""


def update_covers(profile: FreelancerProfile) -> None:
    """Take the first image of each item, in portfolio order, before any second image."""
    items = PortfolioItem.objects.filter(user_id=profile.user_id).prefetch_related("images")
    urls_by_item = [
        [image["thumbnail_url"] for image in item.serialize_images()]
        for item in items[:COVER_COUNT]
    ]
    interleaved_urls = chain.from_iterable(zip_longest(*urls_by_item))
    profile.cover_urls = [url for url in interleaved_urls if url][:COVER_COUNT]
    profile.save(update_fields=["cover_urls"])


def save_item(item: PortfolioItem, content: PortfolioContent) -> None:
    item.title, item.description, item.link = content.title, content.description, content.link
    item.save()
    item.images.set(get_owned_images(owner_id=item.user_id, file_ids=content.image_ids))


@transaction.atomic
def create_portfolio_item(*, user: User, content: PortfolioContent) -> PortfolioItem:
    profile = lock_freelancer_profile(user)
    if user.portfolio_items.count() >= MAX_PORTFOLIO_ITEM_COUNT:
        raise PortfolioFullError(limit=MAX_PORTFOLIO_ITEM_COUNT)
    item = PortfolioItem(user=user)
    save_item(item, content)
    update_covers(profile)
    return item


@transaction.atomic
def update_portfolio_item(*, user: User, item_id: UUID, content: PortfolioContent) -> PortfolioItem:
    profile = lock_freelancer_profile(user)
    item = get_object_or_404(PortfolioItem, id=item_id, user=user)
    save_item(item, content)
    update_covers(profile)
    return item


@transaction.atomic
def move_item_to_front(*, user: User, item_id: UUID) -> None:
    profile = lock_freelancer_profile(user)
    item = get_object_or_404(PortfolioItem, id=item_id, user=user)
    item.moved_to_front_at = timezone.now()
    item.save(update_fields=["moved_to_front_at"])
    update_covers(profile)


@transaction.atomic
def delete_portfolio_item(*, user: User, item_id: UUID) -> None:
    profile = lock_freelancer_profile(user)
    get_object_or_404(PortfolioItem, id=item_id, user=user).delete()
    update_covers(profile)
