import base64
from decimal import Decimal
from functools import partial

import pytest
from django.db import DatabaseError, transaction

from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.services.users import update_user
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.core.tests.support import run_concurrently
from mithaq.escrow.services.refunds import send_refund
from mithaq.invoices.billing import save_billing_details
from mithaq.invoices.models import Document, DocumentKind
from mithaq.invoices.services import issue_payment_receipt, issue_tax_invoice
from mithaq.invoices.tasks import issue_due_documents
from mithaq.invoices.tests.builders import create_commission, create_payment, create_pending_refund

pytestmark = pytest.mark.django_db


def list_invoice_numbers():
    invoices = Document.objects.filter(kind=DocumentKind.TAX_INVOICE).order_by("created_at")
    return [invoice.number for invoice in invoices]


def test_payment_gets_a_receipt_for_the_employer_with_the_fee():
    payment = create_payment()

    issue_due_documents()

    receipt = Document.objects.get(owner=payment.contract.employer)
    assert (receipt.number, receipt.subtotal, receipt.total) == ("RCT-000001", 300, 307.5)


def test_declined_payment_gets_no_receipt():
    create_payment(card=FakeCard.MADA_DECLINED)

    issue_due_documents()

    assert not Document.objects.exists()


def test_pending_refund_gets_no_receipt():
    refund = create_pending_refund()

    issue_due_documents()

    assert not Document.objects.filter(id=refund.id).exists()


def test_refund_receipt_names_the_payment_receipt():
    refund = create_pending_refund()
    send_refund(refund.id)

    issue_due_documents()

    receipt = Document.objects.get(id=refund.id)
    assert (receipt.total, receipt.payment_receipt_number) == (150, "RCT-000001")


def test_receipt_of_a_refund_to_the_wallet_names_no_card():
    refund = create_pending_refund(FakeCard.REFUND_REFUSED)
    send_refund(refund.id)

    issue_due_documents()

    receipt = Document.objects.get(id=refund.id)
    assert (receipt.is_wallet_refund, receipt.card) == (True, None)


def test_commission_gets_an_invoice_for_the_freelancer_that_includes_vat():
    entry = create_commission()

    issue_due_documents()

    invoice = Document.objects.get(owner=entry.wallet.user)
    assert (invoice.subtotal, invoice.vat_amount) == (Decimal("26.09"), Decimal("3.91"))


def test_erased_title_is_issued_in_the_language_of_the_owner():
    entry = create_commission(job__title=ERASED_TEXT, freelancer__locale="en")

    assert issue_tax_invoice(entry.id).job_title == "Deleted content"


def test_qr_payload_states_the_invoice_total_and_vat():
    invoice = issue_tax_invoice(create_commission().id)

    assert base64.b64decode(invoice.qr_payload).endswith(b"\x04\x0530.00\x05\x043.91")


def test_invoice_without_a_stored_mask_has_the_same_qr_code():
    invoice = issue_tax_invoice(create_commission().id)
    assert invoice.qr_mask is not None

    assert Document(qr_payload=invoice.qr_payload).qr_svg == invoice.qr_svg


def test_invoices_are_numbered_in_the_order_of_their_commissions():
    entries = [create_commission() for _ in range(3)]

    issue_due_documents()

    assert [Document.objects.get(id=entry.id).sequence for entry in entries] == [1, 2, 3]


def test_issuing_again_uses_no_number():
    entry = create_commission()
    issue_tax_invoice(entry.id)

    issue_tax_invoice(entry.id)
    issue_tax_invoice(create_commission().id)

    assert list_invoice_numbers() == ["INV-000001", "INV-000002"]


def test_failed_issue_leaves_no_gap(settings):
    create_commission()
    operator_details = settings.OPERATOR_DETAILS
    settings.OPERATOR_DETAILS = {**operator_details, "name_ar": "م" * 200}
    issue_due_documents()
    assert list_invoice_numbers() == []
    settings.OPERATOR_DETAILS = operator_details

    issue_due_documents()

    assert list_invoice_numbers() == ["INV-000001"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_issues_number_each_commission_once():
    operations = [partial(issue_tax_invoice, create_commission().id) for _ in range(3)]

    results = run_concurrently(*operations, *operations)

    assert all(isinstance(result, Document) for result in results)
    assert list_invoice_numbers() == ["INV-000001", "INV-000002", "INV-000003"]


def test_receipt_keeps_the_details_of_the_time_of_issue(settings):
    payment = create_payment()
    employer = update_user(user=payment.contract.employer, name="خالد")
    save_billing_details(user=employer, company_name="مؤسسة نجد", vat_number="310122393500003")
    issue_payment_receipt(payment.id)

    save_billing_details(
        user=update_user(user=employer, name="سعد"), company_name="", vat_number=""
    )
    settings.OPERATOR_DETAILS = {**settings.OPERATOR_DETAILS, "name_en": "Renamed"}
    receipt = issue_payment_receipt(payment.id)

    assert (receipt.customer_name, receipt.company_name) == ("خالد", "مؤسسة نجد")
    assert receipt.customer_vat_number == "310122393500003"
    assert receipt.seller["name_en"] != "Renamed"


@pytest.mark.parametrize(
    "change", [lambda rows: rows.update(subtotal=1), lambda rows: rows.delete()]
)
def test_database_refuses_to_change_a_document(change):
    issue_tax_invoice(create_commission().id)

    with pytest.raises(DatabaseError, match="pgtrigger"), transaction.atomic():
        change(Document.objects.all())
