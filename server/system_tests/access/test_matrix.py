import re

import pytest

from system_tests.access.calls import send_request
from system_tests.access.conformance import assert_reply_matches_schema
from system_tests.access.matrix import ALLOWED, OUTSIDERS, ROWS
from system_tests.access.private_data import HIDDEN_REVIEW_TEXT, IBANS, PRIVATE_TEXT

pytestmark = pytest.mark.django_db

PRIVATE_FIELD = re.compile(
    r'"(email|phone|password|is_agent|legal_name|verify_status|balance|cover_letter'
    r'|deletion_requested_at|suspension_reason|vat_number)":'
)
EMPTY_LISTS = ("[]", '{"next":null,"results":[]}')


@pytest.fixture(scope="module", params=ROWS, ids=str)
def row(request):
    return request.param


@pytest.fixture(scope="module")
def replies(marketplace, row):
    return {caller: send_request(marketplace, row, caller) for caller in row.expected_outcomes}


def get_text(reply):
    return reply.content.decode(errors="replace")


def get_outcome(reply):
    return ALLOWED if 200 <= reply.status_code < 300 else str(reply.status_code)


def list_forbidden_values(marketplace, row, caller):
    other_users = [user for name, user in marketplace.users.items() if name != caller]
    values = [address for user in other_users for address in (user.email, user.phone)]
    if caller != "employer":
        values.append(HIDDEN_REVIEW_TEXT)
    if caller not in ("freelancer", "case_holder"):
        values += IBANS
    if caller in OUTSIDERS:
        values.append(PRIVATE_TEXT)
    # A queue gives every agent the id of each case's subject.
    if caller in OUTSIDERS and not row.path.startswith("/agent/"):
        values += marketplace.private_ids
    # A sign-in returns the addresses of the account that it opens.
    if row.path.startswith("/auth/"):
        visitor = marketplace.users["visitor"]
        return set(values) - {visitor.email, visitor.phone}
    return set(values)


def test_each_caller_gets_the_expected_outcome(row, replies):
    outcomes = {caller: get_outcome(reply) for caller, reply in replies.items()}

    assert outcomes == row.expected_outcomes, {
        caller: get_text(replies[caller])[:200]
        for caller, outcome in outcomes.items()
        if outcome != row.expected_outcomes[caller]
    }


def test_replies_match_the_schema(schema, row, replies):
    for reply in replies.values():
        assert_reply_matches_schema(schema, row, reply)


def test_replies_hold_no_private_data_of_others(marketplace, row, replies):
    disclosures = [
        (caller, value)
        for caller, reply in replies.items()
        for value in list_forbidden_values(marketplace, row, caller)
        if value in get_text(reply)
    ]

    assert disclosures == []


def test_guest_reads_no_private_field(row, replies):
    # A sign-in returns the account that it opens.
    is_sign_in = row.path.startswith("/auth/")

    assert is_sign_in or PRIVATE_FIELD.findall(get_text(replies["guest"])) == []


def test_list_has_items_for_some_caller(row, replies):
    """An empty list would pass the privacy tests whatever its filter."""
    texts = [get_text(replies[caller]) for caller in row.allowed_callers]

    assert not texts or any(text not in EMPTY_LISTS for text in texts)
