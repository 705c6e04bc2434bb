from datetime import timedelta

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.utils import timezone

from mithaq.accounts.authentication import authenticate_access_token
from mithaq.accounts.services.sessions import end_all_sessions, start_session
from mithaq.accounts.tasks import delete_expired_records
from mithaq.accounts.tests.support import create_session_client, create_token_client
from mithaq.core.sockets import get_user_group


@pytest.fixture
def tokens(user):
    return start_session(user=user)


def refresh_tokens(client, refresh):
    return client.post("/auth/refresh", {"refresh": refresh})


def get_me_status(access):
    return create_token_client(access).get("/me").status_code


def test_refresh_returns_a_new_working_pair(guest_client, tokens):
    pair = refresh_tokens(guest_client, tokens.refresh).json()

    assert pair["refresh"] != tokens.refresh
    assert get_me_status(pair["access"]) == 200


def test_refresh_survives_a_lost_reply(guest_client, tokens, time_machine):
    refresh_tokens(guest_client, tokens.refresh)
    time_machine.move_to(timezone.now() + timedelta(days=3))

    pair = refresh_tokens(guest_client, tokens.refresh).json()

    assert refresh_tokens(guest_client, pair["refresh"]).status_code == 200


def test_delayed_duplicate_request_does_not_invalidate_the_received_pair(guest_client, tokens):
    received_pair = refresh_tokens(guest_client, tokens.refresh).json()

    refresh_tokens(guest_client, tokens.refresh)

    assert refresh_tokens(guest_client, received_pair["refresh"]).status_code == 200


def test_reuse_after_the_successor_was_used_ends_the_session(guest_client, tokens):
    second_pair = refresh_tokens(guest_client, tokens.refresh).json()
    third_pair = refresh_tokens(guest_client, second_pair["refresh"]).json()

    response = refresh_tokens(guest_client, tokens.refresh)

    assert (response.status_code, get_me_status(third_pair["access"])) == (401, 401)


def test_access_token_cannot_refresh(guest_client, tokens):
    assert refresh_tokens(guest_client, tokens.access).status_code == 401


def test_refresh_token_cannot_authenticate(tokens):
    assert get_me_status(tokens.refresh) == 401


def test_access_token_expires(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_me_status(tokens.access) == 401


def test_sign_out_ends_only_that_session(guest_client, user, tokens):
    other_tokens = start_session(user=user)

    guest_client.post("/auth/logout", {"refresh": tokens.refresh})

    assert (get_me_status(tokens.access), get_me_status(other_tokens.access)) == (401, 200)


def test_sign_out_everywhere_stops_both_tokens_at_once(guest_client, user, tokens):
    create_session_client(user).post("/auth/logout-all")

    assert get_me_status(tokens.access) == 401
    assert refresh_tokens(guest_client, tokens.refresh).status_code == 401


def test_sign_out_everywhere_leaves_other_users_signed_in(stranger, tokens):
    create_session_client(stranger).post("/auth/logout-all")

    assert get_me_status(tokens.access) == 200


def test_sign_out_everywhere_reaches_open_sockets(user, immediate_delivery):
    channel_layer = get_channel_layer()
    async_to_sync(channel_layer.group_add)(get_user_group(user.id), "socket")

    end_all_sessions(user=user)

    assert async_to_sync(channel_layer.receive)("socket") == {"type": "verify.session"}


def test_grant_holds_the_user_and_the_expiry(user, time_machine):
    now = timezone.now().replace(microsecond=0)
    time_machine.move_to(now, tick=False)

    grant = authenticate_access_token(start_session(user=user).access)

    assert (grant.user, grant.expires_at) == (user, now + timedelta(minutes=15))


@pytest.mark.parametrize(("idle_days", "expected_count"), [(59, 1), (61, 0)])
def test_periodic_task_deletes_idle_sessions(user, tokens, time_machine, idle_days, expected_count):
    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    delete_expired_records()

    assert user.sessions.count() == expected_count
