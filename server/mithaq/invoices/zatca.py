"""The VAT and the QR code of a simplified tax invoice, as in phase 1 of ZATCA's e-invoicing."""

import base64
from datetime import UTC, datetime
from decimal import Decimal

import segno

from mithaq.core.money import round_amount

QR_ERROR_CORRECTION_LEVEL = "m"


def calculate_included_vat(total: Decimal, rate: Decimal) -> Decimal:
    return round_amount(total * rate / (1 + rate))


def encode_qr_payload(
    *, seller_name: str, vat_number: str, issued_at: datetime, total: Decimal, vat_amount: Decimal
) -> str:
    """Return Base64 of five fields, each a tag byte, its length in UTF-8 bytes and its value."""
    timestamp = issued_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")
    texts = (seller_name, vat_number, timestamp, f"{total:.2f}", f"{vat_amount:.2f}")
    values = [text.encode() for text in texts]
    fields = [bytes([tag, len(value)]) + value for tag, value in enumerate(values, start=1)]
    return base64.b64encode(b"".join(fields)).decode()


def select_qr_mask(payload: str) -> int:
    """Evaluating the eight mask patterns takes three quarters of the time to render a code."""
    return segno.make_qr(payload, error=QR_ERROR_CORRECTION_LEVEL).mask


def render_qr_svg(payload: str, *, mask: int | None) -> str:
    qr_code = segno.make_qr(payload, error=QR_ERROR_CORRECTION_LEVEL, mask=mask)
    return qr_code.svg_inline(omitsize=True, light="#fff", svgclass=None, lineclass=None)
