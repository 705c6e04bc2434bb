"""Takes down one service after another while the clients run."""

import asyncio
import itertools
import signal
from functools import partial

from faults.journal import record_fault
from faults.stack import Service, Stack

OUTAGE_SECONDS = 3
FREEZE_SECONDS = 10


async def restart_service(service: Service) -> None:
    record_fault(f"Crash and restart of {service.name}")
    service.crash()
    try:
        await asyncio.sleep(OUTAGE_SECONDS)
    finally:
        service.start()


async def freeze_service(service: Service) -> None:
    """Like a network partition, this leaves connections open and unanswered."""
    record_fault(f"{service.name} frozen for {FREEZE_SECONDS} s")
    service.send_signal(signal.SIGSTOP)
    try:
        await asyncio.sleep(FREEZE_SECONDS)
    finally:
        service.send_signal(signal.SIGCONT)


async def cause_outages(stack: Stack, interval_seconds: float) -> None:
    """Run until cancelled. The web server and the worker are not restarted with the stores."""
    outages = [
        partial(restart_service, stack.redis),
        partial(restart_service, stack.postgresql),
        partial(freeze_service, stack.redis),
        partial(restart_service, stack.web_servers[0]),
        partial(restart_service, stack.worker),
    ]
    for cause_outage in itertools.cycle(outages):
        await asyncio.sleep(interval_seconds)
        await cause_outage()


async def restart_stores(stack: Stack) -> None:
    """Run last, so that the remaining work is done by processes that had to reconnect."""
    await restart_service(stack.redis)
    await restart_service(stack.postgresql)
