import pytest

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.models import AuditRecord
from mithaq.core.errors import ActionNotAllowedError
from mithaq.wallet.errors import TransferRecordingForbiddenError
from mithaq.wallet.history import list_balances
from mithaq.wallet.manual_provider import (
    ManualPayoutProvider,
    record_bank_transfer,
    record_transfer_failure,
)
from mithaq.wallet.models import PayoutFailureReason
from mithaq.wallet.tests.provider_contract import PayoutProviderContract


class TestManualPayoutProvider(PayoutProviderContract):
    @pytest.fixture
    def provider(self):
        return ManualPayoutProvider()

    @pytest.fixture
    def staff_member(self, db):
        return UserFactory(is_staff=True)

    @pytest.fixture
    def complete_payout(self, staff_member):
        return lambda order, recorder=staff_member: record_bank_transfer(
            staff_member=recorder, withdrawal_id=order.withdrawal_id, reference="FT27010"
        )

    @pytest.fixture
    def fail_payout(self, staff_member):
        return lambda order: record_transfer_failure(
            staff_member=staff_member,
            withdrawal_id=order.withdrawal_id,
            reason=PayoutFailureReason.NAME_MISMATCH,
        )

    @pytest.fixture
    def sent_order(self, provider, order):
        provider.send_payout(order)
        return order

    def test_recorded_failure_returns_money(self, user, sent_order, fail_payout):
        fail_payout(sent_order)

        assert list_balances(user)[0].available == 270

    def test_recording_is_audited(self, staff_member, sent_order, complete_payout):
        complete_payout(sent_order)

        assert AuditRecord.objects.get(actor=staff_member).details == {"outcome": "paid"}

    def test_outcome_is_recorded_once(self, sent_order, complete_payout, fail_payout):
        complete_payout(sent_order)

        with pytest.raises(ActionNotAllowedError):
            fail_payout(sent_order)

    def test_recording_requires_staff(self, sent_order, complete_payout, stranger):
        with pytest.raises(TransferRecordingForbiddenError):
            complete_payout(sent_order, stranger)

    def test_staff_member_cannot_record_own_withdrawal(self, user, sent_order, complete_payout):
        user.is_staff = True

        with pytest.raises(TransferRecordingForbiddenError):
            complete_payout(sent_order, user)
