import re

import pytest

from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.services.users import update_user
from mithaq.core.tests.support import count_queries
from mithaq.escrow.services.refunds import send_refund
from mithaq.invoices.billing import save_billing_details
from mithaq.invoices.models import Document
from mithaq.invoices.tasks import issue_due_documents
from mithaq.invoices.tests.builders import create_commission, create_payment, create_pending_refund

pytestmark = pytest.mark.django_db

MARKUP = "<img src=x onerror=alert(1)>"


def create_payment_source():
    payment = create_payment()
    return payment.contract.employer, payment.id


def create_refund_source():
    refund = create_pending_refund()
    send_refund(refund.id)
    return refund.payment.contract.employer, refund.id


def create_commission_source():
    entry = create_commission()
    return entry.wallet.user, entry.id


SOURCE_BUILDERS = [create_payment_source, create_refund_source, create_commission_source]


@pytest.mark.parametrize(
    ("create_source", "expected_total"),
    list(zip(SOURCE_BUILDERS, ["307.50", "150.00", "30.00"], strict=True)),
)
def test_owner_opens_a_document_before_the_task_runs(create_client, create_source, expected_total):
    owner, source_id = create_source()

    response = create_client(owner).get(f"/documents/{source_id}")

    assert response.json()["total"] == expected_total


@pytest.mark.parametrize("create_source", SOURCE_BUILDERS)
def test_stranger_cannot_issue_a_document(create_client, stranger, create_source):
    _, source_id = create_source()

    response = create_client(stranger).get(f"/documents/{source_id}")

    assert (response.status_code, Document.objects.count()) == (404, 0)


@pytest.mark.parametrize("suffix", ["", "/printable"])
def test_other_party_cannot_read_an_issued_receipt(create_client, suffix):
    payment = create_payment()
    issue_due_documents()

    response = create_client(payment.contract.freelancer).get(f"/documents/{payment.id}{suffix}")

    assert response.status_code == 404


def test_declined_payment_has_no_document(create_client):
    payment = create_payment(card=FakeCard.MADA_DECLINED)

    response = create_client(payment.contract.employer).get(f"/documents/{payment.id}")

    assert response.status_code == 404


def test_list_holds_own_documents_newest_first(create_client, user):
    entries = [create_commission(freelancer=user) for _ in range(2)]
    create_commission()
    issue_due_documents()

    results = create_client(user).get("/documents").json()["results"]

    assert [result["id"] for result in results] == [str(entry.id) for entry in reversed(entries)]


def test_list_query_count_does_not_grow_with_page_size(create_client, user):
    for _ in range(3):
        create_commission(freelancer=user)
    issue_due_documents()
    client = create_client(user)

    short_page_count = count_queries(lambda: client.get("/documents?page_size=1"))

    assert count_queries(lambda: client.get("/documents?page_size=3")) == short_page_count


def test_issued_document_takes_one_query(create_client):
    owner, entry_id = create_commission_source()
    issue_due_documents()

    assert count_queries(lambda: create_client(owner).get(f"/documents/{entry_id}")) == 1


def test_printable_invoice_is_named_by_its_number(create_client):
    owner, entry_id = create_commission_source()

    printable = create_client(owner).get(f"/documents/{entry_id}/printable").json()

    assert printable["file_name"] == "mithaq-tax-invoice-INV-000001.pdf"


def test_printable_invoice_states_its_amounts_in_both_languages(create_client):
    owner, entry_id = create_commission_source()

    printable = create_client(owner).get(f"/documents/{entry_id}/printable").json()

    for text in ("فاتورة ضريبية", "tax invoice", "26.09 SAR", "3.91 SAR", "15%", "<svg"):
        assert text in printable["html"]


@pytest.mark.parametrize("create_source", SOURCE_BUILDERS)
def test_printable_document_loads_nothing_from_the_network(create_client, create_source):
    owner, source_id = create_source()

    html = create_client(owner).get(f"/documents/{source_id}/printable").json()["html"]

    assert set(re.findall(r"(?:url\(|src=|href=)(.{15})", html)) == {"data:font/woff2"}


@pytest.mark.parametrize("create_source", SOURCE_BUILDERS)
def test_printable_document_leaves_absent_values_blank(create_client, create_source):
    owner, source_id = create_source()

    html = create_client(owner).get(f"/documents/{source_id}/printable").json()["html"]

    assert not re.search(r"\bNone\b", html)


def test_markup_in_names_and_titles_stays_text(create_client):
    payment = create_payment(job__title=MARKUP)
    payment.contract.milestones.update(title=MARKUP)
    employer = update_user(user=payment.contract.employer, name=MARKUP)
    save_billing_details(user=employer, company_name=MARKUP, vat_number="")

    html = create_client(employer).get(f"/documents/{payment.id}/printable").json()["html"]

    assert "<img" not in html
    assert html.count("&lt;img src=x onerror=alert(1)&gt;") == 4
