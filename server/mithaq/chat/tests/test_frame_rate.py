from unittest.mock import patch
from uuid import uuid4

import pytest

from mithaq.chat.frame_rate import reserve_frame_slot


@pytest.fixture(autouse=True)
def clock(settings):
    settings.SOCKET_FRAMES_PER_SECOND = 2
    settings.SOCKET_FRAME_BURST = 3
    with patch("mithaq.chat.frame_rate.time") as clock:
        clock.monotonic.return_value = 0
        yield clock


def reserve_slots(user_id, frame_count):
    return [reserve_frame_slot(user_id) for _ in range(frame_count)]


def test_frames_beyond_the_burst_are_spaced_at_the_rate():
    assert reserve_slots(uuid4(), 5) == [0, 0, 0, 0.5, 1]


def test_idle_time_restores_at_most_one_burst(clock):
    user_id = uuid4()
    reserve_slots(user_id, 5)

    clock.monotonic.return_value = 60

    assert reserve_slots(user_id, 4) == [0, 0, 0, 0.5]


def test_excess_frames_do_not_delay_another_user():
    reserve_slots(uuid4(), 5)

    assert reserve_frame_slot(uuid4()) == 0
