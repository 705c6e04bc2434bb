import time_machine

from dev.seed.people import get_person
from mithaq.invoices.billing import save_billing_details
from mithaq.invoices.selectors import list_due_commissions, list_due_payments, list_due_refunds
from mithaq.invoices.services import issue_payment_receipt, issue_refund_receipt, issue_tax_invoice


def seed_documents() -> None:
    """Issue each document at the time of its source, as the periodic task would have."""
    save_billing_details(
        user=get_person("employer"),
        company_name="مؤسسة نجد لتقديم المشروبات",
        vat_number="310122393500003",
    )
    for sources, issue_document in (
        (list_due_payments().values_list("id", "settled_at"), issue_payment_receipt),
        (list_due_refunds().values_list("id", "settled_at"), issue_refund_receipt),
        (list_due_commissions().values_list("id", "created_at"), issue_tax_invoice),
    ):
        for source_id, transacted_at in sources:
            with time_machine.travel(transacted_at):
                issue_document(source_id)
