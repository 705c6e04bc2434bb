from decimal import Decimal

from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel, create_append_only_trigger
from mithaq.core.money import ZERO, Currency, create_amount_column
from mithaq.escrow.models import PaymentMethod
from mithaq.invoices.zatca import render_qr_svg


class DocumentKind(models.TextChoices):
    PAYMENT_RECEIPT = "payment_receipt"
    REFUND_RECEIPT = "refund_receipt"
    TAX_INVOICE = "tax_invoice"


NUMBER_PREFIXES: dict[str, str] = {
    DocumentKind.PAYMENT_RECEIPT: "RCT",
    DocumentKind.REFUND_RECEIPT: "RFD",
    DocumentKind.TAX_INVOICE: "INV",
}


class BillingDetails(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    company_name = models.CharField(max_length=120, blank=True)
    vat_number = models.CharField(max_length=20, blank=True)


class DocumentCounter(models.Model):
    """A row, since a PostgreSQL sequence skips the numbers of transactions that roll back."""

    kind = models.CharField(primary_key=True, max_length=20, choices=DocumentKind)
    last_sequence = models.PositiveBigIntegerField(default=0)


class Document(BaseModel):
    """A copy of everything that a receipt or invoice states, as of `created_at`.

    Its id is that of its source: the payment, the refund or the commission's wallet entry.
    """

    kind = models.CharField(max_length=20, choices=DocumentKind)
    sequence = models.PositiveBigIntegerField()
    owner = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="documents", db_index=False
    )
    contract_id = models.UUIDField()
    transacted_at = models.DateTimeField()
    # The fields of mithaq.legal.operator_details.OperatorDetails.
    seller = models.JSONField()
    customer_name = models.TextField()
    job_title = models.TextField()
    milestone_title = models.TextField(blank=True)
    currency = models.CharField(max_length=3, choices=Currency)
    # Excludes the gateway fee and VAT.
    subtotal = create_amount_column()

    # Receipts only.
    gateway_fee = create_amount_column(default=ZERO)
    company_name = models.TextField(blank=True)
    customer_vat_number = models.CharField(max_length=20, blank=True)
    method = models.CharField(max_length=10, choices=PaymentMethod, blank=True)
    card_last_four = models.CharField(max_length=4, blank=True)
    is_wallet_refund = models.BooleanField(default=False)
    payment_receipt_number = models.CharField(max_length=30, blank=True)

    # Tax invoices only.
    week_start = models.DateField(null=True)
    vat_rate = models.DecimalField(max_digits=5, decimal_places=4, default=ZERO)
    vat_amount = create_amount_column(default=ZERO)
    qr_payload = models.TextField(blank=True)
    # From `zatca.select_qr_mask`. If it is null, each rendering selects the mask again.
    qr_mask = models.PositiveSmallIntegerField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["owner", "-transacted_at", "-id"], name="document_list_index")
        ]
        constraints = [
            models.UniqueConstraint(fields=["kind", "sequence"], name="document_number_unique"),
            models.CheckConstraint(
                condition=~Q(kind=DocumentKind.TAX_INVOICE, qr_payload=""),
                name="tax_invoice_has_qr_payload",
            ),
        ]
        triggers = [create_append_only_trigger()]

    @property
    def number(self) -> str:
        return f"{NUMBER_PREFIXES[self.kind]}-{self.sequence:06}"

    @property
    def total(self) -> Decimal:
        return Decimal(self.subtotal + self.gateway_fee + self.vat_amount)

    @property
    def qr_svg(self) -> str | None:
        return render_qr_svg(self.qr_payload, mask=self.qr_mask) if self.qr_payload else None

    @property
    def card(self) -> dict[str, str] | None:
        """The card that paid or was refunded."""
        if not self.method or self.is_wallet_refund:
            return None
        return {"method": self.method, "card_last_four": self.card_last_four}
