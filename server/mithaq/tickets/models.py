from django.db import models
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.audit.models import Case
from mithaq.core.models import BaseModel
from mithaq.files.models import StoredFile

MAX_SUBJECT_LENGTH = 120


class TicketStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class TicketOutcome(models.TextChoices):
    """The statuses in which an agent can leave a ticket."""

    ANSWERED = "answered"
    CLOSED = "closed"


class TicketAction(models.TextChoices):
    REPLY = "reply"
    CLOSE = "close"


class Ticket(BaseModel):
    """A ticket has an open agent case exactly while its status is open."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="tickets", db_index=False)
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    status = models.CharField(max_length=10, choices=TicketStatus, default=TicketStatus.OPEN)
    updated_at = models.DateTimeField(default=timezone.now)
    # The decided case that the ticket appeals. Its agent and parties cannot handle the ticket.
    appealed_case = models.ForeignKey(Case, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        indexes = [models.Index(fields=["user", "-updated_at", "-id"], name="ticket_user_index")]


class TicketMessage(BaseModel):
    """The audit log records which agent wrote a message; the user sees only "support"."""

    ticket = models.ForeignKey(
        Ticket, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    seq = models.PositiveSmallIntegerField()
    is_from_agent = models.BooleanField()
    body = models.TextField()
    files = models.ManyToManyField(StoredFile, related_name="ticket_messages")

    class Meta:
        ordering = ["seq"]
        constraints = [
            models.UniqueConstraint(fields=["ticket", "seq"], name="ticket_message_unique_seq")
        ]
