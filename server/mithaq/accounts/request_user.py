from uuid import UUID

from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from mithaq.accounts.authentication import AccessGrant
from mithaq.accounts.models import User


def get_optional_user(request: Request) -> User | None:
    return request.user if isinstance(request.user, User) else None


def get_user(request: Request) -> User:
    user = get_optional_user(request)
    if user is None:
        raise NotAuthenticated
    return user


def get_session_id(request: Request) -> UUID | None:
    return request.auth.session_id if isinstance(request.auth, AccessGrant) else None
