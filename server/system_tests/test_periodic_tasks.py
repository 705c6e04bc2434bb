from collections import Counter
from datetime import timedelta

import pytest
from django.apps import apps
from django.db import connection, models, transaction
from django.test import TestCase

from dev.backends.gateway import use_transactional_gateway
from mithaq.core.tests.support import run_concurrently
from mithaq.escrow.reconciliation import find_discrepancies
from system_tests.marketplace import END_TIME, START_TIME, populate_marketplace
from system_tests.periodic_tasks import assert_no_logged_error, list_periodic_tasks

READ_ONLY_TASK_NAMES = {"mithaq.escrow.tasks.payments.reconcile_ledger"}
# One task's result can be another's work: a late payment, then its refund, then its receipt.
FINAL_ROUNDS = [END_TIME] * 2
DAILY_ROUNDS = [START_TIME + timedelta(days=days, minutes=1) for days in range(3)]
# These depend on the order in which independent rows are processed.
ORDER_DEPENDENT_FIELDS = {"seq", "sequence", "balance_after"}
LABEL_FIELDS = {"type", "channel", "recipient"}


def get_stable_value(row, field):
    """Return a value that depends neither on when a task ran nor on a generated id."""
    value = getattr(row, field.attname)
    is_scalar = isinstance(field, models.BooleanField | models.DecimalField | models.IntegerField)
    is_stable = is_scalar or field.choices or field.name in LABEL_FIELDS
    return value if is_stable else value is not None


def describe_row(row):
    fields = [
        field
        for field in row._meta.concrete_fields
        if not field.primary_key and field.name not in ORDER_DEPENDENT_FIELDS
    ]
    values = (f"{field.name}={get_stable_value(row, field)}" for field in fields)
    return " ".join([row._meta.label, *values])


def capture_database():
    return Counter(describe_row(row) for model in apps.get_models() for row in model.objects.all())


def run_task_once(task):
    """Return whether the task wrote a row. Its on-commit callbacks run as after a commit."""
    written_row_counts = []

    def count_written_rows(execute, sql, parameters, many, context):
        result = execute(sql, parameters, many, context)
        if sql.startswith(("INSERT", "UPDATE", "DELETE")):
            written_row_counts.append(context["cursor"].rowcount)
        return result

    with (
        TestCase.captureOnCommitCallbacks(execute=True),
        connection.execute_wrapper(count_written_rows),
    ):
        task()
    return any(written_row_counts)


def run_task_twice(task):
    run_task_once(task)
    run_task_once(task)


def run_task_concurrently(task):
    assert run_concurrently(task, task) == [None, None]


def run_rounds(clock, round_times, run_task):
    """Return the names of the tasks for which `run_task` returned True."""
    task_names = set()
    for round_time in round_times:
        clock.move_to(round_time.timestamp(), tick=False)
        task_names |= {task.name for task in list_periodic_tasks() if run_task(task)}
    return task_names


@use_transactional_gateway
@transaction.atomic
def simulate_rounds(clock, round_times, run_task):
    """Return the rows that the rounds produce, and roll them back."""
    run_rounds(clock, round_times, run_task)
    rows = capture_database()
    transaction.set_rollback(True)
    return rows


@pytest.fixture(autouse=True)
def marketplace(transactional_db, caplog):
    populate_marketplace()
    assert_no_logged_error(caplog)


def test_marketplace_gives_every_writing_task_work(time_machine):
    writing_task_names = run_rounds(time_machine, FINAL_ROUNDS, run_task_once)

    idle_task_names = {task.name for task in list_periodic_tasks()} - writing_task_names
    assert idle_task_names == READ_ONLY_TASK_NAMES, "Give the task work in marketplace.py."


def test_late_runs_give_the_same_rows_as_daily_runs(time_machine, caplog):
    expected_rows = simulate_rounds(time_machine, [*DAILY_ROUNDS, *FINAL_ROUNDS], run_task_once)

    rows = simulate_rounds(time_machine, FINAL_ROUNDS, run_task_once)

    assert_no_logged_error(caplog)
    assert rows == expected_rows


def test_repeated_runs_give_the_same_rows_as_single_runs(time_machine, caplog):
    expected_rows = simulate_rounds(time_machine, FINAL_ROUNDS, run_task_once)

    rows = simulate_rounds(time_machine, FINAL_ROUNDS, run_task_twice)

    assert_no_logged_error(caplog)
    assert rows == expected_rows


def test_concurrent_runs_give_the_same_rows_as_single_runs(time_machine, caplog):
    expected_rows = simulate_rounds(time_machine, FINAL_ROUNDS, run_task_once)

    run_rounds(time_machine, FINAL_ROUNDS, run_task_concurrently)

    assert_no_logged_error(caplog)
    assert capture_database() == expected_rows
    assert find_discrepancies() == []
