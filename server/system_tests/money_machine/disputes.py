from hypothesis import strategies as st

from mithaq.accounts.tests.factories import UserFactory
from mithaq.disputes.models import Dispute
from mithaq.disputes.services import open_milestone_dispute, open_week_dispute, resolve_dispute
from mithaq.disputes.tests.builders import OPENING, RULING, create_decidable_case
from system_tests.money_machine.base import BaseMoneyMachine, register_step


class DisputeSteps(BaseMoneyMachine):
    def __init__(self, **arguments):
        super().__init__(**arguments)
        self.agent = UserFactory(is_agent=True)

    def load_offers(self):
        super().load_offers()
        disputes = Dispute.objects.filter(resolved_at=None)
        for dispute in disputes.order_by("created_at", "contract__created_at", "week__start_date"):
            self.add_offer("dispute.rule", self.agent, dispute)

    @register_step("milestone.dispute")
    def dispute_milestone(self, user, milestone):
        open_milestone_dispute(user=user, milestone_id=milestone.id, **OPENING)

    @register_step("week.dispute")
    def dispute_week(self, user, week):
        open_week_dispute(user=user, week_id=week.id, **OPENING)

    @register_step("dispute.rule", weight=3, percent=st.sampled_from([50, 0, 100, 33, 1, 99]))
    def resolve_dispute(self, agent, dispute, percent):
        case = create_decidable_case(agent, dispute)
        resolve_dispute(agent=agent, case_id=case.id, percent_to_freelancer=percent, ruling=RULING)
        return "week ruling" if dispute.week_id else "milestone ruling"
