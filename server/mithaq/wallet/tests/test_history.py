from datetime import UTC, datetime

import pytest

from mithaq.core.tests.support import count_queries
from mithaq.ledger.services import erase_labels
from mithaq.wallet.tests.factories import add_pending_earning, withdraw_amount

ENTRIES_PATH = "/wallet/entries?currency=SAR"


def get_balances(client):
    return client.get("/wallet").json()["balances"]


def get_entries(client):
    return client.get(ENTRIES_PATH).json()["results"]


def test_new_user_has_empty_balance_in_home_currency(client):
    assert [(row["currency"], row["available"]) for row in get_balances(client)] == [
        ("SAR", "0.00")
    ]


def test_balance_names_earliest_clearing_time(client, user, time_machine):
    for day in (10, 11):
        time_machine.move_to(datetime(2027, 1, day, tzinfo=UTC), tick=False)
        add_pending_earning(user)

    assert get_balances(client)[0]["next_clearing_at"] == "2027-01-13T00:00:00Z"


def test_balance_separates_available_pending_and_withdrawn(client, user, method):
    add_pending_earning(user, gross=100)
    withdraw_amount(method, 100)

    balance = get_balances(client)[0]

    assert [balance[name] for name in ("available", "pending", "withdrawn")] == [
        "170.00",
        "90.00",
        "100.00",
    ]


def test_currencies_are_never_summed(client, user):
    add_pending_earning(user, gross=1000, currency="EGP")
    add_pending_earning(user)

    pending_amounts = [(row["currency"], row["pending"]) for row in get_balances(client)]

    assert pending_amounts == [("SAR", "270.00"), ("EGP", "900.00")]


def test_history_lists_newest_entry_first(client, method):
    withdraw_amount(method, 100)

    assert [entry["amount"] for entry in get_entries(client)] == ["-100.00", "-30.00", "300.00"]


def test_history_holds_only_requested_currency(client, user):
    add_pending_earning(user, currency="EGP")

    assert get_entries(client) == []


def test_entry_carries_milestone_title(client, method):
    assert get_entries(client)[0]["subject"]["milestone_title"] == "الشعار"


def test_entry_outlives_its_label(client, method):
    erase_labels(contract_ids=[get_entries(client)[0]["contract_id"]])

    assert get_entries(client)[0]["subject"] is None


def test_withdrawal_entry_names_its_destination(client, method):
    withdraw_amount(method)

    assert get_entries(client)[0]["withdrawal"]["payout_method"]["last_digits"] == "7519"


@pytest.mark.parametrize("index", [0, 1])
def test_both_rows_of_release_show_its_breakdown(client, method, index):
    detail = client.get(f"/wallet/entries/{get_entries(client)[index]['id']}").json()

    assert detail["earning"] == {"gross": "300.00", "commission": "30.00", "net": "270.00"}


def test_stranger_cannot_read_entry(client, create_client, stranger, method):
    path = f"/wallet/entries/{get_entries(client)[0]['id']}"

    assert create_client(stranger).get(path).status_code == 404


@pytest.mark.parametrize("page_size", [1, 5])
def test_page_with_withdrawals_takes_three_queries(client, method, page_size):
    for _ in range(3):
        withdraw_amount(method, 50)

    assert count_queries(lambda: client.get(f"{ENTRIES_PATH}&page_size={page_size}")) == 3


@pytest.mark.parametrize("path", ["/wallet", ENTRIES_PATH, "/payout-methods"])
def test_reply_forbids_caching(client, path):
    assert "no-store" in client.get(path)["Cache-Control"]
