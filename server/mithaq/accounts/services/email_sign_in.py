from collections.abc import Callable

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import transaction

from mithaq.accounts.errors import CodeExpiredError, InvalidCredentialsError
from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import CodePurpose, User
from mithaq.accounts.rate_limits import consume_rate_limit, reset_rate_limit
from mithaq.accounts.services.codes import CodeRequest, consume_code, issue_code, request_code
from mithaq.accounts.services.notices import queue_credentials_notice, queue_email_claim_notice
from mithaq.accounts.services.sessions import SessionTokens, end_all_sessions, start_session
from mithaq.accounts.services.users import register_user, update_user

# Apps above this one add a function when Django starts. Each removes what the registrant of an
# unverified email added. CHANGE_HANDLERS["is_email_verified"] would also run on an email change.
EMAIL_CLAIM_HANDLERS: list[Callable[[User], None]] = []


def get_sign_in_limit_key(email: str) -> str:
    return f"sign_in:{email}"


def register_by_email(
    *, name: str, email: str, password: str, country: str, locale: str, client_ip: str
) -> SessionTokens:
    consume_rate_limit(key=f"register_ip:{client_ip}", limits=settings.REGISTRATION_LIMITS_PER_IP)
    user = register_user(name=name, email=email, password=password, country=country, locale=locale)
    # Outside the code limits, which a third party could exhaust to block the registration.
    issue_code(purpose=CodePurpose.VERIFY_EMAIL, address=email, user=user, locale=locale)
    return start_session(user=user)


def sign_in_by_email(*, email: str, password: str, client_ip: str) -> SessionTokens:
    limit_key = get_sign_in_limit_key(email)
    consume_rate_limit(key=f"sign_in_ip:{client_ip}", limits=settings.SIGN_IN_LIMITS_PER_IP)
    consume_rate_limit(key=limit_key, limits=settings.PASSWORD_LIMITS_PER_ACCOUNT)
    user = User.objects.filter(email=email).first()
    if user is None:
        # Hashing takes as long as a check, so the reply time does not reveal the account.
        make_password(password)
    if user is None or not user.check_password(password):
        raise InvalidCredentialsError
    reset_rate_limit(key=limit_key)
    return start_session(user=user)


def request_password_reset(*, email: str, client_ip: str) -> CodeRequest:
    user = User.objects.filter(email=email).first()
    return request_code(
        purpose=CodePurpose.RESET_PASSWORD,
        address=email,
        user=user,
        locale=user.locale if user else settings.LANGUAGE_CODE,
        client_ip=client_ip,
    )


def claim_email(user: User) -> None:
    """Remove what was added while the email was unverified: a stranger may have registered it."""
    if user.is_email_verified:
        return
    if user.phone:
        queue_credentials_notice(user.phone, user.locale)
    queue_email_claim_notice(user.email, user.locale)
    update_user(user=user, is_email_verified=True, phone=None)
    for handle_claim in EMAIL_CLAIM_HANDLERS:
        handle_claim(user)


def reset_password(*, email: str, code: str, new_password: str) -> SessionTokens:
    user = User.objects.filter(email=email).first()
    consume_code(purpose=CodePurpose.RESET_PASSWORD, address=email, user=user, code=code)
    if user is None:
        raise CodeExpiredError
    password_hash = make_password(new_password)
    with transaction.atomic():
        user = lock_user(user.id)
        claim_email(user)
        update_user(user=user, password=password_hash)
        end_all_sessions(user=user)
        reset_rate_limit(key=get_sign_in_limit_key(email))
        return start_session(user=user)
