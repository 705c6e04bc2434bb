from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext

from mithaq.core.idempotency import IdempotencyKey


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

    The test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(operations))

    def run_operation(operation):
        try:
            connection.ensure_connection()
            barrier.wait()
            return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        futures = [executor.submit(run_operation, operation) for operation in operations]
    return [future.exception() or future.result() for future in futures]
