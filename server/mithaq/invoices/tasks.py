from datetime import datetime, timedelta

from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.invoices.selectors import list_due_commissions, list_due_payments, list_due_refunds
from mithaq.invoices.services import issue_payment_receipt, issue_refund_receipt, issue_tax_invoice

FULL_SCAN_INTERVAL = timedelta(days=1)
# Longer than FULL_SCAN_INTERVAL, so a full scan is due after any outage that exceeds this period.
RECENT_PERIOD = 2 * FULL_SCAN_INTERVAL


@schedule_task(interval=timedelta(minutes=1))
def issue_documents_of_recent_sources() -> None:
    _issue_documents(since=timezone.now() - RECENT_PERIOD)


@schedule_task(interval=FULL_SCAN_INTERVAL)
def issue_due_documents() -> None:
    """Scan the whole history, for sources that stayed without a document for RECENT_PERIOD."""
    _issue_documents(since=None)


def _issue_documents(*, since: datetime | None) -> None:
    payments, refunds, entries = list_due_payments(), list_due_refunds(), list_due_commissions()
    if since is not None:
        payments = payments.filter(settled_at__gte=since)
        refunds = refunds.filter(settled_at__gte=since)
        entries = entries.filter(created_at__gte=since)
    process_each(payments.values_list("id", flat=True), issue_payment_receipt)
    process_each(refunds.values_list("id", flat=True), issue_refund_receipt)
    process_each(entries.values_list("id", flat=True), issue_tax_invoice)
