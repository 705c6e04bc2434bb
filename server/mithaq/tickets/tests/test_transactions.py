from unittest.mock import ANY

import pytest

from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.models import VerifyStatus
from mithaq.accounts.services.users import update_user
from mithaq.escrow.tests.builders import pay_hire
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.tickets.selectors import RECENT_TRANSACTION_COUNT
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    withdraw_amount,
)


@pytest.fixture
def case_path(case):
    return f"/agent/cases/{case.id}/ticket"


def create_withdrawal(user):
    update_user(user=user, verify_status=VerifyStatus.VERIFIED)
    add_available_earning(user)
    return withdraw_amount(PayoutMethodFactory(user=user))


def test_agent_sees_a_withdrawal_without_its_destination(agent_client, case_path, user):
    withdrawal = create_withdrawal(user)

    assert agent_client.get(case_path).json()["withdrawals"] == [
        {
            "id": str(withdrawal.id),
            "amount": "100.00",
            "currency": "SAR",
            "status": "requested",
            "failure_reason": None,
            "created_at": ANY,
        }
    ]


def test_agent_sees_a_failed_payment_without_its_card(agent_client, case_path, user):
    payment = pay_hire(ProposalFactory(job__employer=user), FakeCard.MADA_INSUFFICIENT_FUNDS)

    assert agent_client.get(case_path).json()["payments"] == [
        {
            "id": str(payment.id),
            "amount": "307.50",
            "currency": "SAR",
            "status": "failed",
            "failure_reason": "insufficient_funds",
            "created_at": ANY,
        }
    ]


def test_only_the_latest_payments_are_listed(agent_client, case_path, user):
    proposal = ProposalFactory(job__employer=user)
    payment_ids = [
        str(pay_hire(proposal, FakeCard.MADA_DECLINED).id)
        for _ in range(RECENT_TRANSACTION_COUNT + 1)
    ]

    payments = agent_client.get(case_path).json()["payments"]

    assert [payment["id"] for payment in payments] == payment_ids[:0:-1]


def test_other_users_transactions_are_omitted(agent_client, case_path, user):
    proposal = ProposalFactory(freelancer=user)
    pay_hire(proposal)
    create_withdrawal(proposal.job.employer)

    ticket = agent_client.get(case_path).json()

    assert (ticket["withdrawals"], ticket["payments"]) == ([], [])
