import pytest

from mithaq.wallet.provider import PayoutFailed, PayoutPaid, create_payout_order
from mithaq.wallet.tests.factories import IBAN, PayoutMethodFactory, withdraw_amount


class PayoutProviderContract:
    """What every PayoutProvider must do.

    A subclass supplies the fixtures `provider`, `complete_payout` and `fail_payout`. The last two
    are functions that bring a sent order to that outcome.
    """

    failing_number = IBAN

    @pytest.fixture
    def order(self, method):
        return create_payout_order(withdraw_amount(method))

    @pytest.fixture
    def failing_order(self, user, method):
        failing_method = PayoutMethodFactory(user=user, number=self.failing_number)
        return create_payout_order(withdraw_amount(failing_method))

    def test_outcome_is_unknown_until_transfer_ends(self, provider, order):
        assert [provider.send_payout(order), provider.send_payout(order)] == [None, None]

    def test_completed_payout_has_reference(self, provider, order, complete_payout):
        provider.send_payout(order)
        complete_payout(order)

        outcome = provider.send_payout(order)

        assert isinstance(outcome, PayoutPaid)
        assert outcome.reference

    def test_repeated_call_reports_same_transfer(self, provider, order, complete_payout):
        provider.send_payout(order)
        complete_payout(order)

        assert provider.send_payout(order) == provider.send_payout(order)

    def test_failure_is_final(self, provider, failing_order, fail_payout):
        provider.send_payout(failing_order)
        fail_payout(failing_order)

        outcomes = [provider.send_payout(failing_order) for _ in range(2)]

        assert [type(outcome) for outcome in outcomes] == [PayoutFailed, PayoutFailed]
