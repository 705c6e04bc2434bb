from datetime import timedelta

import pytest
from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.accounts.tests.support import PASSWORD
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import get_error
from mithaq.privacy.services import cancel_deletion, delete_account_if_due, request_deletion
from mithaq.privacy.tasks import delete_due_accounts


@pytest.fixture
def user(db):
    return UserFactory(password=make_password(PASSWORD))


def test_request_starts_the_grace_period(user, create_client, time_machine):
    time_machine.move_to("2027-01-10T12:00:00Z", tick=False)

    response = create_client(user).post("/me/deletion", {"password": PASSWORD})

    assert response.json()["due_at"] == "2027-01-17T12:00:00Z"


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [({}, "confirmation_required"), ({"password": "not-the-password"}, "wrong_password")],
)
def test_request_needs_proof_of_identity(user, create_client, body, expected_code):
    response = create_client(user).post("/me/deletion", body)

    user.refresh_from_db()
    assert (get_error(response)["code"], user.deletion_requested_at) == (expected_code, None)


def test_repeated_request_keeps_its_date_and_notifies_once(user):
    first_request_time = request_deletion(user_id=user.id).deletion_requested_at

    second_request_time = request_deletion(user_id=user.id).deletion_requested_at

    assert second_request_time == first_request_time
    assert user.notifications.get().type == "deletion_requested"


def test_account_remains_during_the_grace_period(user, time_machine):
    request_deletion(user_id=user.id)
    time_machine.move_to(timezone.now() + settings.DELETION_GRACE_PERIOD - timedelta(minutes=1))

    delete_due_accounts()

    user.refresh_from_db()
    assert user.deleted_at is None


def test_cancelled_request_never_runs(user, create_client, time_machine):
    request_deletion(user_id=user.id)
    response = create_client(user).delete("/me/deletion")
    time_machine.move_to(timezone.now() + settings.DELETION_GRACE_PERIOD)

    delete_account_if_due(user.id)

    user.refresh_from_db()
    assert (response.json()["due_at"], user.deleted_at) == (None, None)


def test_finished_deletion_cannot_be_cancelled(user, run_deletion):
    run_deletion(user)

    with pytest.raises(ActionNotAllowedError):
        cancel_deletion(user_id=user.id)


@pytest.mark.parametrize("path", ["/me/deletion", "/me/export"])
def test_guest_is_refused(guest_client, path):
    assert guest_client.get(path).status_code == 401
