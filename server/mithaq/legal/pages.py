"""The legal pages: the texts in texts/<locale>.toml, filled in from the settings."""

import tomllib
from dataclasses import asdict, dataclass
from datetime import timedelta
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any

from django.conf import settings
from django.http import Http404
from django.utils import translation
from django.utils.translation import npgettext

from mithaq.accounts.models import Locale
from mithaq.core.money import format_percent, round_amount, split_commission
from mithaq.legal.operator_details import get_operator_details

TEXT_DIRECTORY = Path(__file__).parent / "texts"
EXAMPLE_AMOUNT = Decimal("300.00")


@dataclass(frozen=True)
class Section:
    heading: str
    paragraphs: list[str]


@dataclass(frozen=True)
class Page:
    title: str
    summary: str
    version: str
    sections: list[Section]


@cache
def load_texts(locale: str) -> dict[str, Any]:
    return tomllib.loads((TEXT_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8"))


def format_period(period: timedelta) -> str:
    text = npgettext("legal period", "%(count)d day", "%(count)d days", period.days)
    return text % {"count": period.days}


def format_rate(rate: Decimal) -> str:
    """Isolated left-to-right: after an Arabic word, the percent sign would change sides."""
    return f"\u2066{format_percent(rate)}\u2069"


def get_placeholder_values() -> dict[str, object]:
    example_split = split_commission(EXAMPLE_AMOUNT, settings.COMMISSION_RATE)
    return {
        **asdict(get_operator_details()),
        "commission_rate": format_rate(settings.COMMISSION_RATE),
        "gateway_fee_rate": format_rate(settings.GATEWAY_FEE_RATE),
        "vat_rate": format_rate(settings.VAT_RATE),
        "auto_release_period": format_period(settings.AUTO_RELEASE_PERIOD),
        "holding_period": format_period(settings.HOLDING_PERIOD),
        "review_window": format_period(settings.REVIEW_WINDOW),
        "dispute_reply_period": format_period(settings.DISPUTE_REPLY_PERIOD),
        "week_query_period": format_period(settings.WEEK_QUERY_PERIOD),
        "deletion_grace_period": format_period(settings.DELETION_GRACE_PERIOD),
        "deletion_url": f"{settings.PUBLIC_URL}/delete-account",
        "min_withdrawal_amount": settings.MIN_WITHDRAWAL_AMOUNT,
        "max_withdrawals_per_day": settings.MAX_WITHDRAWALS_PER_DAY,
        "example_amount": EXAMPLE_AMOUNT,
        "example_total": round_amount(EXAMPLE_AMOUNT * (1 + settings.GATEWAY_FEE_RATE)),
        "example_commission": example_split.commission,
        "example_net": example_split.net,
    }


def build_page(*, slug: str, locale: str) -> Page:
    if locale not in Locale.values or slug not in load_texts(locale)["pages"]:
        raise Http404
    text = load_texts(locale)["pages"][slug]
    with translation.override(locale):
        values = get_placeholder_values()
    sections = [
        Section(section["heading"], [line.format_map(values) for line in section["paragraphs"]])
        for section in text["sections"]
    ]
    return Page(text["title"], text["summary"], settings.TERMS_VERSION, sections)
