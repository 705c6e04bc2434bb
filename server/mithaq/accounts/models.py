import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone

from mithaq.core.erased_texts import ERASED_NAME
from mithaq.core.models import BaseModel
from mithaq.core.money import Currency

CURRENCY_BY_COUNTRY = {"SA": Currency.SAR, "AE": Currency.AED, "EG": Currency.EGP}


class Locale(models.TextChoices):
    ARABIC = "ar"
    ENGLISH = "en"


class Role(models.TextChoices):
    EMPLOYER = "employer"
    FREELANCER = "freelancer"


def get_other_role(role: str) -> Role:
    return Role.FREELANCER if role == Role.EMPLOYER else Role.EMPLOYER


class VerifyStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class CodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    RESET_PASSWORD = "reset_password"  # noqa: S105
    VERIFY_EMAIL = "verify_email"
    CHANGE_ADDRESS = "change_address"
    CONFIRM_IDENTITY = "confirm_identity"
    DELETE_ACCOUNT = "delete_account"


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    name = models.CharField(max_length=80)
    email = models.EmailField(null=True, blank=True, unique=True)
    # False until a code sent to `email` is entered: registration accepts any address.
    is_email_verified = models.BooleanField(default=False)
    phone = models.CharField(max_length=16, null=True, blank=True, unique=True)
    country = models.CharField(max_length=2)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.ARABIC)
    # Selects what the app shows. Authorization never reads it.
    active_role = models.CharField(max_length=10, choices=Role, default=Role.FREELANCER)
    # Relative to the API's address; the profiles app writes it.
    avatar_url = models.CharField(max_length=200, blank=True)
    verify_status = models.CharField(max_length=10, choices=VerifyStatus, default=VerifyStatus.NONE)
    is_agent = models.BooleanField(default=False)
    is_staff = models.BooleanField(default=False)
    suspended_at = models.DateTimeField(null=True, blank=True)
    suspension_reason = models.TextField(blank=True)
    # Stays set after the deletion, so a guard that reads it also refuses a deleted account.
    deletion_requested_at = models.DateTimeField(null=True, blank=True)
    deleted_at = models.DateTimeField(null=True, blank=True)
    terms_version = models.CharField(max_length=20, blank=True)
    terms_accepted_at = models.DateTimeField(null=True, blank=True)

    USERNAME_FIELD = "email"

    objects = BaseUserManager["User"]()

    class Meta:
        indexes = [
            models.Index(
                fields=["id"], condition=models.Q(suspended_at__isnull=False), name="user_suspended"
            ),
            models.Index(
                fields=["deletion_requested_at"],
                condition=models.Q(deletion_requested_at__isnull=False, deleted_at=None),
                name="user_deletion_pending",
            ),
        ]
        constraints = [
            # Refuses the write of a request that was authenticated just before the deletion.
            models.CheckConstraint(
                condition=models.Q(deleted_at=None)
                | models.Q(
                    name=ERASED_NAME, email=None, phone=None, deletion_requested_at__isnull=False
                ),
                name="deleted_user_is_anonymous",
            )
        ]

    @property
    def is_verified(self) -> bool:
        return self.verify_status == VerifyStatus.VERIFIED

    @property
    def has_unverified_email(self) -> bool:
        return self.email is not None and not self.is_email_verified

    @property
    def has_password(self) -> bool:
        return bool(self.password) and self.has_usable_password()

    @property
    def default_currency(self) -> Currency:
        return CURRENCY_BY_COUNTRY.get(self.country, Currency.USD)


class Session(BaseModel):
    """One signed-in device. Its tokens work only while this row exists."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    refresh_token_id = models.UUIDField(default=uuid.uuid4)
    previous_refresh_token_id = models.UUIDField(null=True)
    rotated_at = models.DateTimeField(default=timezone.now, db_index=True)


class OneTimeCode(BaseModel):
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    # An email address, or a phone number in E.164 format.
    address = models.CharField(max_length=254)
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    locale = models.CharField(max_length=2, choices=Locale)
    # Empty until the worker generates and sends the code; an empty digest matches no code.
    digest = models.CharField(max_length=64, blank=True)
    is_delivery_pending = models.BooleanField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["address", "purpose"], name="one_code_per_purpose")
        ]


class SecurityNotice(BaseModel):
    """An undelivered message. It references no user, who may no longer hold `address`."""

    # An email address, or a phone number in E.164 format.
    address = models.CharField(max_length=254)
    locale = models.CharField(max_length=2, choices=Locale)
    subject = models.TextField()
    advice = models.TextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)


class RateLimitHit(BaseModel):
    # A keyed digest, so that the table holds no phone number, email or IP address.
    key = models.CharField(max_length=64)

    class Meta:
        indexes = [models.Index(fields=["key", "created_at"], name="rate_limit_hit_by_key")]


class Block(BaseModel):
    blocker = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="blocks_made", db_index=False
    )
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks_received")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique_per_pair"),
            models.CheckConstraint(
                condition=~models.Q(blocker=models.F("blocked")), name="block_not_self"
            ),
        ]
