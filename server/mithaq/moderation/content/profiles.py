from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.files.models import StoredFile
from mithaq.moderation.content.base import Backup, Snapshot, join_paragraphs
from mithaq.profiles.indexing import lock_freelancer_profile, save_indexed_profile
from mithaq.profiles.models import Avatar, PortfolioItem
from mithaq.profiles.selectors import get_freelancer_profile, get_visible_users
from mithaq.profiles.services.avatars import set_avatar, unlink_avatar
from mithaq.profiles.services.portfolio import PortfolioContent, save_item, update_covers


class ProfileHandler:
    """A takedown removes the photo, texts, skills and portfolio. The name and ratings stay."""

    def capture_snapshot(self, object_id: UUID, viewer: User) -> Snapshot:
        user = get_object_or_404(get_visible_users(viewer), id=object_id)
        profile = get_freelancer_profile(user)
        item_texts = [
            join_paragraphs(item.title, item.description, item.link)
            for item in user.portfolio_items.all()
        ]
        bio = "" if profile.bio == ERASED_TEXT else profile.bio
        return Snapshot(
            owner_id=user.id,
            title=user.name,
            text=join_paragraphs(profile.headline, bio, " · ".join(profile.skills), *item_texts),
            files=list_images(user),
        )

    def take_down(self, object_id: UUID) -> Backup:
        user = User.objects.get(id=object_id)
        profile = lock_freelancer_profile(user)
        avatar = Avatar.objects.filter(user=user).first()
        backup_data = {
            "texts": {"headline": profile.headline, "bio": profile.bio, "skills": profile.skills},
            "avatar_file_id": str(avatar.file_id) if avatar else None,
            "portfolio": [describe_item(item) for item in user.portfolio_items.reverse()],
        }
        backup = Backup(backup_data, list_images(user))

        unlink_avatar(user=user)
        user.portfolio_items.all().delete()
        profile.headline, profile.bio, profile.skills = "", ERASED_TEXT, []
        save_indexed_profile(profile)
        update_covers(profile)
        return backup

    def restore(self, object_id: UUID, backup_data: dict[str, Any]) -> None:
        """A photo or texts that the user has supplied since the takedown stay."""
        user = User.objects.get(id=object_id)
        profile = lock_freelancer_profile(user)
        if backup_data["avatar_file_id"] and not user.avatar_url:
            set_avatar(user=user, file_id=UUID(backup_data["avatar_file_id"]))
        if not profile.headline:
            texts = backup_data["texts"]
            profile.headline, profile.bio = texts["headline"], texts["bio"]
            profile.skills = texts["skills"]
            save_indexed_profile(profile)
        for content in backup_data["portfolio"]:
            save_item(PortfolioItem(user=user), PortfolioContent(**content))
        update_covers(profile)


def list_images(user: User) -> list[StoredFile]:
    avatars = Avatar.objects.filter(user=user).select_related("file")
    portfolio_images = StoredFile.objects.filter(portfolio_items__user=user).distinct()
    return [*(avatar.file for avatar in avatars), *portfolio_images]


def describe_item(item: PortfolioItem) -> dict[str, Any]:
    """Return the fields of PortfolioContent as JSON."""
    return {
        "title": item.title,
        "description": item.description,
        "link": item.link,
        "image_ids": [str(image.id) for image in item.images.all()],
    }
