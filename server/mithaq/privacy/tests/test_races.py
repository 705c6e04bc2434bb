from threading import Event

import pytest
from django.conf import settings
from django.db import connection, transaction
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.errors import ActionNotAllowedError, DomainError
from mithaq.core.tests.support import run_concurrently
from mithaq.escrow.tests.builders import hire_and_fund
from mithaq.ledger.posting import lock_wallet
from mithaq.privacy.services import cancel_deletion, delete_account_if_due
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.wallet.tests.factories import add_pending_earning

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20


@pytest.fixture
def due_user():
    return UserFactory(deletion_requested_at=timezone.now() - settings.DELETION_GRACE_PERIOD)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


def test_concurrent_runs_delete_once(due_user, mailoutbox):
    results = run_concurrently(*[lambda: delete_account_if_due(due_user.id)] * 2)

    assert results == [None, None]
    assert [message.to for message in mailoutbox] == [[due_user.email]]


def test_only_one_of_concurrent_cancellation_and_deletion_commits(due_user):
    cancellation, _ = run_concurrently(
        lambda: cancel_deletion(user_id=due_user.id), lambda: delete_account_if_due(due_user.id)
    )

    due_user.refresh_from_db()
    assert isinstance(cancellation, ActionNotAllowedError) == (due_user.deleted_at is not None)


def test_hire_during_the_deletion_charges_nothing(due_user):
    proposal = ProposalFactory(freelancer=due_user)

    hire, deletion = run_concurrently(
        lambda: hire_and_fund(proposal), lambda: delete_account_if_due(due_user.id)
    )

    assert isinstance(hire, DomainError)
    assert (deletion, proposal.job.payments.count()) == (None, 0)


def test_deletion_waits_for_an_uncommitted_credit(due_user):
    with transaction.atomic():
        lock_wallet(user_id=due_user.id, currency="SAR")
    is_credit_posted, has_deletion_returned = Event(), Event()

    @transaction.atomic
    def post_credit():
        add_pending_earning(due_user)
        is_credit_posted.set()
        while not is_blocking_another_connection() and not has_deletion_returned.wait(0.01):
            pass

    def delete_account():
        is_credit_posted.wait(TIMEOUT_SECONDS)
        try:
            delete_account_if_due(due_user.id)
        finally:
            has_deletion_returned.set()

    results = run_concurrently(post_credit, delete_account)

    due_user.refresh_from_db()
    assert (results, due_user.deleted_at) == ([None, None], None)
