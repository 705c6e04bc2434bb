from dataclasses import dataclass
from datetime import timedelta

from django.core import signing

from mithaq.accounts.errors import RegistrationExpiredError
from mithaq.accounts.models import CodePurpose, User
from mithaq.accounts.services.codes import CodeRequest, consume_code, request_code
from mithaq.accounts.services.sessions import SessionTokens, start_session
from mithaq.accounts.services.users import register_user

REGISTRATION_TOKEN_LIFETIME = timedelta(minutes=30)
REGISTRATION_SALT = "phone_registration"


@dataclass(frozen=True)
class PendingRegistration:
    """A verified number that has no account yet."""

    registration_token: str


def request_sign_in_code(*, phone: str, locale: str, client_ip: str) -> CodeRequest:
    return request_code(
        purpose=CodePurpose.SIGN_IN, address=phone, user=None, locale=locale, client_ip=client_ip
    )


def sign_in_by_phone(*, phone: str, code: str) -> SessionTokens | PendingRegistration:
    consume_code(purpose=CodePurpose.SIGN_IN, address=phone, user=None, code=code)
    user = User.objects.filter(phone=phone).first()
    if user is None:
        return PendingRegistration(signing.dumps(phone, salt=REGISTRATION_SALT))
    return start_session(user=user)


def register_by_phone(
    *, registration_token: str, name: str, country: str, locale: str
) -> SessionTokens:
    try:
        phone = signing.loads(
            registration_token, salt=REGISTRATION_SALT, max_age=REGISTRATION_TOKEN_LIFETIME
        )
    except signing.BadSignature as error:
        raise RegistrationExpiredError from error
    return start_session(user=register_user(name=name, phone=phone, country=country, locale=locale))
