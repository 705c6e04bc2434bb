from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import DatabaseError, IntegrityError
from django.utils import timezone

from mithaq.ledger.models import Account, LedgerEntry, WalletEntryType
from mithaq.ledger.posting import AccountLine, post_transaction
from mithaq.ledger.selectors import get_account_totals, get_escrow_balance
from mithaq.ledger.services import record_charge, record_release, record_withdrawal
from mithaq.ledger.tests.support import get_available_balance, get_pending_balance


@pytest.fixture
def contract_id(db):
    contract_id = uuid4()
    record_charge(
        payment_id=uuid4(),
        contract_id=contract_id,
        currency="SAR",
        amount=Decimal("300.00"),
        gateway_fee=Decimal("7.50"),
    )
    return contract_id


def release_escrow(contract_id, freelancer, *, gross="300.00", ref_id=None):
    record_release(
        ref_id=ref_id or uuid4(),
        entry_type=WalletEntryType.ESCROW_RELEASE,
        contract_id=contract_id,
        freelancer_id=freelancer.id,
        currency="SAR",
        gross=Decimal(gross),
        commission_rate=Decimal("0.10"),
    )


def test_charge_keeps_gateway_fee_outside_escrow(contract_id):
    assert get_escrow_balance(contract_id) == Decimal("300.00")


def test_release_credits_net_amount_as_pending(contract_id, user):
    release_escrow(contract_id, user)

    wallet = user.wallets.get()
    assert (get_pending_balance(wallet), get_available_balance(wallet)) == (270, 0)


def test_released_amount_is_available_after_three_days(contract_id, user, time_machine):
    release_escrow(contract_id, user)

    time_machine.move_to(timezone.now() + timedelta(days=3))

    assert get_available_balance(user.wallets.get()) == 270


def test_release_shows_gross_and_commission_rows(contract_id, user):
    release_escrow(contract_id, user)

    rows = user.wallets.get().entries.order_by("sequence").values_list("amount", "balance_after")
    assert list(rows) == [(300, 300), (-30, 270)]


def test_repeated_event_posts_once(contract_id, user):
    milestone_id = uuid4()
    release_escrow(contract_id, user, gross="100.00", ref_id=milestone_id)

    release_escrow(contract_id, user, gross="100.00", ref_id=milestone_id)

    assert get_account_totals("SAR")[Account.WALLET] == 90


def test_database_refuses_release_over_escrow_balance(contract_id, user):
    with pytest.raises(IntegrityError, match="escrow_balance_not_negative"):
        release_escrow(contract_id, user, gross="300.01")


def test_database_refuses_release_without_a_charge(user):
    with pytest.raises(IntegrityError, match="escrow_balance_not_negative"):
        release_escrow(uuid4(), user)


def test_database_refuses_negative_wallet(user):
    with pytest.raises(IntegrityError, match="wallet_balance_not_negative"):
        record_withdrawal(withdrawal_id=uuid4(), user_id=user.id, currency="SAR", amount=Decimal(1))


def test_database_refuses_update(contract_id):
    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        LedgerEntry.objects.update(amount=1)


def test_database_refuses_delete(contract_id):
    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        LedgerEntry.objects.all().delete()


@pytest.mark.django_db(transaction=True)
def test_database_refuses_unbalanced_transaction():
    lines = [
        AccountLine(Account.CHARGES, Decimal(-10)),
        AccountLine(Account.COMMISSION, Decimal(9)),
    ]

    with pytest.raises(IntegrityError, match="does not sum to zero"):
        post_transaction(event="charge", ref_id=uuid4(), currency="SAR", lines=lines)
