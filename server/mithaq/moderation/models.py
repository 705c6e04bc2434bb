from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.files.models import StoredFile

MAX_NOTE_LENGTH = 500


class ReportedKind(models.TextChoices):
    JOB = "job"
    PROFILE = "profile"
    REVIEW = "review"
    MESSAGE = "message"


class ReportReason(models.TextChoices):
    FRAUD = "fraud"
    OFF_PLATFORM = "off_platform"
    ABUSE = "abuse"
    PROHIBITED = "prohibited"
    IMPERSONATION = "impersonation"
    SPAM = "spam"
    OTHER = "other"


class ReportOutcome(models.TextChoices):
    DISMISSED = "dismissed"
    TAKEN_DOWN = "taken_down"
    SUSPENDED = "suspended"


class SanctionReversal(models.TextChoices):
    RESTORE_CONTENT = "restore_content"
    LIFT_SUSPENSION = "lift_suspension"


class ReportedItem(BaseModel):
    """The subject of one agent case. A report that follows the decision starts another."""

    kind = models.CharField(max_length=10, choices=ReportedKind)
    # The id of the job, review or message, or of the profile's user.
    object_id = models.UUIDField()
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="reported_items")
    outcome = models.CharField(max_length=10, choices=ReportOutcome, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["kind", "object_id"],
                condition=Q(outcome=""),
                name="reported_item_open_once",
            )
        ]


class Report(BaseModel):
    """`title`, `text` and `files` are the content as it was when it was reported."""

    item = models.ForeignKey(ReportedItem, on_delete=models.CASCADE, related_name="reports")
    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="reports")
    reason = models.CharField(max_length=15, choices=ReportReason)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    title = models.TextField()
    text = models.TextField(blank=True)
    files = models.ManyToManyField(StoredFile, related_name="reports")

    class Meta:
        ordering = ["created_at", "id"]


class Sanction(BaseModel):
    """A decision against an item's owner: a takedown, with or without a suspension."""

    item = models.OneToOneField(ReportedItem, on_delete=models.CASCADE, related_name="sanction")
    reason = models.TextField()
    # What the takedown deleted from other tables, kept so that an appeal can restore it.
    backup = models.JSONField(default=dict)
    backup_files = models.ManyToManyField(StoredFile, related_name="sanctions")
    content_restored_at = models.DateTimeField(null=True)
    suspension_lifted_at = models.DateTimeField(null=True)

    @property
    def includes_suspension(self) -> bool:
        return self.item.outcome == ReportOutcome.SUSPENDED

    @property
    def first_report(self) -> Report:
        return self.item.reports.all()[0]
