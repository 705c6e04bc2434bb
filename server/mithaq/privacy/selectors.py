from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.privacy.blockers import DeletionBlocker, list_deletion_blockers


@dataclass(frozen=True)
class DeletionStatus:
    grace_period_days: int
    due_at: datetime | None
    blockers: list[DeletionBlocker]


def get_deletion_due_time(user: User) -> datetime | None:
    requested_at = user.deletion_requested_at
    return requested_at + settings.DELETION_GRACE_PERIOD if requested_at else None


def get_deletion_status(user: User) -> DeletionStatus:
    return DeletionStatus(
        grace_period_days=settings.DELETION_GRACE_PERIOD.days,
        due_at=get_deletion_due_time(user),
        blockers=list_deletion_blockers(user),
    )


def select_users_past_grace_period() -> QuerySet[User]:
    latest_request_time = timezone.now() - settings.DELETION_GRACE_PERIOD
    return User.objects.filter(deletion_requested_at__lte=latest_request_time, deleted_at=None)
