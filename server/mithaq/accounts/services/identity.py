"""Reauthentication of a signed-in user before a sensitive change."""

from django.conf import settings

from mithaq.accounts.errors import ConfirmationRequiredError, WrongPasswordError
from mithaq.accounts.models import CodePurpose, User
from mithaq.accounts.rate_limits import consume_rate_limit, reset_rate_limit
from mithaq.accounts.services.codes import CodeRequest, consume_code, request_code


def get_confirmation_address(user: User) -> str:
    return user.phone or user.email or ""


def request_confirmation_code(*, user: User, client_ip: str) -> CodeRequest:
    return request_code(
        purpose=CodePurpose.CONFIRM_IDENTITY,
        address=get_confirmation_address(user),
        user=user,
        locale=user.locale,
        client_ip=client_ip,
    )


def confirm_identity(*, user: User, password: str | None = None, code: str | None = None) -> None:
    """Call it outside a transaction: a rollback would also undo the attempt count."""
    if code:
        address = get_confirmation_address(user)
        consume_code(purpose=CodePurpose.CONFIRM_IDENTITY, address=address, user=user, code=code)
    elif password:
        limit_key = f"confirm_identity:{user.id}"
        consume_rate_limit(key=limit_key, limits=settings.PASSWORD_LIMITS_PER_ACCOUNT)
        if not user.check_password(password):
            raise WrongPasswordError
        reset_rate_limit(key=limit_key)
    else:
        raise ConfirmationRequiredError
