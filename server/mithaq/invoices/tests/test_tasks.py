from datetime import timedelta

import pytest
from celery import current_app
from django.utils import timezone

from mithaq.escrow.services.refunds import send_refund
from mithaq.invoices.models import Document, DocumentKind
from mithaq.invoices.tasks import (
    RECENT_PERIOD,
    issue_documents_of_recent_sources,
    issue_due_documents,
)
from mithaq.invoices.tests.builders import create_commission, create_pending_refund

pytestmark = pytest.mark.django_db


@pytest.fixture
def due_sources(time_machine):
    """A payment, a refund and a commission without documents, and a clock that tests can shift."""
    time_machine.move_to(timezone.now())
    send_refund(create_pending_refund().id)
    create_commission()


def get_issued_kinds():
    return set(Document.objects.values_list("kind", flat=True))


@pytest.mark.usefixtures("due_sources")
def test_recent_scan_issues_every_kind_after_an_outage_of_a_day(time_machine):
    time_machine.shift(timedelta(days=1))

    issue_documents_of_recent_sources()

    assert get_issued_kinds() == set(DocumentKind)


@pytest.mark.usefixtures("due_sources")
def test_recent_scan_skips_older_sources(time_machine):
    time_machine.shift(RECENT_PERIOD + timedelta(minutes=1))

    issue_documents_of_recent_sources()

    assert get_issued_kinds() == set()


@pytest.mark.usefixtures("due_sources")
def test_full_scan_issues_every_kind_after_an_outage_of_a_year(time_machine):
    time_machine.shift(timedelta(days=365))

    issue_due_documents()

    assert get_issued_kinds() == set(DocumentKind)


def test_recent_scan_issues_the_receipt_of_an_old_refund_that_has_just_settled(time_machine):
    refund = create_pending_refund()
    time_machine.move_to(timezone.now() + 2 * RECENT_PERIOD)
    send_refund(refund.id)

    issue_documents_of_recent_sources()

    assert Document.objects.filter(id=refund.id).exists()


def test_full_scan_is_due_before_a_source_leaves_the_recent_period():
    assert current_app.conf.beat_schedule[issue_due_documents.name]["schedule"] < RECENT_PERIOD
