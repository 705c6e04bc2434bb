import pytest
from django.utils import timezone

from mithaq.accounts.errors import AccountSuspendedError, DeletionRequestedError
from mithaq.accounts.services.standing import require_good_standing, suspend_user, unsuspend_user


def test_suspended_user_cannot_start_new_work(user):
    suspend_user(user=user, reason="محتوى مخالف")

    with pytest.raises(AccountSuspendedError):
        require_good_standing(user)


def test_user_who_requested_deletion_cannot_start_new_work(user):
    user.deletion_requested_at = timezone.now()

    with pytest.raises(DeletionRequestedError):
        require_good_standing(user)


def test_unsuspended_account_has_no_suspension(create_client, user):
    suspend_user(user=user, reason="محتوى مخالف")

    unsuspend_user(user=user)

    assert create_client(user).get("/me").json()["suspension"] is None
