from functools import partial
from typing import IO
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User, VerifyStatus
from mithaq.accounts.services.users import update_user
from mithaq.audit.models import ApprovalOutcome, CaseQueue
from mithaq.audit.selectors import get_claimed_case
from mithaq.audit.services import access_case, cancel_case, decide_case, open_case
from mithaq.core.encryption import encrypt_file
from mithaq.core.errors import ActionNotAllowedError
from mithaq.files.images import process_image
from mithaq.notifications.events import publish_change
from mithaq.notifications.services import notify_user
from mithaq.verification.errors import IdentityImageMissingError
from mithaq.verification.models import (
    REQUIRED_SIDES,
    DocumentSide,
    IdentityDocumentType,
    IdentityImage,
    Verification,
)
from mithaq.verification.notification_types import IDENTITY_REJECTED, IDENTITY_VERIFIED
from mithaq.verification.selectors import list_unsubmitted_images

MAX_IMAGE_SIDE_PIXELS = 2000


def store_identity_image(*, user_id: UUID, side: DocumentSide, source: IO[bytes]) -> None:
    """Replace the user's image of `side`."""
    image = process_image(source, max_side=MAX_IMAGE_SIDE_PIXELS)
    with transaction.atomic():
        user = _lock_unverified_user(user_id)
        _erase_images(user.identity_images.filter(side=side))
        user.identity_images.create(
            side=side, content_type=image.content_type, content=encrypt_file(image.content)
        )


@transaction.atomic
def submit_verification(
    *, user_id: UUID, document_type: IdentityDocumentType, legal_name: str
) -> Verification:
    user = _lock_unverified_user(user_id)
    required_sides = REQUIRED_SIDES[document_type]
    uploaded_sides = set(user.identity_images.values_list("side", flat=True))
    for side in required_sides:
        if side not in uploaded_sides:
            raise IdentityImageMissingError(side=side)
    if surplus_sides := uploaded_sides.difference(required_sides):
        _erase_images(user.identity_images.filter(side__in=surplus_sides))
    verification = user.verifications.create(document_type=document_type, legal_name=legal_name)
    _set_verify_status(user, VerifyStatus.PENDING)
    open_case(queue=CaseQueue.VERIFICATION, subject_id=verification.id, requester_id=user.id)
    return verification


def access_verification(*, agent: User, case_id: UUID) -> Verification:
    case = access_case(agent=agent, case_id=case_id, queue=CaseQueue.VERIFICATION)
    return Verification.objects.select_related("user").get(id=case.subject_id)


@transaction.atomic
def decide_verification(
    *, agent: User, case_id: UUID, outcome: ApprovalOutcome, reason: str = ""
) -> None:
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.VERIFICATION)
    user = lock_user(case.requester_id)
    decide_case(agent=agent, case=case, outcome=outcome, reason=reason)

    is_approved = outcome == ApprovalOutcome.APPROVED
    status = VerifyStatus.VERIFIED if is_approved else VerifyStatus.REJECTED
    user.verifications.filter(id=case.subject_id).update(
        status=status, rejection_reason="" if is_approved else reason
    )
    _set_verify_status(user, status)
    _erase_images(user.identity_images.all())
    notify_user(
        user_id=user.id,
        notification_type=IDENTITY_VERIFIED if is_approved else IDENTITY_REJECTED,
        payload={} if is_approved else {"reason": reason},
    )


@transaction.atomic
def revoke_verification(renamed_user: User) -> None:
    """A verification covers only the name that an agent saw, so a new name needs another."""
    user = lock_user(renamed_user.id)
    if user.verify_status not in (VerifyStatus.PENDING, VerifyStatus.VERIFIED):
        return
    verifications = user.verifications.filter(status=user.verify_status)
    for verification in verifications:
        cancel_case(queue=CaseQueue.VERIFICATION, subject_id=verification.id)
    verifications.update(status=VerifyStatus.NONE)
    _erase_images(user.identity_images.all())
    _set_verify_status(renamed_user, VerifyStatus.NONE)


@transaction.atomic
def erase_unsubmitted_images(user_id: UUID) -> None:
    lock_user(user_id)
    _erase_images(list_unsubmitted_images().filter(user_id=user_id))


@transaction.atomic
def erase_verification_data(*, user_id: UUID) -> None:
    """Remove a deleted account's documents and legal name, and leave the agents' queue."""
    user = lock_user(user_id)
    for verification in user.verifications.all():
        cancel_case(queue=CaseQueue.VERIFICATION, subject_id=verification.id)
    user.verifications.all().delete()
    _erase_images(user.identity_images.all())
    _set_verify_status(user, VerifyStatus.NONE)


def reset_verification(user: User) -> None:
    """Erase a previous registrant's identity. The caller serializes `user`, so it is reloaded."""
    erase_verification_data(user_id=user.id)
    user.refresh_from_db(fields=["verify_status"])


def _lock_unverified_user(user_id: UUID) -> User:
    user = lock_user(user_id)
    if user.verify_status in (VerifyStatus.PENDING, VerifyStatus.VERIFIED):
        raise ActionNotAllowedError(action="submit", status=user.verify_status)
    return user


def _set_verify_status(user: User, status: VerifyStatus) -> None:
    update_user(user=user, verify_status=status)
    publish_change(user_ids=[user.id], resources=["verification", "withdrawals", "me"])


def _erase_images(images: QuerySet[IdentityImage]) -> None:
    # The row lock keeps a key rotation from replacing the file in between.
    for image in images.select_for_update(of=["self"]):
        transaction.on_commit(partial(image.content.delete, save=False), robust=True)
        image.delete()
