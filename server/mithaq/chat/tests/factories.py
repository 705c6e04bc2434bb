from uuid import uuid4

from mithaq.chat.models import ContractEventKind
from mithaq.chat.services import get_or_create_chat, post_contract_event, send_message
from mithaq.proposals.tests.factories import ProposalFactory


def create_chat(**proposal_fields):
    return get_or_create_chat(proposal=ProposalFactory(**proposal_fields))


def create_message(chat, sender, text="السلام عليكم", *, client_id=None, file_id=None):
    return send_message(
        sender_id=sender.id,
        chat_id=chat.id,
        client_id=client_id or uuid4(),
        text=text,
        file_id=file_id,
    )


def create_contract_event(chat, kind=ContractEventKind.FUNDED, **fields):
    chat.refresh_from_db(fields=["contract_id"])
    contract_id = fields.pop("contract_id", chat.contract_id or uuid4())
    post_contract_event(proposal_id=chat.proposal_id, contract_id=contract_id, kind=kind, **fields)
