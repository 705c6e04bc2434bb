import pytest

from mithaq.accounts.errors import SelfBlockError, UserBlockedError
from mithaq.accounts.selectors import is_blocked_between, list_blocks, select_blocked_user_ids
from mithaq.accounts.services.blocks import block_user, require_no_block, unblock_user


def test_block_also_stops_the_blocked_user(user, stranger):
    block_user(blocker=user, blocked=stranger)

    with pytest.raises(UserBlockedError):
        require_no_block(stranger.id, user.id)


def test_block_does_not_affect_a_third_user(user, stranger, agent):
    block_user(blocker=user, blocked=stranger)

    assert not is_blocked_between(user.id, agent.id)


def test_repeated_block_is_stored_once(user, stranger):
    block_user(blocker=user, blocked=stranger)

    block_user(blocker=user, blocked=stranger)

    assert list_blocks(blocker=user).count() == 1


@pytest.mark.parametrize(("is_blocker", "expected"), [(True, False), (False, True)])
def test_only_the_blocker_removes_a_block(user, stranger, is_blocker, expected):
    block_user(blocker=user, blocked=stranger)
    actor, other = (user, stranger) if is_blocker else (stranger, user)

    unblock_user(blocker=actor, blocked=other)

    assert is_blocked_between(user.id, stranger.id) is expected


def test_blocked_ids_cover_both_directions(user, stranger, agent):
    block_user(blocker=user, blocked=stranger)
    block_user(blocker=agent, blocked=user)

    assert set(select_blocked_user_ids(user.id)) == {stranger.id, agent.id}


def test_user_cannot_block_themselves(user):
    with pytest.raises(SelfBlockError):
        block_user(blocker=user, blocked=user)
