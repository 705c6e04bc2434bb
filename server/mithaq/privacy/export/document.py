"""A user's data as one JSON object. A test fails for a table that is neither in it nor excluded."""

import json
from collections.abc import Iterator
from uuid import UUID

from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import Model
from django.utils import timezone

from mithaq.accounts.models import OneTimeCode
from mithaq.audit.models import AuditRecord, Case
from mithaq.chat.models import Chat
from mithaq.core.models import IdempotencyRecord
from mithaq.discovery.models import AlertedJob
from mithaq.moderation.models import ReportedItem
from mithaq.privacy.export.account_sections import ACCOUNT_SECTIONS
from mithaq.privacy.export.money_sections import MONEY_SECTIONS
from mithaq.privacy.export.work_sections import WORK_SECTIONS
from mithaq.reviews.models import ReviewReminder
from mithaq.timesheets.models import Timer
from mithaq.wallet.models import ManualTransfer

FORMAT_VERSION = 1
EXPORT_SECTIONS = [*ACCOUNT_SECTIONS, *WORK_SECTIONS, *MONEY_SECTIONS]

# Secrets, the staff's working records, and rows that only link others.
UNEXPORTED_MODELS: list[type[Model]] = [
    AlertedJob,
    AuditRecord,
    Case,
    Chat,
    IdempotencyRecord,
    ManualTransfer,
    OneTimeCode,
    ReportedItem,
    ReviewReminder,
    # Its time and note become a time entry.
    Timer,
]


def encode_json(value: object) -> str:
    return json.dumps(value, cls=DjangoJSONEncoder, ensure_ascii=False)


def stream_export(user_id: UUID) -> Iterator[str]:
    """Yield one row at a time, so that memory does not grow with the account."""
    yield f'{{"format_version": {FORMAT_VERSION},\n"exported_at": {encode_json(timezone.now())}'
    for section in EXPORT_SECTIONS:
        yield f',\n"{section.name}": ['
        for index, row in enumerate(section.read_rows(user_id)):
            yield f"{',' if index else ''}\n  {encode_json(row)}"
        yield "]"
    yield "\n}\n"
