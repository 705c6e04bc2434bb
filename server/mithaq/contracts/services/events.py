from mithaq.contracts.models import Contract
from mithaq.notifications.events import publish_change


def publish_contract_change(contract: Contract) -> None:
    publish_change(
        user_ids=[contract.employer_id, contract.freelancer_id],
        resources=["contracts", "dashboard", "wallet"],
    )
