from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.invoices.selectors import list_due_commissions, list_due_payments, list_due_refunds
from mithaq.invoices.services import issue_payment_receipt, issue_refund_receipt, issue_tax_invoice


@schedule_task(interval=timedelta(minutes=1))
def issue_due_documents() -> None:
    process_each(list_due_payments().values_list("id", flat=True), issue_payment_receipt)
    process_each(list_due_refunds().values_list("id", flat=True), issue_refund_receipt)
    process_each(list_due_commissions().values_list("id", flat=True), issue_tax_invoice)
