import json

import pytest

from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user
from mithaq.escrow.models import Payment
from mithaq.privacy.tests.markers import get_marker
from mithaq.proposals.tests.factories import InvitationFactory
from mithaq.reviews.tests.builders import create_completed_contract, rate_freelancer

pytestmark = pytest.mark.django_db


@pytest.fixture
def export_data(create_client):
    return lambda user: json.loads(create_client(user).get("/me/export").getvalue())


def test_each_section_has_rows_for_a_user_of_every_feature(history, export_data):
    document = export_data(history.user)

    assert [name for name, rows in document.items() if not rows] == []


def test_other_partys_texts_appear_only_in_what_was_addressed_to_the_user(history, export_data):
    marker = get_marker(history.other_user)

    document = export_data(history.user)

    assert {name for name, rows in document.items() if marker in json.dumps(rows)} == {
        "contracts",
        "disputes",
        "documents",
        "milestones",
        "received_invitations",
        "received_reviews",
    }


def test_new_account_gets_no_rows_of_other_users(history, stranger, export_data):
    document = export_data(stranger)

    sections = {name for name, rows in document.items() if isinstance(rows, list) and rows}
    assert sections == {"account"}


def test_file_holds_no_secret(history, export_data):
    user = update_user(user=User.objects.get(id=history.user.id), password="password-hash")
    secrets = [
        user.password,
        user.payout_methods.get().number,
        str(user.sessions.get().refresh_token_id),
        *Payment.objects.values_list("gateway_ref", flat=True),
    ]

    text = json.dumps(export_data(user))

    assert [secret for secret in secrets if secret in text] == []


def test_hidden_review_is_exported_to_its_author_only(db, export_data):
    contract = create_completed_contract()
    rate_freelancer(contract)

    assert export_data(contract.freelancer)["received_reviews"] == []
    assert len(export_data(contract.employer)["written_reviews"]) == 1


def test_invitation_to_an_unpublished_job_is_not_exported_to_its_freelancer(user, export_data):
    InvitationFactory(freelancer=user, status="queued")

    assert export_data(user)["received_invitations"] == []


def test_text_is_exported_unchanged(user, export_data):
    update_user(user=user, name='سلمى "عادل" \\ </script>')

    assert export_data(user)["account"][0]["name"] == user.name


def test_reply_is_streamed(user, create_client):
    response = create_client(user).get("/me/export")

    assert response.streaming


def test_reply_forbids_caching(user, create_client):
    response = create_client(user).get("/me/export")

    assert "no-store" in response["Cache-Control"]


def test_fourth_export_in_an_hour_is_refused(user, create_client):
    client = create_client(user)

    status_codes = [client.get("/me/export").status_code for _ in range(4)]

    assert status_codes == [200, 200, 200, 429]
