import pytest

from dev.backends.payout import FAILING_SUFFIX, TRANSFER_DURATION, FakePayoutProvider
from mithaq.wallet.tests.provider_contract import PayoutProviderContract


class TestFakePayoutProvider(PayoutProviderContract):
    failing_number = f"+96650123{FAILING_SUFFIX}"

    @pytest.fixture
    def provider(self):
        return FakePayoutProvider()

    @pytest.fixture
    def complete_payout(self, time_machine):
        return lambda order: time_machine.move_to(order.requested_at + 2 * TRANSFER_DURATION)

    @pytest.fixture
    def fail_payout(self, complete_payout):
        return complete_payout
