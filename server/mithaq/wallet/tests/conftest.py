import pytest

from mithaq.accounts.models import VerifyStatus
from mithaq.accounts.tests.factories import UserFactory
from mithaq.wallet.tests.factories import PayoutMethodFactory, add_available_earning


@pytest.fixture
def user(db):
    return UserFactory(verify_status=VerifyStatus.VERIFIED)


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def method(user):
    """A verified bank account whose owner has 270 SAR available."""
    add_available_earning(user)
    return PayoutMethodFactory(user=user)
