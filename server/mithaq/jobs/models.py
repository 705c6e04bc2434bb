from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import BrinIndex, GinIndex
from django.db import models
from django.db.models import F, Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency, create_optional_amount_column
from mithaq.core.search import SearchDocumentField
from mithaq.files.models import StoredFile

MIN_TITLE_LENGTH = 10
MAX_TITLE_LENGTH = 100
MIN_DESCRIPTION_LENGTH = 50
MAX_DESCRIPTION_LENGTH = 5000
MAX_SKILL_COUNT = 10
MAX_SKILL_LENGTH = 40
MAX_ATTACHMENT_COUNT = 5


class BudgetType(models.TextChoices):
    FIXED = "fixed"
    HOURLY = "hourly"


class JobStatus(models.TextChoices):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"
    FILLED = "filled"


class JobAction(models.TextChoices):
    EDIT = "edit"
    DELETE = "delete"
    CLOSE = "close"
    REPOST = "repost"


IS_OPEN = Q(status=JobStatus.OPEN)


class Category(BaseModel):
    slug = models.SlugField(unique=True)
    name_ar = models.CharField(max_length=80)
    name_en = models.CharField(max_length=80)
    description_ar = models.CharField(max_length=120, blank=True)
    description_en = models.CharField(max_length=120, blank=True)
    parent = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="children")
    position = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["position"]


class Job(BaseModel):
    employer = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="jobs", db_index=False
    )
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    category = models.ForeignKey(Category, null=True, on_delete=models.PROTECT, db_index=False)
    skills = ArrayField(
        models.CharField(max_length=MAX_SKILL_LENGTH), size=MAX_SKILL_COUNT, default=list
    )
    description = models.TextField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    budget_type = models.CharField(max_length=6, choices=BudgetType)
    budget_min = create_optional_amount_column()
    budget_max = create_optional_amount_column()
    currency = models.CharField(max_length=3, choices=Currency)
    deadline = models.DateField(null=True)
    attachments = models.ManyToManyField(StoredFile, related_name="jobs")
    status = models.CharField(max_length=6, choices=JobStatus)
    proposal_count = models.PositiveIntegerField(default=0)
    published_at = models.DateTimeField(null=True)
    # Set while an agent's takedown hides the job from everyone but its employer.
    removed_at = models.DateTimeField(null=True)
    search_document = SearchDocumentField(default="")

    class Meta:
        indexes = [
            models.Index(fields=["employer", "status", "-created_at", "-id"], name="job_employer"),
            models.Index(fields=["-published_at", "-id"], condition=IS_OPEN, name="job_feed"),
            models.Index(
                fields=["category", "-published_at", "-id"],
                condition=IS_OPEN,
                name="job_feed_category",
            ),
            models.Index(
                fields=["currency", "budget_type", "budget_max", "budget_min"],
                condition=IS_OPEN,
                name="job_feed_budget",
            ),
            # Narrows a search to recent jobs. PostgreSQL does not intersect two partial indexes
            # that have the same condition, so job_feed cannot.
            BrinIndex(fields=["published_at"], name="job_published"),
            # Every search would scan the pending list that fastupdate keeps.
            GinIndex(
                fields=["search_document", "category"],
                condition=IS_OPEN,
                fastupdate=False,
                name="job_feed_search",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(budget_min__gt=0, budget_max__gte=F("budget_min")),
                name="job_budget_is_ordered",
            ),
            models.CheckConstraint(
                condition=Q(status=JobStatus.DRAFT)
                | Q(
                    category__isnull=False,
                    budget_min__isnull=False,
                    budget_max__isnull=False,
                    published_at__isnull=False,
                ),
                name="job_is_complete_unless_draft",
            ),
        ]
