from mithaq.accounts.models import User
from mithaq.invoices.selectors import list_due_commissions, list_due_payments, list_due_refunds
from mithaq.invoices.services import issue_payment_receipt, issue_refund_receipt, issue_tax_invoice
from mithaq.privacy.ownership import select_party_contracts


def issue_outstanding_documents(user: User) -> None:
    """Receipts and invoices copy names and titles, so they are issued while those still exist."""
    contract_ids = select_party_contracts(user).values("id")
    for payment in list_due_payments().filter(contract_id__in=contract_ids):
        issue_payment_receipt(payment.id)
    for refund in list_due_refunds().filter(payment__contract_id__in=contract_ids):
        issue_refund_receipt(refund.id)
    for entry in list_due_commissions().filter(transaction__contract_id__in=contract_ids):
        issue_tax_invoice(entry.id)
