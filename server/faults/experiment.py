"""One run: prepare the data, load the API under faults, wait for the worker, then verify."""

import asyncio
import logging
import time
from contextlib import suppress

from django.core.management import call_command
from django.db import OperationalError, connection

from benchmarks.report import print_table
from faults.clock import WeeklyClock
from faults.journal import count_faults
from faults.outages import cause_outages, restart_stores
from faults.record import ClientRecord
from faults.stack import START_TIMEOUT_SECONDS, Stack, run_services, wait_until
from faults.verification import count_unsettled, count_violations, list_late_successes
from faults.workload import ClientGroup, create_client_groups, run_clients

SETTLEMENT_TIMEOUT_SECONDS = 900


def is_database_ready() -> bool:
    connection.close()
    with suppress(OperationalError):
        connection.ensure_connection()
        return True
    return False


async def run_load(
    *,
    stack: Stack,
    groups: list[ClientGroup],
    clock: WeeklyClock,
    operation_count: int,
    outage_interval: float,
) -> ClientRecord:
    background_tasks = [
        asyncio.create_task(cause_outages(stack, outage_interval)),
        asyncio.create_task(clock.run()),
    ]
    try:
        record = await run_clients(
            api_url=stack.api_url, groups=groups, clock=clock, operation_count=operation_count
        )
    finally:
        for task in background_tasks:
            task.cancel()
        await asyncio.wait(background_tasks)
    await restart_stores(stack)
    return record


def wait_for_settlement(clock: WeeklyClock) -> None:
    def is_settled() -> bool:
        # The last weeks and the retries fall due only as the clock advances.
        clock.advance_if_due()
        return count_unsettled() == 0

    wait_until(is_database_ready, "PostgreSQL", START_TIMEOUT_SECONDS)
    wait_until(is_settled, "settlement", SETTLEMENT_TIMEOUT_SECONDS)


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
        groups = create_client_groups(operation_count)

        with run_services(*stack.web_servers, stack.worker, stack.beat):
            wait_until(stack.is_api_ready, "the web servers", START_TIMEOUT_SECONDS)
            clock = WeeklyClock()
            start_time = time.monotonic()
            record = asyncio.run(
                run_load(
                    stack=stack,
                    groups=groups,
                    clock=clock,
                    operation_count=operation_count,
                    outage_interval=outage_interval,
                )
            )
            load_seconds = time.monotonic() - start_time
            print(f"The load took {load_seconds:.0f} s. Waiting for the worker...", flush=True)
            wait_for_settlement(clock)
            print(f"All settled after {time.monotonic() - start_time - load_seconds:.0f} s more.")
            exited_count = sum(
                not service.is_running()
                for service in (*stack.web_servers, stack.worker, stack.beat)
            )

        violations = {**count_violations(record), "Services that exited": exited_count}
        print_counts(
            "Operations",
            {
                **dict(sorted(record.operation_counts.items())),
                "Total": record.operation_counts.total(),
                "Payments reported as failed": sum(
                    not payment.has_succeeded for payment in record.payments.values()
                ),
                "Of those, charged late": len(list_late_successes(record)),
                "Weeks that the clock advanced": clock.week_count,
            },
        )
        print_counts("Faults", dict(sorted(count_faults().items())))
        print_counts("Violations", violations)
        call_command("reconcile_ledger")
        return not any(violations.values())
