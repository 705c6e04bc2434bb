from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models

from mithaq.core.models import BaseModel


class Locale(models.TextChoices):
    ARABIC = "ar"
    ENGLISH = "en"


class Role(models.TextChoices):
    EMPLOYER = "employer"
    FREELANCER = "freelancer"


class VerifyStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    name = models.CharField(max_length=80)
    email = models.EmailField(null=True, blank=True, unique=True)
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
    deletion_requested_at = models.DateTimeField(null=True, blank=True)

    USERNAME_FIELD = "email"

    objects = BaseUserManager["User"]()

    @property
    def is_verified(self) -> bool:
        return self.verify_status == VerifyStatus.VERIFIED
