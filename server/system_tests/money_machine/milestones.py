from mithaq.contracts.services.delivery import request_changes, submit_work
from mithaq.contracts.services.settlement import drop_milestone, end_contract
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.release import approve_milestone
from system_tests.money_machine.base import BaseMoneyMachine, register_step


class MilestoneSteps(BaseMoneyMachine):
    @register_step("milestone.submit", weight=6)
    def submit_work(self, user, milestone):
        submit_work(user=user, milestone_id=milestone.id, note="Logo")

    @register_step("milestone.request_changes", weight=2)
    def request_changes(self, user, milestone):
        request_changes(user=user, milestone_id=milestone.id, reason="Larger")

    @register_step("milestone.approve", weight=2)
    def approve_milestone(self, user, milestone):
        approve_milestone(user=user, milestone_id=milestone.id)

    @register_step("milestone.refund")
    def cancel_milestone(self, user, milestone):
        refund_milestone(user=user, milestone_id=milestone.id)

    @register_step("milestone.drop")
    def drop_milestone(self, user, milestone):
        drop_milestone(user=user, milestone_id=milestone.id)

    @register_step("contract.end", weight=2)
    def end_fixed_contract(self, user, contract):
        end_contract(user=user, contract_id=contract.id)
