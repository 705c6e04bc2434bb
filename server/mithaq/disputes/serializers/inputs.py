from rest_framework import serializers

from mithaq.core.fields import BoundedListField
from mithaq.disputes.models import MAX_MESSAGE_LENGTH, MAX_RULING_LENGTH, DisputeReason

MAX_EVIDENCE_FILES = 10


def create_evidence_field() -> serializers.ListField:
    return BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_EVIDENCE_FILES, required=False
    )


class OpenDisputeSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(DisputeReason.choices)
    description = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)
    file_ids = create_evidence_field()


class DisputeAgentMessageSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class DisputeStatementSerializer(DisputeAgentMessageSerializer):
    file_ids = create_evidence_field()


class DisputeDecisionSerializer(serializers.Serializer):
    percent_to_freelancer = serializers.IntegerField(
        min_value=0, max_value=100, help_text="100 releases, 0 refunds, any other value splits."
    )
    ruling = serializers.CharField(max_length=MAX_RULING_LENGTH)
    expected_message_count = serializers.IntegerField(
        help_text="The number of messages in the case file that the agent read."
    )
