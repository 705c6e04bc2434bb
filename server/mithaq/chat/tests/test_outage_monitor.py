import asyncio

import pytest

from mithaq.chat.outage_monitor import wait_for_outage_and_recovery


@pytest.mark.parametrize("iteration_count", range(1, 30))
async def test_monitor_stops_when_cancelled_at_any_step(iteration_count):
    task = asyncio.create_task(wait_for_outage_and_recovery())
    for _ in range(iteration_count):
        await asyncio.sleep(0)

    task.cancel()

    await asyncio.wait([task], timeout=5)
    assert task.cancelled()
