from decimal import Decimal
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.db.models.functions import Coalesce

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency, create_optional_amount_column
from mithaq.core.search import SearchDocumentField
from mithaq.files.attachments import serialize_attachments
from mithaq.files.models import StoredFile

MAX_STARS = 5
MAX_HEADLINE_LENGTH = 80
MAX_BIO_LENGTH = 2000
MAX_SKILL_COUNT = 15
MAX_SKILL_LENGTH = 40
MAX_PORTFOLIO_ITEM_COUNT = 24
MAX_PORTFOLIO_IMAGE_COUNT = 6
MAX_PORTFOLIO_TITLE_LENGTH = 80
MAX_PORTFOLIO_DESCRIPTION_LENGTH = 1000
MAX_LINK_LENGTH = 500

HAS_HEADLINE = ~Q(headline="")


class ProfileAction(models.TextChoices):
    EDIT = "edit"
    INVITE = "invite"


def calculate_hire_rate_percent(*, filled_job_count: int, closed_job_count: int) -> int | None:
    """Open jobs have no outcome yet, so the rate is None until a job is filled or closed."""
    ended_job_count = filled_job_count + closed_job_count
    return round(100 * filled_job_count / ended_job_count) if ended_job_count else None


def create_empty_distribution() -> list[int]:
    return [0] * MAX_STARS


def create_search_index(name: str, condition: Q) -> GinIndex:
    return GinIndex(
        fields=["search_document", "skill_keys", "country", "currency"],
        condition=condition,
        # Every search would scan the pending list that fastupdate keeps.
        fastupdate=False,
        name=name,
    )


class RatedProfile(models.Model):
    """Counts visible reviews only."""

    rating_avg = models.DecimalField(max_digits=2, decimal_places=1, default=Decimal("0.0"))
    rating_count = models.PositiveIntegerField(default=0)
    # The number of reviews with 1, 2, 3, 4 and 5 stars.
    rating_distribution = ArrayField(
        models.PositiveIntegerField(), size=MAX_STARS, default=create_empty_distribution
    )

    class Meta:
        abstract = True


class FreelancerProfile(RatedProfile):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="freelancer_profile"
    )
    headline = models.CharField(max_length=MAX_HEADLINE_LENGTH, blank=True)
    bio = models.TextField(max_length=MAX_BIO_LENGTH, blank=True)
    skills = ArrayField(
        models.CharField(max_length=MAX_SKILL_LENGTH), size=MAX_SKILL_COUNT, default=list
    )
    hourly_rate = create_optional_amount_column()
    currency = models.CharField(max_length=3, choices=Currency, default=Currency.SAR)

    # `indexing` derives these five for the directory.
    country = models.CharField(max_length=2, blank=True)
    is_verified = models.BooleanField(default=False)
    rank = models.BigIntegerField(default=0)
    skill_keys = ArrayField(models.TextField(), default=list)
    search_document = SearchDocumentField(default="")
    # Thumbnails of the first portfolio items, so that a list needs no query for them.
    cover_urls = ArrayField(models.TextField(), default=list)

    class Meta:
        indexes = [
            models.Index(fields=["-rank", "-user"], condition=HAS_HEADLINE, name="directory_order"),
            models.Index(
                fields=["country", "-rank", "-user"],
                condition=HAS_HEADLINE,
                name="directory_country",
            ),
            models.Index(
                fields=["currency", "hourly_rate"], condition=HAS_HEADLINE, name="directory_rate"
            ),
            create_search_index("directory_filtered_search", HAS_HEADLINE),
            # PostgreSQL 15 cannot match a boolean condition to a column of a GIN index.
            create_search_index("directory_verified_search", HAS_HEADLINE & Q(is_verified=True)),
        ]


class EmployerProfile(RatedProfile):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="employer_profile"
    )
    posted_job_count = models.PositiveIntegerField(default=0)
    filled_job_count = models.PositiveIntegerField(default=0)
    closed_job_count = models.PositiveIntegerField(default=0, db_default=0)

    @property
    def hire_rate_percent(self) -> int | None:
        return calculate_hire_rate_percent(
            filled_job_count=self.filled_job_count, closed_job_count=self.closed_job_count
        )


class Avatar(BaseModel):
    """A new photo is a new row, so the content at an avatar's URL never changes."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="avatar")
    file = models.ForeignKey(StoredFile, on_delete=models.CASCADE, related_name="+")


class PortfolioItem(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="portfolio_items")
    title = models.CharField(max_length=MAX_PORTFOLIO_TITLE_LENGTH)
    description = models.TextField(max_length=MAX_PORTFOLIO_DESCRIPTION_LENGTH, blank=True)
    link = models.URLField(max_length=MAX_LINK_LENGTH, blank=True)
    images = models.ManyToManyField(StoredFile, related_name="portfolio_items")
    moved_to_front_at = models.DateTimeField(null=True)

    class Meta:
        ordering = [Coalesce("moved_to_front_at", "created_at").desc(), "-id"]

    def serialize_images(self) -> list[dict[str, Any]]:
        base_path = f"/portfolio-items/{self.id}/images"
        return serialize_attachments(self.images.all(), base_path=base_path)
