from django.utils import timezone

from mithaq.accounts.errors import AccountSuspendedError, DeletionRequestedError
from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user
from mithaq.core.sockets import reauthenticate_sockets


def require_good_standing(user: User) -> None:
    """Guard for posting, proposing, hiring and starting a chat. Running work needs no guard."""
    if user.suspended_at is not None:
        raise AccountSuspendedError
    if user.deletion_requested_at is not None:
        raise DeletionRequestedError


def suspend_user(*, user: User, reason: str) -> None:
    """The user sees `reason` in their account."""
    update_user(user=user, suspended_at=timezone.now(), suspension_reason=reason)
    reauthenticate_sockets(user_id=user.id)


def unsuspend_user(*, user: User) -> None:
    update_user(user=user, suspended_at=None, suspension_reason="")
    reauthenticate_sockets(user_id=user.id)
