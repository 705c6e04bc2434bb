from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel
from mithaq.files.models import StoredFile
from mithaq.proposals.models import Proposal


class ContractEventKind(models.TextChoices):
    FUNDED = "funded"
    SUBMITTED = "submitted"
    CHANGES_REQUESTED = "changes_requested"
    RELEASED = "released"
    REFUNDED = "refunded"
    DISPUTED = "disputed"
    DISPUTE_RESOLVED = "dispute_resolved"
    PAUSED = "paused"
    RESUMED = "resumed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Chat(BaseModel):
    """A proposal's thread, which its contract also uses."""

    proposal = models.OneToOneField(Proposal, on_delete=models.PROTECT, related_name="chat")
    # Contracts are a higher layer, so their events record these two facts here.
    contract_id = models.UUIDField(null=True)
    is_contract_running = models.BooleanField(default=False)
    last_seq = models.PositiveIntegerField(default=0)
    # Counts changes to stored messages, after which a client's cached history is out of date.
    revision = models.PositiveIntegerField(default=0)


class Message(BaseModel):
    """A member's text and files, or a contract event, which has no sender."""

    chat = models.ForeignKey(
        Chat, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    # 1, 2, 3, ... within the chat, without gaps: a client detects a missed message by it.
    seq = models.PositiveIntegerField()
    sender = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="messages")
    client_id = models.UUIDField(null=True)
    text = models.TextField(blank=True)
    file = models.ForeignKey(
        StoredFile, on_delete=models.SET_NULL, null=True, related_name="messages"
    )
    event = models.JSONField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["chat", "seq"], name="message_seq_unique"),
            models.UniqueConstraint(
                fields=["chat", "sender", "client_id"], name="message_sent_once"
            ),
        ]


class ChatMember(BaseModel):
    """One user's state in a chat. Writers hold the chat's row lock."""

    chat = models.ForeignKey(Chat, on_delete=models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="chat_memberships", db_index=False
    )
    peer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    read_seq = models.PositiveIntegerField(default=0)
    unread_count = models.PositiveIntegerField(default=0)
    # Copied from the newest message, so that a user's chat list is one index scan.
    last_message = models.ForeignKey(
        Message, on_delete=models.SET_NULL, null=True, related_name="+", db_index=False
    )
    last_message_at = models.DateTimeField(null=True)
    # Set by the first unread message; cleared by reading it or by sending the push.
    push_due_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["chat", "user"], name="chat_member_unique")]
        indexes = [
            models.Index(fields=["user", "-last_message_at", "-id"], name="chat_list"),
            models.Index(
                fields=["push_due_at"], condition=Q(push_due_at__isnull=False), name="chat_push_due"
            ),
        ]
