"""The first password reset of an unverified email removes the registrant's payout data."""

import pytest

from mithaq.accounts.models import VerifyStatus
from mithaq.accounts.tests.support import NEW_PASSWORD, find_code
from mithaq.wallet.models import PayoutMethodStatus
from mithaq.wallet.selectors import list_payout_methods
from mithaq.wallet.tests.factories import (
    IBAN,
    PayoutMethodFactory,
    add_available_earning,
    withdraw_amount,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def reset_password(guest_client, mailoutbox, django_capture_on_commit_callbacks):
    def reset_by_email(email):
        with django_capture_on_commit_callbacks(execute=True):
            guest_client.post("/auth/password-reset/request", {"email": email})
        code = find_code(mailoutbox[-1].body)
        body = {"email": email, "code": code, "new_password": NEW_PASSWORD}
        return guest_client.post("/auth/password-reset/verify", body).json()["user"]

    return reset_by_email


def test_reset_removes_payout_methods(reset_password):
    user = PayoutMethodFactory(user__is_email_verified=False).user

    reset_password(user.email)

    assert not list_payout_methods(user).exists()


def test_reset_erases_verification(reset_password):
    user = PayoutMethodFactory(user__is_email_verified=False).user
    user.verifications.create(
        document_type="passport", legal_name="سلمى عادل", status=VerifyStatus.VERIFIED
    )

    account = reset_password(user.email)

    assert account["verify_status"] == VerifyStatus.NONE
    assert not user.verifications.exists()


def test_reset_rejects_method_of_unsettled_withdrawal(reset_password):
    method = PayoutMethodFactory(user__is_email_verified=False)
    add_available_earning(method.user)
    withdraw_amount(method)

    reset_password(method.user.email)

    method.refresh_from_db()
    assert (method.status, method.number) == (PayoutMethodStatus.REJECTED, IBAN)


def test_reset_of_verified_email_keeps_method_and_verification(reset_password):
    method = PayoutMethodFactory(user__is_email_verified=True)

    account = reset_password(method.user.email)

    assert account["verify_status"] == VerifyStatus.VERIFIED
    assert list(list_payout_methods(method.user)) == [method]
