"""A document as one HTML page that needs no network, for the phone to print to PDF."""

import base64
from functools import cache
from pathlib import Path

from django.conf import settings
from django.template.loader import render_to_string
from django.utils import timezone, translation

from mithaq.core.money import format_percent
from mithaq.invoices.models import Document, DocumentKind

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_STYLES = {400: "Regular", 600: "SemiBold"}

TITLES: dict[str, dict[str, str]] = {
    DocumentKind.PAYMENT_RECEIPT: {"ar": "إيصال دفع", "en": "Payment receipt"},
    DocumentKind.REFUND_RECEIPT: {"ar": "إيصال استرداد", "en": "Refund receipt"},
    DocumentKind.TAX_INVOICE: {"ar": "فاتورة ضريبية مبسّطة", "en": "Simplified tax invoice"},
}
BRAND_NAMES = {"mada": "mada", "applepay": "Apple Pay", "visa": "Visa", "mastercard": "Mastercard"}


@cache
def encode_font(style: str) -> str:
    font_path = FONT_DIRECTORY / f"IBMPlexSansArabic-{style}.woff2"
    return base64.b64encode(font_path.read_bytes()).decode()


def get_file_name(document: Document) -> str:
    return f"mithaq-{document.kind.replace('_', '-')}-{document.number}.pdf"


def render_document(document: Document) -> str:
    context = {
        "document": document,
        "title": TITLES[document.kind],
        "is_invoice": document.kind == DocumentKind.TAX_INVOICE,
        "is_refund": document.kind == DocumentKind.REFUND_RECEIPT,
        "brand_name": BRAND_NAMES.get(document.method),
        "vat_percent": format_percent(document.vat_rate),
        "qr_svg": document.qr_svg or "",
        "time_zone": settings.BUSINESS_TIME_ZONE.key,
        "fonts": {weight: encode_font(style) for weight, style in FONT_STYLES.items()},
    }
    # Django's Arabic formats use a decimal comma.
    with translation.override("en"), timezone.override(settings.BUSINESS_TIME_ZONE):
        return render_to_string("invoices/document.html", context)
