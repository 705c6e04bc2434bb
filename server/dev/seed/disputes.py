"""The sample disputes of disputes.toml, each on the first milestone of a sample contract."""

from collections.abc import Iterator
from functools import partial
from typing import Any
from uuid import UUID

from dev.seed.cases import claim_subject_case
from dev.seed.contracts import SeedStep, create_blank_pdf, get_contract
from dev.seed.payments import send_refunds
from dev.seed.people import get_person
from dev.seed.samples import load_samples
from mithaq.accounts.models import User
from mithaq.contracts.models import Contract
from mithaq.disputes import services
from mithaq.files.services import store_file

SAMPLE_DISPUTES = load_samples("disputes.toml")


def store_evidence(author: User, event: dict[str, Any]) -> list[UUID]:
    return [
        store_file(owner_id=author.id, name=name, source=create_blank_pdf()).id
        for name in event.get("files", [])
    ]


def apply_party_event(contract: Contract, event: dict[str, Any]) -> None:
    party = contract.employer if event["from"] == "employer" else contract.freelancer
    file_ids = store_evidence(party, event)
    if "reason" in event:
        services.open_milestone_dispute(
            user=party,
            milestone_id=contract.milestones.get(seq=1).id,
            reason=event["reason"],
            description=event["text"],
            file_ids=file_ids,
        )
    else:
        dispute_id = contract.disputes.get().id
        services.add_statement(
            user=party, dispute_id=dispute_id, text=event["text"], file_ids=file_ids
        )


def apply_agent_event(contract: Contract, event: dict[str, Any]) -> None:
    agent = get_person("agent")
    case_id = claim_subject_case(agent=agent, subject_id=contract.disputes.get().id)
    if "percent" in event:
        services.resolve_dispute(
            agent=agent,
            case_id=case_id,
            percent_to_freelancer=event["percent"],
            ruling=event["text"],
        )
        send_refunds()
    else:
        services.add_agent_message(agent=agent, case_id=case_id, text=event["text"])


def apply_event(key: str, event: dict[str, Any]) -> None:
    apply = apply_agent_event if event["from"] == "agent" else apply_party_event
    apply(get_contract(key), event)


def list_dispute_steps() -> Iterator[SeedStep]:
    """Steps for `seed_contracts` to interleave with the contracts' own events."""
    for key, events in SAMPLE_DISPUTES.items():
        for event in events:
            yield SeedStep(event["age_days"], partial(apply_event, key, event))
