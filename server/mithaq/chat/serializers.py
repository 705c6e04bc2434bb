from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.accounts.summaries import UserSummarySerializer
from mithaq.chat.models import ContractEventKind, Message
from mithaq.core.fields import AmountField, CurrencyField
from mithaq.core.serialization import serialize_object
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments


class SeqField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, **kwargs)


class ContractEventSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(ContractEventKind.choices)
    title = serializers.CharField(allow_blank=True, help_text="The milestone's title, if any.")
    amount = serializers.CharField(allow_null=True)
    currency = CurrencyField()


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    chat_id = serializers.UUIDField()
    seq = serializers.IntegerField()
    sender_id = serializers.UUIDField(allow_null=True)
    client_id = serializers.UUIDField(allow_null=True)
    text = serializers.CharField(allow_blank=True)
    attachment = serializers.SerializerMethodField()
    event = ContractEventSerializer(allow_null=True)
    created_at = serializers.DateTimeField()

    @extend_schema_field(AttachmentSerializer(allow_null=True))
    def get_attachment(self, message: Message) -> dict[str, Any] | None:
        if message.file is None:
            return None
        return serialize_attachments([message.file], base_path=f"/chats/{message.chat_id}/files")[0]


def serialize_message(message: Message) -> dict[str, Any]:
    return serialize_object(MessageSerializer, message)


class ChatSerializer(serializers.Serializer):
    """A chat as one member sees it."""

    id = serializers.UUIDField(source="chat_id")
    proposal_id = serializers.UUIDField()
    contract_id = serializers.UUIDField(allow_null=True)
    job_id = serializers.UUIDField()
    job_title = serializers.CharField()
    peer = UserSummarySerializer()
    peer_role = serializers.ChoiceField(Role.choices, read_only=True)
    escrow_amount = AmountField(allow_null=True, help_text="Null until the contract is funded.")
    currency = CurrencyField()
    can_send = serializers.BooleanField()
    revision = serializers.IntegerField()
    last_message = MessageSerializer(allow_null=True)
    read_seq = serializers.IntegerField()
    peer_read_seq = serializers.IntegerField()
    unread_count = serializers.IntegerField()


class OpenChatSerializer(serializers.Serializer):
    proposal_id = serializers.UUIDField()


class MessageRangeSerializer(serializers.Serializer):
    after_seq = SeqField(required=False)
    before_seq = SeqField(required=False)


class UnreadMessagesSerializer(serializers.Serializer):
    unread_count = serializers.IntegerField()
