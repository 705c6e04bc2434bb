from django.contrib.postgres.fields import ArrayField
from django.db import models

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency, create_amount_column
from mithaq.files.models import StoredFile


class BudgetType(models.TextChoices):
    FIXED = "fixed"
    HOURLY = "hourly"


class JobStatus(models.TextChoices):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"
    FILLED = "filled"


class Category(BaseModel):
    slug = models.SlugField(unique=True)
    name_ar = models.CharField(max_length=80)
    name_en = models.CharField(max_length=80)
    parent = models.ForeignKey("self", null=True, on_delete=models.PROTECT, related_name="children")


class Job(BaseModel):
    employer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="jobs")
    title = models.CharField(max_length=100)
    category = models.ForeignKey(Category, null=True, on_delete=models.PROTECT)
    skills = ArrayField(models.CharField(max_length=40), size=10, default=list)
    description = models.TextField(max_length=5000, blank=True)
    budget_type = models.CharField(max_length=6, choices=BudgetType)
    budget_min = create_amount_column(null=True)
    budget_max = create_amount_column(null=True)
    currency = models.CharField(max_length=3, choices=Currency)
    deadline = models.DateField(null=True)
    attachments = models.ManyToManyField(StoredFile, related_name="jobs")
    status = models.CharField(max_length=6, choices=JobStatus)
    proposal_count = models.PositiveIntegerField(default=0)
    published_at = models.DateTimeField(null=True)
