from unittest.mock import patch

import pytest
import schemathesis
from django.db import transaction

from dev.backends.gateway import FakePaymentGateway
from system_tests.access.marketplace import build_marketplace
from system_tests.access.matrix import OPENAPI


@pytest.fixture(scope="package")
def marketplace(django_db_setup, django_db_blocker):
    """Built once, in a transaction that spans this package's tests."""
    allow_open_transaction = patch.object(FakePaymentGateway, "is_durable", False)
    with django_db_blocker.unblock(), allow_open_transaction, transaction.atomic():
        yield build_marketplace()
        transaction.set_rollback(True)


@pytest.fixture(scope="package")
def schema():
    return schemathesis.openapi.from_dict(OPENAPI)
