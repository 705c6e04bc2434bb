from io import BytesIO

from mithaq.audit.models import Case
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.files.tests.images import create_image_bytes
from mithaq.verification.selectors import get_verified_name
from mithaq.verification.services import (
    decide_verification,
    store_identity_image,
    submit_verification,
)
from mithaq.wallet.history import list_balances
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    withdraw_amount,
)

NEW_NAME = "سلمى محمود"


def submit_passport(user, legal_name="سلمى عادل"):
    store_identity_image(user_id=user.id, side="front", source=BytesIO(create_image_bytes()))
    return submit_verification(user_id=user.id, document_type="passport", legal_name=legal_name)


def verify_user(user, agent, legal_name="سلمى عادل"):
    case = claim_subject_case(agent, submit_passport(user, legal_name))
    decide_verification(agent=agent, case_id=case.id, outcome="approved")
    user.refresh_from_db()


def test_new_name_loses_verification(user_client, user, agent):
    verify_user(user, agent)

    reply = user_client.patch("/me", {"name": NEW_NAME}).json()

    assert (reply["verify_status"], get_verified_name(user.id)) == ("none", None)


def test_unchanged_name_keeps_verification(user_client, user, agent):
    verify_user(user, agent)

    reply = user_client.patch("/me", {"name": f" {user.name} ", "country": "EG"}).json()

    assert reply["verify_status"] == "verified"


def test_new_name_cancels_pending_request(user_client, user):
    submit_passport(user)

    user_client.patch("/me", {"name": NEW_NAME})

    assert not Case.objects.filter(closed_at=None).exists()
    assert not user.identity_images.exists()


def test_renamed_user_withdraws_after_verifying_again(user_client, user, agent):
    verify_user(user, agent)
    add_available_earning(user)
    method = PayoutMethodFactory(user=user)
    user_client.patch("/me", {"name": NEW_NAME})

    verify_user(user, agent, NEW_NAME)
    withdraw_amount(method, 270)

    assert (list_balances(user)[0].available, get_verified_name(user.id)) == (0, NEW_NAME)
