from datetime import datetime, timedelta
from functools import partial

import pytest
from django.conf import settings
from django.db import DatabaseError, IntegrityError
from django.http import Http404
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.errors import CaseAlreadyClaimedError, CaseClosedError, CaseNotClaimedError
from mithaq.audit.models import AuditRecord, CaseQueue
from mithaq.audit.services import (
    access_case,
    add_case_party,
    cancel_case,
    claim_case,
    decide_case,
    open_case,
    unclaim_case,
)
from mithaq.audit.tests.factories import CaseFactory
from mithaq.core.tests.support import count_queries, get_error, run_concurrently

QUEUE_PATH = "/agent/cases?queue=verification"


@pytest.fixture
def other_agent(db):
    return UserFactory(is_agent=True)


def list_case_ids(client):
    return [case["id"] for case in client.get(QUEUE_PATH).json()["results"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/agent/queues"),
        ("get", QUEUE_PATH),
        ("get", "/agent/cases/{id}"),
        ("post", "/agent/cases/{id}/claim"),
        ("post", "/agent/cases/{id}/unclaim"),
    ],
)
def test_console_refuses_user_who_is_not_an_agent(create_client, user, method, path):
    case = CaseFactory()

    response = getattr(create_client(user), method)(path.format(id=case.id))

    assert response.status_code == 403


def test_queue_lists_oldest_case_first(agent_client):
    newer_case = CaseFactory()
    older_case = CaseFactory(created_at=timezone.now() - timedelta(days=1))

    assert list_case_ids(agent_client) == [str(older_case.id), str(newer_case.id)]


def test_queue_omits_cancelled_case(agent_client):
    case = CaseFactory()

    cancel_case(queue=case.queue, subject_id=case.subject_id)

    assert list_case_ids(agent_client) == []


def test_queue_query_count_is_independent_of_page_size(agent_client, other_agent):
    CaseFactory.create_batch(5, agent=other_agent)

    query_counts = {
        count_queries(partial(agent_client.get, f"{QUEUE_PATH}&page_size={size}"))
        for size in (1, 5)
    }

    assert len(query_counts) == 1


def test_summary_counts_open_cases_per_queue(agent_client):
    CaseFactory.create_batch(2)
    CaseFactory(closed_at=timezone.now())

    counts = {row["queue"]: row["open_count"] for row in agent_client.get("/agent/queues").json()}

    assert (counts["verification"], counts["payout_method"]) == (2, 0)


def test_summary_counts_the_callers_claims(agent_client, agent, other_agent):
    CaseFactory(agent=agent)
    CaseFactory(agent=agent, closed_at=timezone.now())
    CaseFactory(agent=other_agent)

    counts = {
        row["queue"]: row["claimed_count"] for row in agent_client.get("/agent/queues").json()
    }

    assert (counts["verification"], counts["payout_method"]) == (1, 0)


def test_subject_has_one_open_case(db):
    case = CaseFactory()

    reopened_case = open_case(
        queue=case.queue, subject_id=case.subject_id, requester_id=case.requester_id
    )

    assert reopened_case == case


def test_claim_allows_deciding(agent_client):
    response = agent_client.post(f"/agent/cases/{CaseFactory().id}/claim")

    assert response.json()["allowed_actions"] == ["decide", "unclaim"]


@pytest.mark.parametrize("role", ["requester", "counterparty"])
def test_agent_cannot_claim_own_case(agent_client, agent, role):
    case = CaseFactory(**{role: agent})

    assert agent_client.post(f"/agent/cases/{case.id}/claim").status_code == 404


@pytest.mark.parametrize("role", ["requester", "counterparty"])
def test_database_refuses_party_as_agent(agent, role):
    with pytest.raises(IntegrityError, match="case_agent_is_not_a_party"):
        CaseFactory(agent=agent, **{role: agent})


def test_claimed_case_refuses_second_agent(agent_client, other_agent):
    response = agent_client.post(f"/agent/cases/{CaseFactory(agent=other_agent).id}/claim")

    assert get_error(response)["code"] == "case_already_claimed"


def test_unclaimed_case_accepts_second_agent(agent_client, other_agent):
    case = CaseFactory(agent=other_agent)

    unclaim_case(agent=other_agent, case_id=case.id)

    assert agent_client.post(f"/agent/cases/{case.id}/claim").status_code == 200


def test_claim_of_former_agent_lapses(agent_client, user):
    assert agent_client.post(f"/agent/cases/{CaseFactory(agent=user).id}/claim").status_code == 200


def test_claim_of_suspended_agent_lapses(agent_client):
    case = CaseFactory(agent=UserFactory(is_agent=True, suspended_at=timezone.now()))

    assert agent_client.post(f"/agent/cases/{case.id}/claim").status_code == 200


def test_idle_claim_can_be_taken_over(agent, other_agent, time_machine):
    case = CaseFactory()
    claim_case(agent=other_agent, case_id=case.id)
    time_machine.move_to(timezone.now() + settings.CLAIM_IDLE_TIMEOUT + timedelta(minutes=1))

    claim_case(agent=agent, case_id=case.id)

    case.refresh_from_db()
    assert case.agent == agent


def test_claim_is_not_idle_while_a_reply_is_pending(agent, other_agent):
    created_at = timezone.now() - 2 * settings.CLAIM_IDLE_TIMEOUT
    case = CaseFactory(agent=other_agent, created_at=created_at, reply_due_at=timezone.now())

    with pytest.raises(CaseAlreadyClaimedError):
        claim_case(agent=agent, case_id=case.id)


def test_party_cannot_take_over_an_idle_claim(agent, agent_client, other_agent):
    created_at = timezone.now() - 2 * settings.CLAIM_IDLE_TIMEOUT
    case = CaseFactory(agent=other_agent, created_at=created_at)
    add_case_party(case=case, user_id=agent.id)

    assert agent_client.post(f"/agent/cases/{case.id}/claim").status_code == 404


def test_view_renews_the_claim(agent, other_agent):
    case = CaseFactory(
        agent=other_agent, created_at=timezone.now() - 2 * settings.CLAIM_IDLE_TIMEOUT
    )

    access_case(agent=other_agent, case_id=case.id, queue=case.queue)

    with pytest.raises(CaseAlreadyClaimedError):
        claim_case(agent=agent, case_id=case.id)


def test_case_states_when_its_claim_expires(agent_client):
    reply = agent_client.post(f"/agent/cases/{CaseFactory().id}/claim").json()

    claimed_at = datetime.fromisoformat(reply["history"][0]["created_at"])
    assert (
        datetime.fromisoformat(reply["claim_expires_at"])
        == claimed_at + settings.CLAIM_IDLE_TIMEOUT
    )


def test_only_claim_holder_can_decide(agent, other_agent):
    with pytest.raises(CaseNotClaimedError):
        decide_case(agent=agent, case=CaseFactory(agent=other_agent), outcome="approved")


def test_claim_gives_no_access_through_another_queue(agent):
    case = CaseFactory(agent=agent)

    with pytest.raises(Http404):
        access_case(agent=agent, case_id=case.id, queue=CaseQueue.PAYOUT_METHOD)


def test_every_step_is_audited(agent_client, agent):
    case = CaseFactory()

    claim_case(agent=agent, case_id=case.id)
    access_case(agent=agent, case_id=case.id, queue=case.queue)
    decide_case(agent=agent, case=case, outcome="approved")

    history = agent_client.get(f"/agent/cases/{case.id}").json()["history"]
    assert [record["action"] for record in history] == ["decided", "viewed", "claimed"]


def test_history_includes_earlier_cases_of_the_subject(agent_client, other_agent):
    earlier_case = CaseFactory(agent=other_agent)
    decide_case(agent=other_agent, case=earlier_case, outcome="answered")
    case = CaseFactory(subject_id=earlier_case.subject_id)

    history = agent_client.get(f"/agent/cases/{case.id}").json()["history"]

    assert [record["actor_name"] for record in history] == [other_agent.name]


@pytest.mark.parametrize(
    "change", [lambda records: records.update(details={}), lambda records: records.delete()]
)
def test_audit_log_is_append_only(agent, change):
    claim_case(agent=agent, case_id=CaseFactory().id)

    with pytest.raises(DatabaseError, match="Cannot update or delete"):
        change(AuditRecord.objects.all())


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_claims_succeeds(agent, other_agent):
    case = CaseFactory(created_at=timezone.now() - 2 * settings.CLAIM_IDLE_TIMEOUT)
    claim = partial(claim_case, case_id=case.id)

    results = run_concurrently(partial(claim, agent=agent), partial(claim, agent=other_agent))

    assert {type(result) for result in results} == {type(None), CaseAlreadyClaimedError}


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_decisions_succeeds(agent):
    decide = partial(decide_case, agent=agent, case=CaseFactory(agent=agent), outcome="approved")

    results = run_concurrently(decide, decide)

    assert {type(result) for result in results} == {type(None), CaseClosedError}
