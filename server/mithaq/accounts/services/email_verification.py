"""Proof that the signed-in registrant owns the email, after which a reset removes nothing."""

from mithaq.accounts.errors import NoUnverifiedEmailError
from mithaq.accounts.models import CodePurpose, User
from mithaq.accounts.services.codes import CodeRequest, consume_code, request_code
from mithaq.accounts.services.users import update_user


def get_unverified_email(user: User) -> str:
    if user.email is None or user.is_email_verified:
        raise NoUnverifiedEmailError
    return user.email


def request_email_verification(*, user: User, client_ip: str) -> CodeRequest:
    return request_code(
        purpose=CodePurpose.VERIFY_EMAIL,
        address=get_unverified_email(user),
        user=user,
        locale=user.locale,
        client_ip=client_ip,
    )


def verify_email(*, user: User, code: str) -> User:
    email = get_unverified_email(user)
    consume_code(purpose=CodePurpose.VERIFY_EMAIL, address=email, user=user, code=code)
    return update_user(user=user, is_email_verified=True)
