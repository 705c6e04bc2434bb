import pytest

from dev.backends.payout import TRANSFER_DURATION
from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.services.users import update_user
from mithaq.contracts.services.settlement import end_contract
from mithaq.contracts.tests.builders import create_funded_milestone
from mithaq.core.tests.support import count_queries
from mithaq.disputes.tests.builders import create_dispute
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.settlement import abandon_payment
from mithaq.escrow.tasks.payments import send_due_refunds
from mithaq.escrow.tests.builders import create_funded_contract, pay_hire
from mithaq.privacy.blockers import list_deletion_blockers
from mithaq.privacy.tasks import delete_due_accounts
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.wallet.services.payouts import process_withdrawal
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    add_pending_earning,
    withdraw_amount,
)


def add_abandoned_payment(user):
    payment = pay_hire(ProposalFactory(job__employer=user), FakeCard.SUCCESS_AFTER_EXPIRY)
    abandon_payment(payment_id=payment.id, reason="expired")


def add_pending_refund(user, card=FakeCard.VISA_APPROVED):
    milestone = create_funded_milestone(card=card, job__employer=user)
    refund_milestone(user=milestone.contract.freelancer, milestone_id=milestone.id)
    end_contract(user=user, contract_id=milestone.contract_id)


def withdraw_earning(user):
    update_user(user=user, verify_status="verified")
    return withdraw_amount(PayoutMethodFactory(user=user), 270)


def add_unsettled_withdrawal(user):
    add_available_earning(user)
    withdraw_earning(user)


BLOCKER_CASES = [
    ("contract", lambda user: create_funded_contract(freelancer=user)),
    ("contract", lambda user: create_funded_contract(job__employer=user)),
    ("payment", add_abandoned_payment),
    ("refund", add_pending_refund),
    ("withdrawal", add_unsettled_withdrawal),
    ("hold", add_pending_earning),
    ("balance", add_available_earning),
]


@pytest.mark.parametrize(("expected_kind", "add_blocker"), BLOCKER_CASES)
def test_status_names_the_blocker(user, create_client, expected_kind, add_blocker):
    add_blocker(user)

    blockers = create_client(user).get("/me/deletion").json()["blockers"]

    assert [blocker["kind"] for blocker in blockers] == [expected_kind]


@pytest.mark.parametrize(("kind", "add_blocker"), BLOCKER_CASES)
def test_blocker_delays_the_deletion(user, run_deletion, kind, add_blocker):
    add_blocker(user)

    run_deletion(user)

    assert user.deleted_at is None


def test_open_dispute_is_listed_after_its_contract(user):
    dispute = create_dispute(create_funded_milestone(freelancer=user))

    links = [blocker.link for blocker in list_deletion_blockers(user)]

    assert links == [f"/contracts/{dispute.contract_id}", f"/disputes/{dispute.id}"]


def test_each_currency_links_to_its_own_withdrawal(user, create_client):
    add_available_earning(user)
    add_available_earning(user, gross=10, currency="EGP")

    blockers = create_client(user).get("/me/deletion").json()["blockers"]

    assert [(blocker["amount"], blocker["link"]) for blocker in blockers] == [
        ("270.00", "/wallet/withdraw?currency=SAR"),
        ("9.00", "/wallet/withdraw?currency=EGP"),
    ]


@pytest.mark.parametrize(
    ("add_blocker", "expected_amount"),
    [(add_abandoned_payment, "307.50"), (add_pending_refund, "300.00")],
)
def test_gateway_blocker_states_the_card_amount(user, create_client, add_blocker, expected_amount):
    add_blocker(user)

    [blocker] = create_client(user).get("/me/deletion").json()["blockers"]

    assert blocker["amount"] == expected_amount


def test_status_without_a_contract_takes_five_queries(user, create_client):
    add_unsettled_withdrawal(user)

    assert count_queries(lambda: create_client(user).get("/me/deletion")) == 5


def test_contract_that_never_started_is_no_blocker(user):
    pay_hire(ProposalFactory(job__employer=user), FakeCard.MADA_DECLINED)

    assert list_deletion_blockers(user) == []


def test_refund_that_the_card_refuses_becomes_a_balance(user):
    add_pending_refund(user, FakeCard.REFUND_REFUSED)

    send_due_refunds()

    assert [blocker.kind for blocker in list_deletion_blockers(user)] == ["balance"]


def test_deletion_runs_once_the_last_withdrawal_is_paid(user, run_deletion, time_machine):
    add_available_earning(user)
    run_deletion(user)
    withdrawal = withdraw_earning(user)
    time_machine.shift(TRANSFER_DURATION)
    process_withdrawal(withdrawal.id)

    delete_due_accounts()

    user.refresh_from_db()
    assert user.deleted_at is not None
