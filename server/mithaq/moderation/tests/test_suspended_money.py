"""A suspended user can still be paid, be refunded and withdraw."""

from datetime import timedelta

import pytest
from django.utils import timezone

from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.models import VerifyStatus
from mithaq.accounts.services.users import update_user
from mithaq.contracts.tests.builders import create_funded_milestone, create_submitted_milestone
from mithaq.core.tests.support import create_idempotency_header
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.tasks.payments import check_due_payments, send_due_refunds
from mithaq.escrow.tasks.release import release_unreviewed_milestones
from mithaq.escrow.tests.builders import create_funded_contract, fund_milestone, pay_hire
from mithaq.escrow.tests.payment_support import post_funding
from mithaq.ledger.models import Account
from mithaq.ledger.selectors import get_account_totals, get_escrow_balance
from mithaq.moderation.tests.builders import create_sanction, suspend_account
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.wallet.history import list_balances
from mithaq.wallet.tasks import process_unsettled_withdrawals, send_withdrawal
from mithaq.wallet.tests.factories import PayoutMethodFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def post_action(create_client):
    def post_milestone_action(user, milestone, action, **body):
        path = f"/milestones/{milestone.id}/{action}"
        return create_client(user).post(path, body, headers=create_idempotency_header())

    return post_milestone_action


@pytest.fixture
def withdraw_balance(create_client, advance_clock):
    def post_withdrawal(user, amount):
        update_user(user=user, verify_status=VerifyStatus.VERIFIED)
        method = PayoutMethodFactory(user=user)
        body = {"payout_method_id": str(method.id), "amount": amount, "currency": "SAR"}
        client = create_client(user)
        reply = client.post("/withdrawals", body, headers=create_idempotency_header()).json()
        send_withdrawal(reply["id"])
        advance_clock(timedelta(days=1))
        process_unsettled_withdrawals()
        return client.get(f"/withdrawals/{reply['id']}").json()

    return post_withdrawal


@pytest.fixture
def advance_clock(time_machine):
    return lambda delay: time_machine.move_to(timezone.now() + delay)


def test_suspended_freelancer_finishes_is_paid_and_withdraws(
    post_action, withdraw_balance, advance_clock, settings
):
    milestone = create_funded_milestone()
    contract = milestone.contract
    suspend_account(contract.freelancer)

    post_action(contract.freelancer, milestone, "submit", note="أرفقت الشعار بصيغه الثلاث.")
    post_action(contract.employer, milestone, "approve")
    advance_clock(settings.HOLDING_PERIOD)
    withdrawal = withdraw_balance(contract.freelancer, "270")

    assert (withdrawal["status"], withdrawal["amount"]) == ("paid", "270.00")


def test_suspended_employer_approves(post_action):
    milestone = create_submitted_milestone()
    suspend_account(milestone.contract.employer)

    post_action(milestone.contract.employer, milestone, "approve")

    assert list_balances(milestone.contract.freelancer)[0].pending == 270


def test_suspended_employer_funds_next_milestone(create_client):
    contract = create_funded_contract()
    suspend_account(contract.employer)
    milestone_id = str(contract.milestones.get(seq=2).id)

    post_funding(create_client(contract.employer), contract, milestone_id=milestone_id)

    assert get_escrow_balance(contract.id) == 600


def test_suspended_employer_is_refunded_to_card(post_action):
    milestone = create_funded_milestone()
    suspend_account(milestone.contract.employer)

    post_action(milestone.contract.freelancer, milestone, "refund")
    send_due_refunds()

    assert get_account_totals("SAR")[Account.CARD_REFUNDS] == 300


def test_suspended_employer_withdraws_wallet_refund(post_action, withdraw_balance):
    contract = create_funded_contract(card=FakeCard.REFUND_REFUSED)
    suspend_account(contract.employer)

    post_action(contract.freelancer, contract.milestones.get(seq=1), "refund")
    send_due_refunds()
    withdrawal = withdraw_balance(contract.employer, "300")

    assert (withdrawal["status"], withdrawal["amount"]) == ("paid", "300.00")


def test_auto_release_pays_when_both_parties_are_suspended(advance_clock, settings):
    contract = create_submitted_milestone().contract
    suspend_account(contract.employer)
    suspend_account(contract.freelancer)

    advance_clock(settings.AUTO_RELEASE_PERIOD)
    release_unreviewed_milestones()

    assert list_balances(contract.freelancer)[0].pending == 270


@pytest.mark.parametrize("party", ["employer", "freelancer"])
def test_milestone_payment_in_flight_reaches_escrow(advance_clock, party):
    contract = create_funded_contract()
    fund_milestone(contract.milestones.get(seq=2), FakeCard.TIMEOUT_THEN_SUCCESS)
    suspend_account(getattr(contract, party))

    advance_clock(timedelta(minutes=1))
    check_due_payments()

    assert get_escrow_balance(contract.id) == 600


@pytest.mark.parametrize("party", ["employer", "freelancer"])
def test_hire_payment_in_flight_is_refunded_with_its_fee(advance_clock, party):
    payment = pay_hire(ProposalFactory(), FakeCard.TIMEOUT_THEN_SUCCESS)
    suspend_account(getattr(payment.contract, party))

    advance_clock(timedelta(minutes=1))
    check_due_payments()
    send_due_refunds()

    assert get_account_totals("SAR")[Account.CARD_REFUNDS] == 307.5


def test_payment_in_flight_for_removed_job_is_refunded_with_its_fee(advance_clock):
    proposal = ProposalFactory()
    pay_hire(proposal, FakeCard.TIMEOUT_THEN_SUCCESS)
    create_sanction("job", proposal.job)

    advance_clock(timedelta(minutes=1))
    check_due_payments()
    send_due_refunds()

    assert get_account_totals("SAR")[Account.CARD_REFUNDS] == 307.5
    assert list(find_discrepancies()) == []
