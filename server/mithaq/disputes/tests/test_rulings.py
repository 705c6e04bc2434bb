from datetime import timedelta
from decimal import Decimal

import pytest

from mithaq.audit.models import Case
from mithaq.contracts.tests.builders import get_notified_users
from mithaq.core.tests.support import create_idempotency_header, get_error
from mithaq.disputes.models import DisputeMessage
from mithaq.disputes.notification_types import DISPUTE_RESOLVED
from mithaq.disputes.tests.builders import RULING, get_totals, reply_to_dispute
from mithaq.ledger.models import Account
from mithaq.ledger.selectors import get_account_totals


def post_ruling(client, case_path, percent=50, headers=None, **fields):
    body = {
        "percent_to_freelancer": percent,
        "ruling": RULING,
        "expected_message_count": DisputeMessage.objects.count(),
        **fields,
    }
    return client.post(case_path, body, headers=headers or create_idempotency_header())


@pytest.fixture
def answered_dispute(dispute):
    reply_to_dispute(dispute)
    return dispute


def test_even_split_releases_half_and_refunds_half(answered_dispute, case_path, agent_client):
    post_ruling(agent_client, case_path, 50)

    assert {account: total for account, total in get_account_totals("SAR").items() if total} == {
        Account.CHARGES: Decimal("-307.50"),
        Account.GATEWAY_FEES: Decimal("7.50"),
        Account.WALLET: 135,
        Account.COMMISSION: 15,
        Account.CARD_REFUNDS: 150,
    }


@pytest.mark.parametrize(
    ("percent", "expected_outcome"), [(0, "refund"), (33, "split"), (100, "release")]
)
def test_preview_ruling_and_ledger_agree(
    answered_dispute, case_path, agent_client, employer_client, percent, expected_outcome
):
    preview = agent_client.get(case_path).json()["previews"][percent]

    post_ruling(agent_client, case_path, percent)

    settlement = employer_client.get(f"/disputes/{answered_dispute.id}").json()["settlement"]
    amounts = [Decimal(preview[name]) for name in ("net_amount", "commission", "refunded_amount")]
    assert (settlement, settlement["outcome"]) == (preview, expected_outcome)
    assert get_totals() == (0, *amounts)


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(-60, 409), (0, 200)])
def test_unanswered_dispute_is_decided_only_from_the_deadline(
    dispute, case_path, agent_client, time_machine, delay_seconds, expected_status
):
    time_machine.move_to(dispute.reply_due_at + timedelta(seconds=delay_seconds))

    assert post_ruling(agent_client, case_path).status_code == expected_status


def test_retry_with_the_same_key_pays_once(answered_dispute, case_path, agent_client):
    headers = create_idempotency_header()

    responses = [post_ruling(agent_client, case_path, headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert get_totals() == (0, 135, 15, 150)


def test_ruling_that_ignores_an_unread_statement_is_refused(
    answered_dispute, case_path, agent_client
):
    message_count = len(agent_client.get(case_path).json()["messages"])
    reply_to_dispute(answered_dispute)

    response = post_ruling(agent_client, case_path, expected_message_count=message_count)

    assert get_error(response)["code"] == "dispute_changed"


def test_second_ruling_is_refused(answered_dispute, case_path, agent_client):
    post_ruling(agent_client, case_path)

    assert get_error(post_ruling(agent_client, case_path, 100))["code"] == "case_closed"


@pytest.mark.parametrize(
    "fields", [{"percent_to_freelancer": 101}, {"percent_to_freelancer": -1}, {"ruling": " "}]
)
def test_invalid_ruling_names_its_field(answered_dispute, case_path, agent_client, fields):
    assert [get_error(post_ruling(agent_client, case_path, **fields))["attr"]] == list(fields)


@pytest.mark.parametrize("role", ["employer", "freelancer"])
def test_party_who_is_an_agent_cannot_claim_or_rule(answered_dispute, create_client, role):
    party = getattr(answered_dispute.contract, role)
    party.is_agent = True
    party.save()
    client, path = create_client(party), f"/agent/cases/{Case.objects.get().id}"

    responses = [client.post(f"{path}/claim"), post_ruling(client, f"{path}/dispute")]

    assert [response.status_code for response in responses] == [404, 404]


def test_ruling_is_audited(answered_dispute, agent, case, case_path, agent_client):
    post_ruling(agent_client, case_path)

    record = case.records.get(action="decided", actor=agent)
    assert record.details == {"outcome": "split", "percent_to_freelancer": "50"}


def test_ruling_notifies_both_parties(answered_dispute, case_path, agent_client):
    post_ruling(agent_client, case_path)

    notified_ids = {user.id for user in get_notified_users(DISPUTE_RESOLVED)}
    assert notified_ids == set(answered_dispute.contract.party_ids)


def test_contract_with_work_left_returns_to_active(answered_dispute, case_path, agent_client):
    post_ruling(agent_client, case_path)

    answered_dispute.contract.refresh_from_db()
    assert answered_dispute.contract.status == "active"


def test_statement_after_the_ruling_is_refused(
    answered_dispute, case_path, agent_client, employer_client
):
    post_ruling(agent_client, case_path)

    response = employer_client.post(f"/disputes/{answered_dispute.id}/messages", {"text": "أعترض"})

    assert get_error(response)["code"] == "dispute_resolved"
