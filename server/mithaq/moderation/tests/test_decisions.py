import pytest

from mithaq.audit.models import Case
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.contracts.tests.builders import get_notified_users
from mithaq.core.tests.support import count_queries, get_error
from mithaq.jobs.tests.factories import JobFactory
from mithaq.moderation import notification_types
from mithaq.moderation.models import Sanction
from mithaq.moderation.tests.builders import (
    REASON,
    create_report,
    create_sanction,
    decide_item,
    suspend_account,
)
from mithaq.notifications.models import Notification
from mithaq.profiles.tests.factories import add_portfolio_item, create_freelancer
from mithaq.reviews.tests.builders import create_visible_review

pytestmark = pytest.mark.django_db

TAKEDOWN = {"outcome": "taken_down", "reason": REASON}


@pytest.fixture
def job():
    return JobFactory()


@pytest.fixture
def case(agent, job, user):
    return claim_subject_case(agent, create_report("job", job, user, note="طلب تحويلًا").item)


def get_path(case):
    return f"/agent/cases/{case.id}/report"


def list_queue(client):
    return client.get("/agent/cases?queue=report").json()["results"]


def test_agent_sees_every_report_with_its_snapshot(agent_client, case, job):
    create_report("job", job)

    reports = agent_client.get(get_path(case)).json()["reports"]

    assert [(report["title"], report["note"]) for report in reports] == [
        (job.title, "طلب تحويلًا"),
        (job.title, ""),
    ]


def test_view_and_decision_are_audited(agent_client, case):
    agent_client.get(get_path(case))
    agent_client.post(get_path(case), TAKEDOWN)

    actions = case.records.order_by("created_at").values_list("action", flat=True)
    assert list(actions) == ["claimed", "viewed", "decided"]


def test_reported_file_is_served_only_during_the_claim(agent_client, agent):
    freelancer = create_freelancer()
    add_portfolio_item(freelancer)
    case = claim_subject_case(agent, create_report("profile", freelancer).item)
    url = agent_client.get(get_path(case)).json()["reports"][0]["attachments"][0]["url"]

    claimed_status = agent_client.get(url).status_code
    agent_client.post(f"/agent/cases/{case.id}/unclaim")

    assert (claimed_status, agent_client.get(url).status_code) == (200, 403)


@pytest.mark.parametrize("outcome", ["taken_down", "suspended"])
def test_sanction_requires_reason(agent_client, case, outcome):
    response = agent_client.post(get_path(case), {"outcome": outcome, "reason": " "})

    assert get_error(response)["attr"] == "reason"


def test_second_decision_is_refused(agent_client, case):
    agent_client.post(get_path(case), {"outcome": "dismissed"})

    response = agent_client.post(get_path(case), TAKEDOWN)

    assert (response.status_code, Sanction.objects.count()) == (409, 0)


def test_user_cannot_decide(create_client, user, case):
    assert create_client(user).post(get_path(case), TAKEDOWN).status_code == 403


def test_suspended_agent_loses_the_queues(agent_client, agent):
    suspend_account(agent)

    assert agent_client.get("/agent/queues").status_code == 403


def test_agent_does_not_see_case_about_own_content(agent_client, agent):
    create_report("profile", agent)

    assert list_queue(agent_client) == []


def test_agent_does_not_see_case_about_review_of_them(agent_client, agent):
    review = create_visible_review()
    review.target = agent
    review.save()

    create_report("review", review)

    assert list_queue(agent_client) == []


def test_agent_who_reports_claimed_item_loses_the_case(agent_client, agent, case, job):
    create_report("job", job, agent)

    assert agent_client.post(get_path(case), TAKEDOWN).status_code == 404
    assert Case.objects.get().agent is None


@pytest.mark.parametrize(
    ("outcome", "expected_type"),
    [
        ("dismissed", notification_types.REPORT_DISMISSED),
        ("taken_down", notification_types.REPORT_UPHELD),
        ("suspended", notification_types.REPORT_UPHELD),
    ],
)
def test_reporter_is_notified_of_outcome_once(job, user, outcome, expected_type):
    create_report("job", job, user, note="أولى")

    decide_item(create_report("job", job, user, note="ثانية").item, outcome)

    assert get_notified_users(expected_type) == [user]


@pytest.mark.parametrize(
    ("outcome", "expected_types"),
    [
        ("dismissed", []),
        ("taken_down", ["content_taken_down"]),
        ("suspended", ["account_suspended"]),
    ],
)
def test_owner_is_notified_of_sanction_only(job, outcome, expected_types):
    decide_item(create_report("job", job).item, outcome)

    types = Notification.objects.filter(user=job.employer).values_list("type", flat=True)
    assert list(types) == expected_types


def test_owner_reads_reason_and_nothing_of_the_reporter(create_client, job, user):
    item = create_report("job", job, user, note="ملاحظة خاصة").item
    decide_item(item, "taken_down")

    reply = create_client(job.employer).get(f"/sanctions/{item.sanction.id}").content.decode()

    assert REASON in reply
    assert not any(secret in reply for secret in (user.name, str(user.id), "ملاحظة خاصة"))


def test_sanction_is_private(create_client, job, user):
    sanction = create_sanction("job", job, user)

    assert create_client(user).get(f"/sanctions/{sanction.id}").status_code == 404


def test_sanction_list_query_count_is_constant(create_client, user):
    for _ in range(3):
        create_sanction("job", JobFactory(employer=user))
    client = create_client(user)

    single_count = count_queries(lambda: client.get("/sanctions?page_size=1"))

    assert count_queries(lambda: client.get("/sanctions?page_size=3")) == single_count
