from mithaq.contracts.models import Contract, ContractStatus, Milestone, MilestoneStatus

FUNDABLE_CONTRACT_STATUSES = (ContractStatus.AWAITING_PAYMENT, ContractStatus.ACTIVE)


def get_fundable_milestone(contract: Contract) -> Milestone | None:
    """Milestones are funded in `seq` order, whether or not earlier ones are released."""
    if contract.status not in FUNDABLE_CONTRACT_STATUSES:
        return None
    milestones = contract.milestones.all()
    return next((item for item in milestones if item.status == MilestoneStatus.PENDING), None)
