from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel, create_append_only_trigger


class CaseQueue(models.TextChoices):
    VERIFICATION = "verification"
    PAYOUT_METHOD = "payout_method"
    DISPUTE = "dispute"
    TICKET = "ticket"
    REPORT = "report"


class CaseAction(models.TextChoices):
    CLAIM = "claim"
    UNCLAIM = "unclaim"
    DECIDE = "decide"


class ApprovalOutcome(models.TextChoices):
    APPROVED = "approved"
    REJECTED = "rejected"


class AuditAction(models.TextChoices):
    CLAIMED = "claimed"
    UNCLAIMED = "unclaimed"
    VIEWED = "viewed"
    DECIDED = "decided"
    RESTORED = "restored"
    UNSUSPENDED = "unsuspended"


class Case(BaseModel):
    """One item of an agent queue. The app that owns the queue owns the subject."""

    # One of CaseQueue. Declaring the choices here would make each new queue a migration.
    queue = models.CharField(max_length=20)
    subject_id = models.UUIDField(db_index=True)
    requester = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    counterparty = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    # Further users with an interest in the outcome, such as the reporters of an item.
    other_party_ids = ArrayField(models.UUIDField(), default=list)
    agent = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    # No decision is possible before this time, unless the counterparty replies, which clears it.
    reply_due_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)
    outcome = models.CharField(max_length=30, blank=True)
    reason = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["queue", "created_at", "id"],
                condition=Q(closed_at=None),
                name="case_queue_index",
            )
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["queue", "subject_id"],
                condition=Q(closed_at=None),
                name="case_open_once_per_subject",
            ),
            models.CheckConstraint(
                condition=Q(agent=None)
                | (~Q(agent=F("requester")) & (Q(counterparty=None) | ~Q(agent=F("counterparty")))),
                name="case_agent_is_not_a_party",
            ),
        ]


class AuditRecord(BaseModel):
    """What an agent or a staff member did. It cannot be erased, so it holds no free text."""

    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=AuditAction)
    subject_id = models.UUIDField(db_index=True)
    case = models.ForeignKey(Case, null=True, on_delete=models.PROTECT, related_name="records")
    details = models.JSONField(default=dict)

    class Meta:
        triggers = [create_append_only_trigger()]
