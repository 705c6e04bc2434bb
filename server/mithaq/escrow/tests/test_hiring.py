from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.models import Block
from mithaq.chat.models import Message
from mithaq.contracts.models import Contract
from mithaq.core.tests.support import create_idempotency_header, get_error
from mithaq.escrow.models import Payment
from mithaq.escrow.tests.builders import pay_hire
from mithaq.escrow.tests.payment_support import (
    count_gateway_charges,
    post_hire,
    reload_row,
    update_row,
)
from mithaq.ledger.models import LedgerEntry
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.notifications.tests.support import list_notification_types
from mithaq.proposals.tests.factories import HourlyProposalFactory, ProposalFactory

pytestmark = pytest.mark.django_db


def get_checkout(client, proposal):
    return client.get(f"/proposals/{proposal.id}/checkout", {"proposal_version": proposal.version})


def test_checkout_adds_gateway_fee_to_first_milestone(employer_client, proposal):
    checkout = get_checkout(employer_client, proposal).json()

    assert (checkout["amount"], checkout["gateway_fee"]) == ("300.00", "7.50")
    assert checkout["total"] == "307.50"


def test_checkout_states_the_review_period(employer_client, proposal):
    checkout = get_checkout(employer_client, proposal).json()

    assert checkout["auto_release_days"] == 14


@pytest.mark.parametrize(
    ("currency", "expected_methods"),
    [("SAR", ["mada", "applepay", "card"]), ("EGP", ["applepay", "card"])],
)
def test_checkout_offers_mada_for_sar_only(employer_client, proposal, currency, expected_methods):
    update_row(proposal.job, currency=currency)

    assert get_checkout(employer_client, proposal).json()["methods"] == expected_methods


def test_checkout_returns_payment_in_flight(employer_client, proposal):
    payment = pay_hire(proposal, FakeCard.REQUIRES_3D_SECURE)

    checkout = get_checkout(employer_client, proposal).json()

    assert checkout["payment_in_flight"]["id"] == str(payment.id)


def test_approved_payment_activates_contract_and_funds_first_milestone(employer_client, proposal):
    response = post_hire(employer_client, proposal)

    contract = Contract.objects.get()
    assert (response.status_code, response.json()["status"]) == (201, "succeeded")
    assert contract.status == "active"
    assert [item.status for item in contract.milestones.all()] == ["funded", "pending"]
    assert get_escrow_balance(contract.id) == Decimal("300.00")


def test_approved_payment_hires_one_proposal_and_declines_the_other(proposal):
    other_proposal = ProposalFactory(job=proposal.job)

    pay_hire(proposal)

    assert reload_row(proposal).status == "hired"
    assert reload_row(other_proposal).status == "declined"


def test_approved_payment_fills_job(proposal):
    pay_hire(proposal)

    assert reload_row(proposal.job).status == "filled"


def test_approved_payment_notifies_both_parties(proposal):
    pay_hire(proposal)

    assert list_notification_types(proposal.freelancer) == ["contract_started"]
    assert list_notification_types(proposal.job.employer) == ["payment_succeeded"]


def test_approved_payment_posts_a_chat_event(proposal):
    pay_hire(proposal)

    assert Message.objects.get().event["kind"] == "funded"


def test_hire_discards_unpaid_contract_of_other_proposal(proposal):
    failed_payment = pay_hire(ProposalFactory(job=proposal.job), FakeCard.MADA_DECLINED)

    pay_hire(proposal)

    assert reload_row(failed_payment.contract).status == "cancelled"


def test_hourly_hire_prefunds_weekly_limit_times_rate():
    payment = pay_hire(HourlyProposalFactory())

    assert payment.total == Decimal("1025.00")
    assert get_escrow_balance(payment.contract_id) == Decimal("1000.00")


@pytest.mark.parametrize(
    ("number", "expected_reason"),
    [
        (FakeCard.MADA_DECLINED, "declined"),
        (FakeCard.MADA_INSUFFICIENT_FUNDS, "insufficient_funds"),
    ],
)
def test_decline_records_failed_payment(employer_client, proposal, number, expected_reason):
    reply = post_hire(employer_client, proposal, number).json()

    assert (reply["status"], reply["failure_reason"]) == ("failed", expected_reason)
    assert Payment.objects.get().status == "failed"


def test_decline_leaves_job_open_and_milestone_pending(proposal):
    payment = reload_row(pay_hire(proposal, FakeCard.MADA_DECLINED))

    assert (payment.job.status, payment.contract.status) == ("open", "awaiting_payment")
    assert payment.milestone.status == "pending"
    assert not LedgerEntry.objects.exists()


def test_retry_after_decline_reuses_contract(proposal):
    failed_payment = pay_hire(proposal, FakeCard.MADA_DECLINED)

    payment = pay_hire(proposal)

    assert (payment.status, payment.contract_id) == ("succeeded", failed_payment.contract_id)


def test_repeated_idempotency_key_charges_once(employer_client, proposal):
    headers = create_idempotency_header()
    first_reply = post_hire(employer_client, proposal, headers=headers).json()

    second_reply = post_hire(employer_client, proposal, headers=headers).json()

    assert second_reply == first_reply
    assert count_gateway_charges() == 1


def test_idempotency_key_reused_with_other_card_is_refused(employer_client, proposal):
    headers = create_idempotency_header()
    post_hire(employer_client, proposal, FakeCard.MADA_DECLINED, headers)

    response = post_hire(employer_client, proposal, FakeCard.MADA_APPROVED, headers)

    assert get_error(response)["code"] == "idempotency_key_reused"


def test_missing_idempotency_key_is_refused(employer_client, proposal):
    response = post_hire(employer_client, proposal, headers={"Idempotency-Key": ""})

    assert get_error(response)["code"] == "idempotency_key_required"


def test_payment_in_flight_blocks_hire_of_other_proposal(employer_client, proposal):
    pay_hire(proposal, FakeCard.TIMEOUT_THEN_SUCCESS)

    response = post_hire(employer_client, ProposalFactory(job=proposal.job))

    assert (response.status_code, get_error(response)["code"]) == (409, "payment_in_flight")


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        (lambda item: update_row(item, version=2), "proposal_changed"),
        (lambda item: update_row(item, status="withdrawn"), "proposal_not_hireable"),
        (lambda item: update_row(item, freelancer=item.job.employer), "self_hire"),
        (lambda item: update_row(item.job, status="closed"), "job_not_hiring"),
        (lambda item: update_row(item.job, currency="EGP"), "payment_method_unavailable"),
        (lambda item: item.milestones.update(amount=400), "checkout_total_changed"),
        (
            lambda item: update_row(item.job.employer, suspended_at=timezone.now()),
            "account_suspended",
        ),
        (
            lambda item: update_row(item.job.employer, deletion_requested_at=timezone.now()),
            "deletion_requested",
        ),
        (
            lambda item: update_row(item.freelancer, deletion_requested_at=timezone.now()),
            "freelancer_not_hireable",
        ),
        (
            lambda item: Block.objects.create(blocker=item.freelancer, blocked=item.job.employer),
            "user_blocked",
        ),
    ],
)
def test_refused_hire_records_nothing(employer_client, proposal, change, expected_code):
    change(proposal)

    response = post_hire(employer_client, proposal)

    assert get_error(response)["code"] == expected_code
    assert not Contract.objects.exists()
    assert count_gateway_charges() == 0


@pytest.mark.parametrize("send_request", [get_checkout, post_hire])
def test_only_employer_finds_hire_endpoints(create_client, proposal, stranger, send_request):
    responses = [
        send_request(create_client(user), proposal) for user in (stranger, proposal.freelancer)
    ]

    assert [response.status_code for response in responses] == [404, 404]
