from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Barrier, BrokenBarrierError
from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext

from mithaq.core.idempotency import IdempotencyKey

STATEMENT_BARRIER_TIMEOUT_SECONDS = 0.15


def get_error(response):
    return response.json()["errors"][0]


def create_idempotency_header():
    return {"Idempotency-Key": str(uuid4())}


def create_idempotency_key(user):
    return IdempotencyKey(user_id=user.id, value=str(uuid4()))


def count_queries(operation):
    with CaptureQueriesContext(connection) as queries:
        operation()
    return len(queries)


def run_concurrently(*operations):
    """Start each operation on its own connection; return each result or exception, in order.

    The connections advance one statement at a time until one blocks on a lock or finishes, so
    every check runs before any commit unless a lock prevents it.
    The test needs `pytest.mark.django_db(transaction=True)`.
    """
    start_barrier = Barrier(len(operations))
    statement_barrier = Barrier(len(operations), timeout=STATEMENT_BARRIER_TIMEOUT_SECONDS)

    def synchronize_statement(execute, *arguments):
        with suppress(BrokenBarrierError):
            statement_barrier.wait()
        return execute(*arguments)

    def run_operation(operation):
        try:
            connection.ensure_connection()
            start_barrier.wait()
            with connection.execute_wrapper(synchronize_statement):
                return operation()
        finally:
            statement_barrier.abort()
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        futures = [executor.submit(run_operation, operation) for operation in operations]
    return [future.exception() or future.result() for future in futures]


def get_generic_plan_counts():
    """Return the number of runs on a reused plan, for each prepared statement."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT generic_plans FROM pg_prepared_statements")
        return [row[0] for row in cursor.fetchall()]
