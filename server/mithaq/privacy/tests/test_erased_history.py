"""What remains after the deletion of a user of every feature."""

from dataclasses import dataclass

import pytest

from mithaq.audit.models import Case
from mithaq.chat.models import Chat
from mithaq.contracts.models import Contract
from mithaq.core.erased_texts import ERASED_NAME
from mithaq.disputes.models import Dispute
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.ledger.models import LedgerEntry
from mithaq.privacy.erasure.plan import ERASURE_STEPS
from mithaq.privacy.tests.deletion import delete_user
from mithaq.privacy.tests.markers import (
    find_columns,
    find_stored_paths,
    get_marker,
    list_owned_paths,
    list_stored_paths,
)
from mithaq.reviews.models import Review
from mithaq.reviews.serializers import ReviewSerializer

pytestmark = pytest.mark.django_db


@dataclass(frozen=True)
class Snapshot:
    user_texts: list[str]
    user_columns: set[str]
    marked_paths: set[str]
    user_paths: set[str]
    other_user_paths: set[str]
    stored_paths: set[str]
    ledger_entries: list[dict]
    empty_erased_models: set[type]


def list_ledger_entries():
    return list(LedgerEntry.objects.order_by("id").values())


@pytest.fixture(scope="module", autouse=True)
def before_deletion(history, module_clock):
    """Delete `history.user`, and return the state that preceded the deletion."""
    user_texts = [get_marker(history.user), *history.identifiers]
    erased_models = {model for step in ERASURE_STEPS for model in step.models}
    snapshot = Snapshot(
        user_texts=user_texts,
        user_columns=find_columns(*user_texts),
        marked_paths=find_stored_paths(get_marker(history.user)),
        user_paths=list_owned_paths(history.user),
        other_user_paths=list_owned_paths(history.other_user),
        stored_paths=list_stored_paths(),
        ledger_entries=list_ledger_entries(),
        empty_erased_models={
            model for model in erased_models if not model._default_manager.exists()
        },
    )
    delete_user(history.user, module_clock)
    return snapshot


def test_history_has_a_row_in_each_table_that_erasure_changes(before_deletion):
    assert before_deletion.empty_erased_models == set()


def test_only_receipts_and_invoices_keep_the_users_data(before_deletion):
    sample_columns = {"Verification.legal_name", "Job.search_document", "Notification.payload"}
    assert sample_columns <= before_deletion.user_columns

    assert find_columns(*before_deletion.user_texts) == {
        "Document.company_name",
        "Document.customer_name",
        "Document.job_title",
        "Document.milestone_title",
    }


def test_no_stored_file_of_the_user_remains(history, before_deletion):
    user_paths = before_deletion.user_paths
    assert set() < before_deletion.marked_paths < user_paths <= before_deletion.stored_paths

    assert find_stored_paths(get_marker(history.user)) == set()
    assert user_paths & list_stored_paths() == set()


def test_ledger_is_unchanged(history, before_deletion):
    assert history.user.deleted_at is not None
    assert list_ledger_entries() == before_deletion.ledger_entries


def test_ledger_reconciles():
    assert find_discrepancies() == []


def test_other_party_keeps_what_they_wrote(history, before_deletion):
    assert before_deletion.other_user_paths <= list_stored_paths()
    assert find_columns(get_marker(history.other_user)) >= {
        "Amendment.reason",
        "DisputeMessage.text",
        "FreelancerProfile.bio",
        "Job.description",
        "Message.text",
        "Proposal.cover_letter",
        "Submission.change_reason",
        "Submission.note",
        "TicketMessage.body",
        "User.name",
    }


def test_other_partys_screens_still_load(history, create_client):
    client = create_client(history.other_user)
    paths = [
        "/chats",
        "/documents",
        "/notifications",
        "/proposals",
        "/wallet/entries?currency=SAR",
        *(f"/dashboard?role={role}" for role in ("employer", "freelancer")),
        *(f"/contracts?role={role}" for role in ("employer", "freelancer")),
        *(f"/disputes/{dispute.id}" for dispute in Dispute.objects.all()),
        *(f"/chats/{chat.id}/messages" for chat in Chat.objects.all()),
    ]
    for contract in Contract.objects.all():
        paths += [
            f"/contracts/{contract.id}",
            f"/contracts/{contract.id}/reviews",
            f"/proposals/{contract.proposal_id}",
        ]

    failures = {path: code for path in paths if (code := client.get(path).status_code) != 200}

    assert failures == {}


def test_chat_with_a_deleted_user_is_closed(history, create_client):
    chats = create_client(history.other_user).get("/chats").json()["results"]

    assert {(chat["peer"]["name"], chat["can_send"]) for chat in chats} == {(ERASED_NAME, False)}


def test_review_reports_whether_its_author_is_deleted(history):
    reviews = Review.objects.filter(author__in=[history.user, history.other_user])

    rows = ReviewSerializer(reviews, many=True).data

    deleted_author_ids = {row["author"]["id"] for row in rows if row["is_author_deleted"]}
    assert deleted_author_ids == {str(history.user.id)}


def test_user_leaves_the_agents_queues(history):
    assert not Case.objects.filter(requester=history.user, closed_at=None).exists()
