import pytest
from django.db import connection

from mithaq.accounts.tests.support import PASSWORD
from mithaq.audit.models import Case
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.core.tests.support import get_error
from mithaq.notifications.models import Notification
from mithaq.wallet.tests.factories import IBAN, PayoutMethodFactory, withdraw_amount


@pytest.fixture(autouse=True)
def set_password(user):
    user.set_password(PASSWORD)
    user.save()


def add_method(client, **fields):
    defaults = {"kind": "iban", "number": IBAN, "holder_name": "سلمى عادل", "password": PASSWORD}
    return client.post("/payout-methods", {**defaults, **fields})


@pytest.fixture
def case_path(client, user, agent):
    add_method(client)
    return f"/agent/cases/{claim_subject_case(agent, user.payout_methods.get()).id}/payout-method"


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        ("SA03 8000 0000 6080 1016 7519", IBAN),
        ("sa0380000000608010167519", IBAN),
        ("SA٠٣٨٠٠٠٠٠٠٠٦٠٨٠١٠١٦٧٥١٩", IBAN),
        ("\u200fIBAN: SA03-8000-0000-6080-1016-7519", IBAN),
        ("AE070331234567890123456", "AE070331234567890123456"),
        ("EG380019000500000000263180002", "EG380019000500000000263180002"),
    ],
)
def test_iban_is_normalized(client, user, number, expected):
    add_method(client, number=number)

    assert user.payout_methods.get().number == expected


@pytest.mark.parametrize(
    ("number", "expected_code"),
    [
        ("SA0380000000608010167518", "iban_checksum"),
        ("SA038000000060801016751", "invalid_iban"),
        ("608010167519", "invalid_iban"),
        ("حسابي", "invalid_iban"),
    ],
)
def test_invalid_iban_names_its_cause(client, number, expected_code):
    error = get_error(add_method(client, number=number))

    assert (error["attr"], error["code"]) == ("number", expected_code)


def test_ewallet_number_takes_country_of_provider(client, user):
    add_method(client, kind="ewallet", provider="vodafone_cash", number="٠١٠٠١٢٣٤٥٦٧")

    assert user.payout_methods.get().number == "+201001234567"


def test_ewallet_refuses_foreign_number(client):
    response = add_method(client, kind="ewallet", provider="stc_pay", number="+201001234567")

    assert get_error(response)["code"] == "ewallet_country"


def test_ewallet_requires_provider(client):
    assert get_error(add_method(client, kind="ewallet"))["attr"] == "provider"


def test_check_stores_nothing(client, user):
    account = {"kind": "iban", "number": IBAN, "holder_name": "سلمى عادل"}

    response = client.post("/payout-methods/check", account)

    assert (response.status_code, user.payout_methods.count()) == (204, 0)


def test_wrong_password_adds_nothing(client, user):
    response = add_method(client, password="not-the-password")

    assert (get_error(response)["code"], user.payout_methods.count()) == ("wrong_password", 0)


def test_owner_is_notified(client, user):
    add_method(client)

    assert Notification.objects.get(user=user).type == "payout_method_added"


def test_database_holds_no_plaintext_number(client):
    add_method(client)

    with connection.cursor() as cursor:
        cursor.execute("SELECT method::text FROM wallet_payoutmethod AS method")
        assert IBAN not in cursor.fetchone()[0]


def test_list_holds_no_full_number(client, method):
    assert IBAN not in client.get("/payout-methods").text


def test_duplicate_is_refused(client, method):
    assert get_error(add_method(client))["code"] == "duplicate_payout_method"


def test_rejected_number_can_be_added_again(client, user):
    PayoutMethodFactory(user=user, status="rejected")

    assert add_method(client).status_code == 201


def test_sixth_method_is_refused(client, user):
    PayoutMethodFactory.create_batch(5, user=user)

    assert get_error(add_method(client))["params"] == {"limit": 5}


def test_removal_erases_number(client, method):
    client.delete(f"/payout-methods/{method.id}")

    method.refresh_from_db()
    assert (method.number, method.holder_name) == ("", "")


def test_removal_cancels_case(client):
    client.delete(f"/payout-methods/{add_method(client).json()['id']}")

    assert not Case.objects.filter(closed_at=None).exists()


def test_removal_waits_for_unsettled_withdrawal(client, method):
    withdraw_amount(method)

    assert (
        get_error(client.delete(f"/payout-methods/{method.id}"))["code"] == "payout_method_in_use"
    )


def test_stranger_cannot_remove_method(create_client, stranger, method):
    assert create_client(stranger).delete(f"/payout-methods/{method.id}").status_code == 404


def test_claim_holder_sees_full_number(create_client, agent, case_path):
    assert create_client(agent).get(case_path).json()["number"] == IBAN


def test_number_is_hidden_after_unclaim(create_client, agent, case_path):
    create_client(agent).post(case_path.replace("payout-method", "unclaim"))

    assert create_client(agent).get(case_path).status_code == 403


@pytest.mark.parametrize(
    ("outcome", "expected"),
    [("approved", ("verified", "")), ("rejected", ("rejected", "الاسم مختلف"))],
)
def test_owner_sees_decision(client, create_client, agent, case_path, outcome, expected):
    create_client(agent).post(case_path, {"outcome": outcome, "reason": "الاسم مختلف"})

    method = client.get("/payout-methods").json()[0]
    assert (method["status"], method["rejection_reason"]) == expected
