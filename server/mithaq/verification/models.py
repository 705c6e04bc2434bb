from django.db import models
from django.db.models import Q

from mithaq.accounts.models import User, VerifyStatus
from mithaq.core.encryption import EncryptedFileField, EncryptedTextField
from mithaq.core.models import BaseModel


class IdentityDocumentType(models.TextChoices):
    NATIONAL_ID = "national_id"
    RESIDENCE_PERMIT = "residence_permit"
    PASSPORT = "passport"


class DocumentSide(models.TextChoices):
    FRONT = "front"
    BACK = "back"


REQUIRED_SIDES = {
    IdentityDocumentType.NATIONAL_ID: [DocumentSide.FRONT, DocumentSide.BACK],
    IdentityDocumentType.RESIDENCE_PERMIT: [DocumentSide.FRONT, DocumentSide.BACK],
    IdentityDocumentType.PASSPORT: [DocumentSide.FRONT],
}


class Verification(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="verifications")
    document_type = models.CharField(max_length=20, choices=IdentityDocumentType)
    legal_name = EncryptedTextField()
    status = models.CharField(max_length=10, choices=VerifyStatus, default=VerifyStatus.PENDING)
    rejection_reason = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"],
                condition=Q(status=VerifyStatus.PENDING),
                name="verification_pending_once_per_user",
            )
        ]


class IdentityImage(BaseModel):
    """One side of a document, kept from its upload until the agent's decision."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="identity_images", db_index=False
    )
    side = models.CharField(max_length=5, choices=DocumentSide)
    content_type = models.CharField(max_length=100)
    content = EncryptedFileField(upload_to="identity")

    class Meta:
        ordering = ["-side"]
        constraints = [
            models.UniqueConstraint(fields=["user", "side"], name="identity_image_unique_per_side")
        ]
