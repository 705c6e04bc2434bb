from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken, Token

from mithaq.accounts.authentication import SESSION_ID_CLAIM, InvalidTokenError, decode_token
from mithaq.accounts.locks import lock_credentials
from mithaq.accounts.models import Session, User
from mithaq.core.sockets import reauthenticate_sockets

# Retries within this period get the same successor, so their order of arrival does not matter.
REFRESH_RETRY_PERIOD = timedelta(minutes=2)


@dataclass(frozen=True)
class SessionTokens:
    access: str
    refresh: str
    user: User


def issue_tokens(session: Session) -> SessionTokens:
    token = RefreshToken()
    token["jti"] = session.refresh_token_id.hex
    token[SESSION_ID_CLAIM] = str(session.id)
    return SessionTokens(access=str(token.access_token), refresh=str(token), user=session.user)


def decode_refresh_token(token_text: str) -> Token:
    token = decode_token(RefreshToken, token_text)
    if token is None:
        raise InvalidTokenError
    return token


@transaction.atomic
def start_session(*, user: User) -> SessionTokens:
    lock_credentials(user)
    return issue_tokens(Session.objects.create(user=user))


def rotate_refresh_token(session: Session, *, presented_token_id: UUID) -> None:
    now = timezone.now()
    is_retry = presented_token_id == session.previous_refresh_token_id
    if is_retry and now - session.rotated_at < REFRESH_RETRY_PERIOD:
        return
    session.previous_refresh_token_id = presented_token_id
    session.refresh_token_id = uuid4()
    session.rotated_at = now
    session.save()


def refresh_session(*, refresh: str) -> SessionTokens:
    """A token works until its successor is used, since the reply that carries that can be lost.

    Any older token shows that two devices hold the session, so it ends the session.
    """
    token = decode_refresh_token(refresh)
    token_id = UUID(token["jti"])
    with transaction.atomic():
        session = Session.objects.select_for_update().filter(id=token[SESSION_ID_CLAIM]).first()
        if session and token_id in (session.refresh_token_id, session.previous_refresh_token_id):
            rotate_refresh_token(session, presented_token_id=token_id)
            return issue_tokens(session)
    end_session(refresh=refresh)
    raise InvalidTokenError


def end_session(*, refresh: str) -> None:
    session = Session.objects.filter(id=decode_refresh_token(refresh)[SESSION_ID_CLAIM]).first()
    if session is not None:
        session.delete()
        reauthenticate_sockets(user_id=session.user_id)


def end_all_sessions(*, user: User, kept_session_id: UUID | None = None) -> None:
    user.sessions.exclude(id__in=[kept_session_id] if kept_session_id else []).delete()
    reauthenticate_sockets(user_id=user.id)


def delete_expired_sessions() -> None:
    Session.objects.filter(rotated_at__lt=timezone.now() - RefreshToken.lifetime).delete()
