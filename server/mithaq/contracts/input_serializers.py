from django.core.exceptions import ValidationError
from django.core.validators import URLValidator
from rest_framework import serializers

from mithaq.accounts.models import Role
from mithaq.contracts.errors import InvalidSubmissionLinkError
from mithaq.contracts.models import MAX_LINK_LENGTH, ContractStatus
from mithaq.core.fields import AmountField, ParsedField

MAX_SUBMISSION_LINKS = 10
MAX_SUBMISSION_FILES = 10
# A link copied from right-to-left text often carries these at either end.
DIRECTION_MARKS = "\u061c\u200e\u200f\u202a\u202b\u202c\u2066\u2067\u2068\u2069"


def parse_link(text: str) -> str:
    """Read a link as people paste it, with HTTPS as the default scheme."""
    link = text.strip(f"{DIRECTION_MARKS} ")
    scheme, separator, address = link.partition("://")
    url = f"{scheme.lower()}://{address}" if separator else f"https://{link}"
    try:
        URLValidator(schemes=["http", "https"])(url)
    except ValidationError as error:
        raise InvalidSubmissionLinkError from error
    return url


class LinkField(ParsedField):
    parse = staticmethod(parse_link)


class ContractListQuerySerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.choices, required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(ContractStatus.choices), required=False
    )


class SubmitWorkSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=3000, allow_blank=True, required=False)
    links = serializers.ListField(
        child=LinkField(max_length=MAX_LINK_LENGTH), max_length=MAX_SUBMISSION_LINKS, required=False
    )
    file_ids = serializers.ListField(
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
