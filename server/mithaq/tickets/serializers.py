from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from mithaq.core.fields import AmountField, BoundedListField, CurrencyField
from mithaq.core.serialization import serialize_objects
from mithaq.escrow.models import Payment, PaymentFailureReason, PaymentStatus
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments
from mithaq.tickets.models import (
    MAX_SUBJECT_LENGTH,
    Ticket,
    TicketAction,
    TicketMessage,
    TicketOutcome,
    TicketStatus,
)
from mithaq.tickets.selectors import (
    get_allowed_actions,
    list_recent_payments,
    list_recent_withdrawals,
)
from mithaq.wallet.models import PayoutFailureReason, Withdrawal, WithdrawalStatus

MAX_FILE_COUNT = 5


class TicketReplySerializer(serializers.Serializer):
    body = serializers.CharField(max_length=settings.MAX_MESSAGE_LENGTH)
    file_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_FILE_COUNT, default=list
    )


class TicketInputSerializer(TicketReplySerializer):
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH)
    appealed_item_id = serializers.UUIDField(
        required=False, help_text="The `item_id` of the sanction that the ticket appeals."
    )


class TicketAnswerSerializer(TicketReplySerializer):
    body = serializers.CharField(
        max_length=settings.MAX_MESSAGE_LENGTH, allow_blank=True, default=""
    )
    outcome = serializers.ChoiceField(TicketOutcome.choices)
    message_count = serializers.IntegerField(help_text="How many messages the agent has read.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["body"] and (attrs["outcome"] == TicketOutcome.ANSWERED or attrs["file_ids"]):
            raise serializers.ValidationError(
                {"body": "Outcome answered and file_ids each require a body."}, code="required"
            )
        return attrs


class TicketMessageSerializer(serializers.Serializer):
    """Its files download from the context's `files_path`."""

    id = serializers.UUIDField()
    is_from_agent = serializers.BooleanField()
    body = serializers.CharField()
    attachments = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    @extend_schema_field(AttachmentSerializer(many=True))
    def get_attachments(self, message: TicketMessage) -> list[dict[str, Any]]:
        return serialize_attachments(message.files.all(), base_path=self.context["files_path"])


class TicketSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    subject = serializers.CharField()
    status = serializers.ChoiceField(TicketStatus.choices)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()


class TicketThreadSerializer(TicketSummarySerializer):
    messages = TicketMessageSerializer(many=True, read_only=True)


class TicketSerializer(TicketThreadSerializer):
    allowed_actions = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(TicketAction.choices)))
    def get_allowed_actions(self, ticket: Ticket) -> list[TicketAction]:
        return get_allowed_actions(ticket)


class TicketTransactionSerializer(serializers.Serializer):
    """Omits the card, the payout destination and the contract, which a ticket does not need."""

    id = serializers.UUIDField()
    amount = AmountField()
    currency = CurrencyField()
    created_at = serializers.DateTimeField()


class TicketWithdrawalSerializer(TicketTransactionSerializer):
    status = serializers.ChoiceField(WithdrawalStatus.choices)
    failure_reason = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(PayoutFailureReason.choices, allow_null=True))
    def get_failure_reason(self, withdrawal: Withdrawal) -> str | None:
        return withdrawal.failure_reason or None


class TicketPaymentSerializer(TicketTransactionSerializer):
    amount = AmountField(source="total", help_text="Includes the gateway fee.")
    status = serializers.ChoiceField(PaymentStatus.choices)
    failure_reason = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(PaymentFailureReason.choices, allow_null=True))
    def get_failure_reason(self, payment: Payment) -> str | None:
        return payment.failure_reason or None


class TicketCaseSerializer(TicketThreadSerializer):
    withdrawals = serializers.SerializerMethodField(help_text="The user's latest, newest first.")
    payments = serializers.SerializerMethodField(help_text="The user's latest, newest first.")

    @extend_schema_field(TicketWithdrawalSerializer(many=True))
    def get_withdrawals(self, ticket: Ticket) -> list[dict[str, Any]]:
        return serialize_objects(
            TicketWithdrawalSerializer, list_recent_withdrawals(ticket.user_id)
        )

    @extend_schema_field(TicketPaymentSerializer(many=True))
    def get_payments(self, ticket: Ticket) -> list[dict[str, Any]]:
        return serialize_objects(TicketPaymentSerializer, list_recent_payments(ticket.user_id))
