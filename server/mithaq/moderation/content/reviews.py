from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.moderation.content.base import Backup, Snapshot, join_paragraphs
from mithaq.profiles.models import MAX_STARS
from mithaq.reviews.selectors import get_visible_reviews
from mithaq.reviews.services import restore_review, take_down_review


class ReviewHandler:
    def capture_snapshot(self, object_id: UUID, viewer: User) -> Snapshot:
        review = get_object_or_404(
            get_visible_reviews().select_related("contract__job"), id=object_id
        )
        return Snapshot(
            owner_id=review.author_id,
            recipient_id=review.target_id,
            title=review.contract.job.title,
            text=join_paragraphs(("★" * review.stars).ljust(MAX_STARS, "☆"), review.comment),
        )

    def take_down(self, object_id: UUID) -> Backup:
        take_down_review(review_id=object_id)
        return Backup()

    def restore(self, object_id: UUID, backup_data: dict[str, Any]) -> None:
        restore_review(review_id=object_id)
