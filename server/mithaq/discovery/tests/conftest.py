import pytest


@pytest.fixture
def client(create_client, user):
    return create_client(user)
