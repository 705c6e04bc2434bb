from django.db import models
from django.db.models import F, Q

from mithaq.accounts.models import Role, User, get_other_role
from mithaq.contracts.models import Contract
from mithaq.core.models import BaseModel
from mithaq.profiles.models import MAX_STARS

MAX_COMMENT_LENGTH = 1000
# Every query whose rows reach anyone but their author applies it.
IS_VISIBLE = Q(visible_at__isnull=False, removed_at__isnull=True)


class ReviewAction(models.TextChoices):
    RATE = "rate"


class Review(BaseModel):
    """Only its author knows of a review until `visible_at` is set."""

    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="reviews", db_index=False
    )
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="written_reviews")
    target = models.ForeignKey(User, on_delete=models.PROTECT, related_name="received_reviews")
    target_role = models.CharField(max_length=10, choices=Role)
    stars = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=MAX_COMMENT_LENGTH, blank=True)
    visible_at = models.DateTimeField(null=True)
    removed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["target", "target_role", "-visible_at", "-id"],
                condition=IS_VISIBLE,
                name="review_profile_index",
            ),
            models.Index(
                fields=["contract"], condition=Q(visible_at=None), name="review_hidden_index"
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["contract", "author"], name="review_once_per_side"),
            models.CheckConstraint(
                condition=Q(stars__range=(1, MAX_STARS)), name="review_stars_in_range"
            ),
            models.CheckConstraint(condition=~Q(author=F("target")), name="review_parties_differ"),
        ]

    @property
    def author_role(self) -> Role:
        return get_other_role(self.target_role)

    @property
    def is_hidden(self) -> bool:
        return self.visible_at is None

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None


class ReviewReminder(BaseModel):
    """Marks a contract whose parties were reminded that its review window is ending."""

    contract = models.OneToOneField(
        Contract, on_delete=models.CASCADE, related_name="review_reminder"
    )
