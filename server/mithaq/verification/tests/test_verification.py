from base64 import b64decode
from datetime import timedelta
from io import BytesIO

import pytest
from cryptography.fernet import Fernet
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command
from django.utils import timezone
from PIL import Image

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.models import AuditRecord, Case
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.core.tests.support import get_error
from mithaq.files.tests.images import create_image_bytes
from mithaq.notifications.models import Notification
from mithaq.verification.services import erase_verification_data
from mithaq.verification.tasks import purge_unsubmitted_images

LEGAL_NAME = "سلمى عادل محمود"
APPROVAL = {"outcome": "approved"}
REJECTION = {"outcome": "rejected", "reason": "الصورة غير واضحة"}


def upload_image(user_client, side="front", content=None):
    file = SimpleUploadedFile("id.jpg", content or create_image_bytes())
    return user_client.post(
        "/verification/images", {"side": side, "file": file}, format="multipart"
    )


def submit_document(user_client, document_type="passport"):
    return user_client.post(
        "/verification", {"document_type": document_type, "legal_name": LEGAL_NAME}
    )


@pytest.fixture
def case_path(user_client, user, agent):
    upload_image(user_client)
    submit_document(user_client)
    return f"/agent/cases/{claim_subject_case(agent, user.verifications.get()).id}/verification"


def get_state(user_client, user):
    user.refresh_from_db()
    return user_client.get("/verification").json()


def test_submission_is_pending(user_client):
    upload_image(user_client)

    assert submit_document(user_client).json()["status"] == "pending"


def test_national_id_requires_back_side(user_client):
    upload_image(user_client)

    error = get_error(submit_document(user_client, "national_id"))

    assert (error["code"], error["params"]) == ("identity_image_missing", {"side": "back"})


def test_passport_discards_back_side(user_client, user):
    upload_image(user_client, "front")
    upload_image(user_client, "back")

    submit_document(user_client)

    assert user.identity_images.get().side == "front"


def test_truncated_image_is_refused(user_client):
    response = upload_image(user_client, content=create_image_bytes()[:40])

    assert get_error(response)["code"] == "invalid_image"


def test_storage_holds_only_ciphertext(user_client, user):
    upload_image(user_client)

    assert user.identity_images.get().content.read().startswith(b"gAAAAA")


@pytest.mark.parametrize("send_request", [upload_image, submit_document])
def test_pending_submission_cannot_change(user_client, case_path, send_request):
    assert send_request(user_client).status_code == 409


def test_claim_holder_sees_decrypted_image(agent_client, case_path):
    data_url = agent_client.get(case_path).json()["images"][0]["data_url"]

    assert Image.open(BytesIO(b64decode(data_url.split(",")[1]))).format == "WEBP"


def test_images_forbid_caching(agent_client, case_path):
    assert "no-store" in agent_client.get(case_path)["Cache-Control"]


def test_each_view_is_audited(agent_client, agent, case_path):
    agent_client.get(case_path)
    agent_client.get(case_path)

    assert AuditRecord.objects.filter(actor=agent, action="viewed").count() == 2


@pytest.mark.parametrize("is_agent", [False, True])
@pytest.mark.parametrize("method", ["get", "post"])
def test_case_refuses_anyone_but_claim_holder(create_client, case_path, is_agent, method):
    other_client = create_client(UserFactory(is_agent=is_agent))

    assert getattr(other_client, method)(case_path, APPROVAL).status_code == 403


def test_approval_verifies_user(user_client, user, agent_client, case_path):
    agent_client.post(case_path, APPROVAL)

    assert get_state(user_client, user)["status"] == "verified"


def test_rejection_requires_reason(agent_client, case_path):
    assert get_error(agent_client.post(case_path, {"outcome": "rejected"}))["attr"] == "reason"


def test_rejection_shows_reason_to_user(user_client, user, agent_client, case_path):
    agent_client.post(case_path, REJECTION)

    assert get_state(user_client, user)["latest"]["rejection_reason"] == REJECTION["reason"]


@pytest.mark.parametrize(
    ("decision", "expected_type"),
    [(APPROVAL, "identity_verified"), (REJECTION, "identity_rejected")],
)
def test_decision_notifies_user(user, agent_client, case_path, decision, expected_type):
    agent_client.post(case_path, decision)

    assert Notification.objects.get(user=user).type == expected_type


@pytest.mark.parametrize("decision", [APPROVAL, REJECTION])
def test_decision_erases_images(
    user, agent_client, case_path, decision, django_capture_on_commit_callbacks
):
    file_name = user.identity_images.get().content.name

    with django_capture_on_commit_callbacks(execute=True):
        agent_client.post(case_path, decision)

    assert not user.identity_images.exists()
    assert not default_storage.exists(file_name)


def test_rejected_user_can_resubmit(user_client, agent_client, case_path):
    agent_client.post(case_path, REJECTION)
    upload_image(user_client)

    assert submit_document(user_client).json()["status"] == "pending"


def test_unsubmitted_image_is_purged_after_a_day(user_client, user, time_machine):
    upload_image(user_client)
    time_machine.move_to(timezone.now() + timedelta(days=1))

    purge_unsubmitted_images()

    assert not user.identity_images.exists()


def test_purge_keeps_images_of_pending_case(user, case_path, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=5))

    purge_unsubmitted_images()

    assert user.identity_images.exists()


def test_erasure_removes_images_and_case(user, case_path):
    erase_verification_data(user_id=user.id)

    assert not user.identity_images.exists()
    assert not Case.objects.filter(closed_at=None).exists()


def test_rotation_makes_previous_key_unnecessary(agent_client, case_path, settings):
    expected_case = agent_client.get(case_path).json()
    new_key = Fernet.generate_key()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]

    call_command("rotate_encryption_keys")
    settings.ENCRYPTION_KEYS = [new_key]

    assert agent_client.get(case_path).json() == expected_case


def test_rotation_deletes_previous_file(user, case_path, django_capture_on_commit_callbacks):
    previous_name = user.identity_images.get().content.name

    with django_capture_on_commit_callbacks(execute=True):
        call_command("rotate_encryption_keys")

    assert not default_storage.exists(previous_name)
    assert default_storage.exists(user.identity_images.get().content.name)
