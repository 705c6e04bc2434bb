from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.chat.models import ContractEventKind, Message
from mithaq.core.fields import CurrencyField
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments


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
