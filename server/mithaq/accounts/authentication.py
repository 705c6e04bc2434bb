from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken, TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from mithaq.accounts.models import User

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class AccessGrant:
    user: User
    session_id: UUID
    expires_at: datetime


def find_token_user(token: Token) -> User | None:
    if SESSION_ID_CLAIM not in token:
        return None
    try:
        return User.objects.get(sessions__id=token[SESSION_ID_CLAIM])
    except User.DoesNotExist:
        return None


def authenticate_access_token(token_text: str) -> AccessGrant | None:
    """For sockets. Return None if the token is invalid or expired, or its session has ended."""
    try:
        token = AccessToken(token_text)  # type: ignore[arg-type]  # It annotates text as Token.
    except TokenError:
        return None
    user = find_token_user(token)
    if user is None:
        return None
    return AccessGrant(
        user=user,
        session_id=UUID(token[SESSION_ID_CLAIM]),
        expires_at=datetime.fromtimestamp(token["exp"], UTC),
    )


class AccessTokenAuthentication(JWTAuthentication):
    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        user = find_token_user(validated_token)
        if user is None:
            raise InvalidToken("The token's session has ended.")
        return user
