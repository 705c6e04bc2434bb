from unittest.mock import Mock

import kombu.exceptions
import pytest
import redis.exceptions

from mithaq.core.redis_calls import RETRY_DELAY_SECONDS, CircuitBreaker


@pytest.mark.parametrize(
    "error", [redis.exceptions.TimeoutError, kombu.exceptions.OperationalError, TimeoutError]
)
def test_call_after_a_failure_is_skipped(error):
    breaker, next_call = CircuitBreaker(), Mock()
    breaker.run_call(Mock(side_effect=error))

    breaker.run_call(next_call)

    next_call.assert_not_called()


def test_calls_resume_after_the_retry_delay():
    breaker, next_call = CircuitBreaker(), Mock()
    breaker.run_call(Mock(side_effect=redis.exceptions.ConnectionError))
    breaker.retry_time -= RETRY_DELAY_SECONDS

    breaker.run_call(next_call)

    next_call.assert_called_once()
