"""Changes to a signed-in user's password, email and phone. Each starts with `confirm_identity`."""

from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from mithaq.accounts.errors import EmailRequiredError, EmailTakenError, PhoneTakenError
from mithaq.accounts.locks import lock_credentials
from mithaq.accounts.messages import is_email_address
from mithaq.accounts.models import CodePurpose, OneTimeCode, User
from mithaq.accounts.services.codes import CodeRequest, consume_code, request_code
from mithaq.accounts.services.identity import confirm_identity
from mithaq.accounts.services.notices import queue_credentials_notice
from mithaq.accounts.services.sessions import end_all_sessions
from mithaq.accounts.services.users import update_user


def change_password(
    *,
    user: User,
    new_password: str,
    current_session_id: UUID | None,
    password: str | None = None,
    code: str | None = None,
) -> User:
    if user.email is None:
        raise EmailRequiredError
    confirm_identity(user=user, password=password, code=code)
    with transaction.atomic():
        lock_credentials(user)
        end_all_sessions(user=user, kept_session_id=current_session_id)
        queue_credentials_notice(user.email, user.locale)
        return update_user(user=user, password=make_password(new_password))


def request_address_change(
    *,
    user: User,
    address: str,
    client_ip: str,
    password: str | None = None,
    code: str | None = None,
) -> CodeRequest:
    """A resend needs no second confirmation while the first code's record exists."""
    is_resend = OneTimeCode.objects.filter(
        purpose=CodePurpose.CHANGE_ADDRESS, address=address, user=user
    ).exists()
    if not is_resend:
        confirm_identity(user=user, password=password, code=code)
    return request_code(
        purpose=CodePurpose.CHANGE_ADDRESS,
        address=address,
        user=user,
        locale=user.locale,
        client_ip=client_ip,
    )


def change_address(*, user: User, address: str, code: str) -> User:
    """Only the owner of `address`, who has its code, learns that another account has it."""
    consume_code(purpose=CodePurpose.CHANGE_ADDRESS, address=address, user=user, code=code)
    is_email = is_email_address(address)
    previous_address = (user.email or user.phone) if is_email else (user.phone or user.email)
    changes = {"email": address, "is_email_verified": True} if is_email else {"phone": address}
    try:
        with transaction.atomic():
            lock_credentials(user)
            queue_credentials_notice(previous_address, user.locale)
            return update_user(user=user, **changes)
    except IntegrityError as error:
        raise (EmailTakenError if is_email else PhoneTakenError) from error
