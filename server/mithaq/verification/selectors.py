from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from mithaq.accounts.models import VerifyStatus
from mithaq.verification.models import IdentityImage, Verification


def get_latest_verification(user_id: UUID) -> Verification | None:
    return Verification.objects.filter(user_id=user_id).order_by("created_at").last()


def get_verified_name(user_id: UUID) -> str | None:
    verification = Verification.objects.filter(user_id=user_id, status=VerifyStatus.VERIFIED).last()
    return verification.legal_name if verification else None


def list_unsubmitted_images() -> QuerySet[IdentityImage]:
    cutoff = timezone.now() - settings.UNSUBMITTED_ID_IMAGE_RETENTION
    images = IdentityImage.objects.filter(created_at__lte=cutoff)
    return images.exclude(user__verify_status=VerifyStatus.PENDING)
