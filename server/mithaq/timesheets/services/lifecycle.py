"""Either party pauses or ends an hourly contract."""

from uuid import UUID

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.chat.models import ContractEventKind
from mithaq.contracts.locks import LOCKED_CONTRACTS
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.contracts.rules import ContractAction, require_contract_action
from mithaq.contracts.services.events import notify_parties
from mithaq.contracts.services.hourly import mark_contract_ended, set_paused_by
from mithaq.notifications.registry import NotificationType
from mithaq.timesheets import notification_types
from mithaq.timesheets.services.events import post_chat_event
from mithaq.timesheets.services.payouts import complete_ended_contract, refund_unreserved_escrow
from mithaq.timesheets.services.timer import finish_timer
from mithaq.timesheets.services.weeks import update_contract_summary


@transaction.atomic
def pause_contract(*, user: User, contract_id: UUID) -> None:
    contract = LOCKED_CONTRACTS.get(id=contract_id)
    require_contract_action(contract, user.id, ContractAction.PAUSE)
    finish_timer(contract)
    set_paused_by(contract=contract, user_id=user.id)
    update_contract_summary(contract)
    _notify_other_party(contract, user, notification_types.CONTRACT_PAUSED)
    post_chat_event(contract, ContractEventKind.PAUSED)


@transaction.atomic
def resume_contract(*, user: User, contract_id: UUID) -> None:
    contract = LOCKED_CONTRACTS.get(id=contract_id)
    require_contract_action(contract, user.id, ContractAction.RESUME)
    set_paused_by(contract=contract, user_id=None)
    update_contract_summary(contract)
    _notify_other_party(contract, user, notification_types.CONTRACT_RESUMED)
    post_chat_event(contract, ContractEventKind.RESUMED)


@transaction.atomic
def end_hourly_contract(*, user: User, contract_id: UUID) -> Contract:
    """The contract stays ongoing, with `ended_at` set, until its last week is settled."""
    contract = LOCKED_CONTRACTS.get(id=contract_id)
    require_contract_action(contract, user.id, ContractAction.END_HOURLY)
    finish_timer(contract)
    mark_contract_ended(contract=contract)
    refund_unreserved_escrow(contract)
    update_contract_summary(contract)
    complete_ended_contract(contract)
    if contract.status in ONGOING_CONTRACT_STATUSES:
        _notify_other_party(contract, user, notification_types.CONTRACT_ENDING)
    return contract


def _notify_other_party(
    contract: Contract, user: User, notification_type: NotificationType
) -> None:
    other_party_id = contract.get_other_party_id(user.id)
    notify_parties(contract, notification_type, [other_party_id], person_name=user.name)
