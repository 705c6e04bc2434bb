from dataclasses import dataclass
from datetime import UTC, datetime
from typing import cast
from uuid import UUID

from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from mithaq.accounts.models import User

SESSION_ID_CLAIM = "sid"
AUTHENTICATE_HEADER = 'Bearer realm="api"'


class InvalidTokenError(AuthenticationFailed):
    default_code = "token_not_valid"
    default_detail = "The token is invalid or has expired, or its session has ended."


@dataclass(frozen=True)
class AccessGrant:
    user: User
    session_id: UUID
    expires_at: datetime


def decode_token(token_class: type[Token], token_text: str) -> Token | None:
    try:
        # Simple JWT annotates the encoded text as a Token.
        token = token_class(cast(Token, token_text))
    except TokenError:
        return None
    return token if SESSION_ID_CLAIM in token else None


def authenticate_access_token(token_text: str) -> AccessGrant | None:
    """Return None if the token is invalid or has expired, or its session has ended."""
    token = decode_token(AccessToken, token_text)
    if token is None:
        return None
    session_id = UUID(token[SESSION_ID_CLAIM])
    try:
        user = User.objects.get(sessions__id=session_id)
    except User.DoesNotExist:
        return None
    return AccessGrant(user, session_id, expires_at=datetime.fromtimestamp(token["exp"], UTC))


class AccessTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, AccessGrant] | None:
        scheme, _, token_text = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        grant = authenticate_access_token(token_text)
        if grant is None:
            raise InvalidTokenError
        return grant.user, grant

    def authenticate_header(self, request: Request) -> str:
        return AUTHENTICATE_HEADER
