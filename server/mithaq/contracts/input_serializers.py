from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.contracts.models import MAX_LINK_LENGTH, ContractStatus
from mithaq.core.fields import AmountField, BoundedListField, LinkField

MAX_SUBMISSION_LINKS = 10
MAX_SUBMISSION_FILES = 10


class ContractListQuerySerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(ContractStatus.choices), required=False
    )


class SubmitWorkSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=3000, allow_blank=True, required=False)
    links = BoundedListField(
        child=LinkField(max_length=MAX_LINK_LENGTH), max_length=MAX_SUBMISSION_LINKS, required=False
    )
    file_ids = BoundedListField(
        child=serializers.UUIDField(), max_length=MAX_SUBMISSION_FILES, required=False
    )


class MilestoneReasonSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=2000)


class ProposeMilestoneSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=100)
    amount = AmountField()
    due_date = serializers.DateField()


class ProposeDueDateSerializer(serializers.Serializer):
    due_date = serializers.DateField()
    reason = serializers.CharField(max_length=2000, allow_blank=True, required=False)
