"""One run: prepare the data, load the API under faults, wait for the worker, then verify."""

import asyncio
import logging
import time
from collections.abc import Iterator
from contextlib import suppress

from django.core.management import call_command
from django.db import OperationalError, connection

from benchmarks.report import print_table
from faults.journal import count_faults
from faults.outages import cause_outages, restart_stores
from faults.parties import MILESTONE_COUNT, Engagement, create_engagements
from faults.stack import START_TIMEOUT_SECONDS, Stack, run_services, wait_until
from faults.verification import count_late_successes, count_unsettled, count_violations
from faults.workload import ClientRecord, run_clients

CLIENT_COUNT = 32
# The kills continue, and each one postpones the remaining payouts by a minute.
SETTLEMENT_TIMEOUT_SECONDS = 1800


def is_database_ready() -> bool:
    connection.close()
    with suppress(OperationalError):
        connection.ensure_connection()
        return True
    return False


async def run_load(
    stack: Stack, engagements: Iterator[Engagement], operation_count: int, outage_interval: float
) -> ClientRecord:
    outages = asyncio.create_task(cause_outages(stack, outage_interval))
    try:
        record = await run_clients(
            api_url=stack.api_url,
            engagements=engagements,
            client_count=CLIENT_COUNT,
            operation_count=operation_count,
        )
    finally:
        outages.cancel()
        await asyncio.wait([outages])
    await restart_stores(stack)
    return record


def print_counts(title: str, counts: dict[str, int]) -> None:
    print_table(title, ["", "Count"], [[name, f"{count:,}"] for name, count in counts.items()])


def run_experiment(*, stack: Stack, operation_count: int, outage_interval: float) -> bool:
    """Return whether every check passed."""
    # This process's pool would log each attempt while it waits for PostgreSQL.
    logging.getLogger("psycopg.pool").setLevel(logging.ERROR)
    with run_services(stack.postgresql, stack.redis):
        wait_until(is_database_ready, "PostgreSQL", START_TIMEOUT_SECONDS)
        call_command("compile_translations")
        call_command("migrate", verbosity=0)
        # Each milestone takes at least two operations.
        engagements = create_engagements(operation_count // (2 * MILESTONE_COUNT) + CLIENT_COUNT)

        with run_services(*stack.web_servers, stack.worker, stack.beat):
            start_time = time.monotonic()
            record = asyncio.run(
                run_load(stack, iter(engagements), operation_count, outage_interval)
            )
            load_seconds = time.monotonic() - start_time
            print(f"The load took {load_seconds:.0f} s. Waiting for the worker...", flush=True)
            wait_until(is_database_ready, "PostgreSQL", START_TIMEOUT_SECONDS)
            wait_until(lambda: count_unsettled() == 0, "settlement", SETTLEMENT_TIMEOUT_SECONDS)
            print(f"All settled after {time.monotonic() - start_time - load_seconds:.0f} s more.")
            exited_count = sum(
                not service.is_running()
                for service in (*stack.web_servers, stack.worker, stack.beat)
            )

        violations = {**count_violations(record), "Services that exited": exited_count}
        print_counts(
            "Operations",
            {
                **record.operation_counts,
                "Total": record.operation_counts.total(),
                "Payments reported as failed": len(record.failed_payment_ids),
                "Of those, charged late": count_late_successes(record),
            },
        )
        print_counts("Faults", dict(sorted(count_faults().items())))
        print_counts("Violations", violations)
        call_command("reconcile_ledger")
        return not any(violations.values())
