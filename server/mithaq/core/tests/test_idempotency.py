from dataclasses import replace
from uuid import uuid4

import pytest

from mithaq.core.errors import IdempotencyKeyReusedError, InvalidAmountError
from mithaq.core.idempotency import run_once
from mithaq.core.tests.support import create_idempotency_key, run_concurrently


def raise_refusal():
    raise InvalidAmountError


def test_repeated_key_returns_first_result(user):
    key = create_idempotency_key(user)
    first_result = run_once(key, uuid4)

    assert run_once(key, uuid4) == first_result


def test_key_is_scoped_to_its_user(user, stranger):
    key = create_idempotency_key(user)
    first_result = run_once(key, uuid4)

    assert run_once(replace(key, user_id=stranger.id), uuid4) != first_result


def test_key_is_refused_for_a_different_request(user):
    key = create_idempotency_key(user)
    run_once(key, uuid4)

    with pytest.raises(IdempotencyKeyReusedError):
        run_once(replace(key, request_digest="other"), uuid4)


def test_refused_operation_leaves_key_unused(user):
    key = create_idempotency_key(user)
    expected_id = uuid4()
    with pytest.raises(InvalidAmountError):
        run_once(key, raise_refusal)

    assert run_once(key, lambda: expected_id) == expected_id


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicates_share_one_result(user):
    key = create_idempotency_key(user)

    first, second = run_concurrently(lambda: run_once(key, uuid4), lambda: run_once(key, uuid4))

    assert first == second
