from datetime import timedelta

from hypothesis import strategies as st

from mithaq.contracts.models import Milestone
from mithaq.disputes.models import Dispute
from mithaq.escrow.models import Payment, Refund
from mithaq.timesheets.models import Week
from mithaq.wallet.models import Withdrawal
from system_tests.money_machine.base import BaseMoneyMachine, register_step
from system_tests.money_machine.invariants import assert_no_money_is_overdue
from system_tests.periodic_tasks import run_periodic_tasks

ROWS_BY_TASK_OUTCOME = {
    "milestone auto-released": Milestone.objects.filter(is_auto_released=True),
    "week paid": Week.objects.filter(released_amount__gt=0, dispute_id=None),
    "query escalated": Dispute.objects.filter(is_escalated=True),
    "late success refunded": Payment.objects.filter(failure_reason="no_longer_applicable"),
    "refund sent to card": Refund.objects.filter(status="sent_to_card"),
    "refund sent to wallet": Refund.objects.filter(status="sent_to_wallet"),
    "withdrawal paid": Withdrawal.objects.filter(status="paid"),
    "withdrawal failed": Withdrawal.objects.filter(status="failed"),
}


class PeriodicWorkSteps(BaseMoneyMachine):
    def load_offers(self):
        super().load_offers()
        self.add_offer("clock.advance", None, self.clock)

    @register_step("clock.advance", weight=4, hours=st.sampled_from([4 * 24, 8 * 24, 0.6]))
    def run_periodic_tasks(self, user, clock, hours):
        clock.shift(timedelta(hours=hours))
        run_periodic_tasks()
        self.load_contracts()
        assert_no_money_is_overdue(self.contracts)
        self.outcomes.update(name for name, rows in ROWS_BY_TASK_OUTCOME.items() if rows.exists())

    @register_step("milestone.approve", weight=2)
    def leave_submission_unreviewed(self, user, milestone):
        self.run_periodic_tasks(user, self.clock, hours=14 * 24)

    @register_step("week.reply", weight=2)
    def leave_query_unresolved(self, user, week):
        self.run_periodic_tasks(user, self.clock, hours=7 * 24)

    @register_step("clock.advance", hours=st.sampled_from([93, 15 * 24, 1]))
    def advance_clock_without_worker(self, user, clock, hours):
        clock.shift(timedelta(hours=hours))
