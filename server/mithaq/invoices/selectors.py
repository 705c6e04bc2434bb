from django.db.models import Exists, OuterRef, QuerySet

from mithaq.accounts.models import User
from mithaq.escrow.models import CHARGED_STATUSES, Payment, Refund, RefundStatus
from mithaq.invoices.models import Document
from mithaq.ledger.models import LedgerEntry, WalletEntryType

HAS_NO_DOCUMENT = ~Exists(Document.objects.filter(id=OuterRef("id")))


def list_documents(*, owner: User) -> QuerySet[Document]:
    return Document.objects.filter(owner=owner).order_by("-transacted_at", "-id")


def list_due_payments() -> QuerySet[Payment]:
    payments = Payment.objects.filter(HAS_NO_DOCUMENT, status__in=CHARGED_STATUSES)
    return payments.order_by("settled_at")


def list_due_refunds() -> QuerySet[Refund]:
    """A pending refund has no receipt yet, since the receipt states where the money went."""
    refunds = Refund.objects.filter(HAS_NO_DOCUMENT).exclude(status=RefundStatus.PENDING)
    return refunds.order_by("settled_at")


def list_due_commissions() -> QuerySet[LedgerEntry]:
    entries = LedgerEntry.objects.filter(HAS_NO_DOCUMENT, type=WalletEntryType.COMMISSION)
    return entries.order_by("created_at")
