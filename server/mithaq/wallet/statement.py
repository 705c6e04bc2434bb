"""The wallet's history as a CSV file for spreadsheets."""

import csv
import re
from collections.abc import Iterable, Iterator
from datetime import date, datetime
from io import StringIO
from itertools import islice
from typing import Any

from django.conf import settings
from django.utils import timezone, translation
from django.utils.translation import pgettext_lazy

from mithaq.accounts.models import User
from mithaq.core.business_time import get_day_start
from mithaq.ledger.models import WalletEntryType
from mithaq.wallet.history import list_entries

# Without it, Excel reads UTF-8 in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
ROWS_PER_CHUNK = 1000
# Excel starts a cell after a semicolon too, where that is the locale's list separator.
FORMULA_START = re.compile(r'(^|;)(?=[ "]*[=+\-@])')

COLUMN_TITLES = [
    pgettext_lazy("statement", "Date (Riyadh time)"),
    pgettext_lazy("statement", "Type"),
    pgettext_lazy("statement", "Job"),
    pgettext_lazy("statement", "Milestone or week"),
    pgettext_lazy("statement", "Amount"),
    pgettext_lazy("statement", "Currency"),
    pgettext_lazy("statement", "Balance"),
    pgettext_lazy("statement", "Available from"),
    pgettext_lazy("statement", "Reference"),
]

TYPE_TITLES = {
    WalletEntryType.ESCROW_RELEASE: pgettext_lazy("statement", "Milestone payment"),
    WalletEntryType.HOURLY_PAYOUT: pgettext_lazy("statement", "Hourly payment"),
    WalletEntryType.COMMISSION: pgettext_lazy("statement", "Mithaq commission"),
    WalletEntryType.REFUND: pgettext_lazy("statement", "Refund"),
    WalletEntryType.WITHDRAWAL: pgettext_lazy("statement", "Withdrawal"),
    WalletEntryType.WITHDRAWAL_REVERSAL: pgettext_lazy("statement", "Returned withdrawal"),
}


def stream_statement(*, user: User, currency: str, start_date: date | None) -> Iterator[str]:
    """Yield the file in chunks, oldest entry first, in the user's language."""
    with translation.override(user.locale):
        column_titles = [str(title) for title in COLUMN_TITLES]
        type_titles = {entry_type.value: str(title) for entry_type, title in TYPE_TITLES.items()}
    yield BYTE_ORDER_MARK + format_rows([column_titles])

    entries = list_entries(user=user, currency=currency).order_by("sequence")
    if start_date is not None:
        entries = entries.filter(created_at__gte=get_day_start(start_date))
    records = entries.values(
        "created_at",
        "type",
        "amount",
        "balance_after",
        "available_at",
        "transaction__ref_id",
        "transaction__label__job_title",
        "transaction__label__milestone_title",
        "transaction__label__week_start",
    )
    rows = (
        [
            format_time(record["created_at"]),
            type_titles[record["type"]],
            escape_formulas(record["transaction__label__job_title"]),
            record["transaction__label__week_start"]
            or escape_formulas(record["transaction__label__milestone_title"]),
            record["amount"],
            currency,
            record["balance_after"],
            format_time(record["available_at"]),
            record["transaction__ref_id"],
        ]
        for record in records.iterator(ROWS_PER_CHUNK)
    )
    while chunk := format_rows(islice(rows, ROWS_PER_CHUNK)):
        yield chunk


def escape_formulas(text: str | None) -> str:
    return FORMULA_START.sub(r"\1'", " ".join((text or "").split()))


def format_time(moment: datetime | None) -> str:
    return f"{timezone.localtime(moment, settings.BUSINESS_TIME_ZONE):%Y-%m-%d %H:%M}"


def format_rows(rows: Iterable[Iterable[Any]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()
