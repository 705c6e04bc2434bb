from uuid import UUID

from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import Token

from mithaq.accounts.authentication import SESSION_ID_CLAIM
from mithaq.accounts.models import User


def get_optional_user(request: Request) -> User | None:
    return request.user if isinstance(request.user, User) else None


def get_user(request: Request) -> User:
    user = get_optional_user(request)
    if user is None:
        raise NotAuthenticated
    return user


def get_session_id(request: Request) -> UUID | None:
    return UUID(request.auth[SESSION_ID_CLAIM]) if isinstance(request.auth, Token) else None
