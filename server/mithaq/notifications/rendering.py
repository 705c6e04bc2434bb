"""Turns a notification type and its payload into text in the recipient's language."""

import re
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from urllib.parse import quote

from babel.dates import format_date
from babel.numbers import format_decimal, get_currency_symbol
from django.utils import timezone, translation

from mithaq.accounts.models import Locale
from mithaq.core.business_time import get_business_date
from mithaq.core.erased_texts import translate_erased_text
from mithaq.notifications.registry import NotificationType

ARABIC_LETTER = re.compile(r"[\u0621-\u064a]")
LATIN_LETTER = re.compile(r"[A-Za-z]")
DIRECTION_CONTROLS = re.compile(r"[\u202a-\u202e\u2066-\u2069]")
LEFT_TO_RIGHT_ISOLATE = "\u2066"
RIGHT_TO_LEFT_ISOLATE = "\u2067"
POP_ISOLATE = "\u2069"


@dataclass(frozen=True)
class RenderedNotification:
    title: str
    body: str
    link: str


def render_notification(
    notification_type: NotificationType, payload: dict[str, str], locale: str
) -> RenderedNotification:
    values = {name: format_value(name, payload, locale) for name in payload}
    link_values = {name: quote(value, safe="") for name, value in payload.items()}
    with translation.override(locale):
        return RenderedNotification(
            title=str(notification_type.title).format_map(values),
            body=str(notification_type.body).format_map(values),
            link=notification_type.link.format_map(link_values),
        )


def format_value(name: str, payload: dict[str, str], locale: str) -> str:
    value = payload[name]
    if value and name.endswith("amount"):
        return format_money(Decimal(value), payload["currency"], locale)
    if value and name.endswith("date"):
        return format_day(datetime.fromisoformat(value), locale)
    return format_user_text(translate_erased_text(value, locale), locale)


def format_money(amount: Decimal, currency: str, locale: str) -> str:
    # As in the app, a whole amount shows no fraction.
    pattern = "#,##0.00" if amount % 1 else "#,##0"
    number = format_decimal(amount, pattern, locale=locale, numbering_system="latn")
    # CLDR ends an Arabic symbol with a dot and a direction mark, which doubles a full stop.
    arabic_symbol = get_currency_symbol(currency, Locale.ARABIC.value).rstrip(".\u200f")
    unit = arabic_symbol if locale == Locale.ARABIC else currency
    return f"{number}\u00a0{format_user_text(unit, locale)}"


def format_day(moment: datetime, locale: str) -> str:
    day = get_business_date(moment) if timezone.is_aware(moment) else moment.date()
    return format_date(day, "d MMMM y", locale=locale)


def format_user_text(text: str, locale: str) -> str:
    """Return one line, isolated if its script would reorder the sentence around it."""
    line = " ".join(DIRECTION_CONTROLS.sub("", text).split())
    foreign_letter = LATIN_LETTER if locale == Locale.ARABIC else ARABIC_LETTER
    if not foreign_letter.search(line):
        return line
    isolate = RIGHT_TO_LEFT_ISOLATE if ARABIC_LETTER.search(line) else LEFT_TO_RIGHT_ISOLATE
    return f"{isolate}{line}{POP_ISOLATE}"
