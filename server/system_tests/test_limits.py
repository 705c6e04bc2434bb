"""Each product limit, at its real value, answers with a small 4xx reply that names it."""

from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.exceptions import APIException

from mithaq.chat.client_events import handle_chat_event
from mithaq.chat.frames import parse_frame
from mithaq.chat.tests.factories import create_chat
from mithaq.core.middleware import MEGABYTE
from mithaq.core.tests.support import get_error
from mithaq.files.tests.images import create_png_claiming_size
from mithaq.jobs.models import Job
from mithaq.jobs.tests.factories import CategoryFactory, JobFactory, build_job_body
from mithaq.proposals.models import Proposal
from mithaq.proposals.tests.support import build_fixed_body, build_hourly_body, build_milestone

MAX_REPLY_BYTES = 500


class UnreadableBody(BytesIO):
    def read(self, *arguments):
        pytest.fail("The request body was read.")

    readline = read


def post_job(client, **changes):
    return client.post("/jobs", build_job_body(**changes))


def post_proposal(client, body, budget_type="fixed"):
    return client.post(f"/jobs/{JobFactory(budget_type=budget_type).id}/proposals", body)


def post_milestones(client, milestones):
    return post_proposal(client, build_fixed_body(*milestones))


def post_hourly_terms(client, **terms):
    return post_proposal(client, build_hourly_body(**terms), "hourly")


def post_unreadable_body(client, path, content_type, size_bytes):
    return client.request(
        REQUEST_METHOD="POST",
        PATH_INFO=path,
        CONTENT_TYPE=content_type,
        CONTENT_LENGTH=str(size_bytes),
        **{"wsgi.input": UnreadableBody()},
    )


def post_image(client, width, height):
    image = SimpleUploadedFile("photo.png", create_png_claiming_size(width, height))
    return client.post("/files", {"file": image}, format="multipart")


def create_jobs(employer, job_count):
    jobs = JobFactory.build_batch(job_count, employer=employer, category=CategoryFactory())
    return Job.objects.bulk_create(jobs)


CASES = {
    "amount": (
        lambda client: post_job(client, budget_max="10000000.01"),
        "amount_too_large",
        "10000000.00",
    ),
    "sum of milestones": (
        lambda client: post_milestones(client, [build_milestone("5000000.01")] * 2),
        "amount_too_large",
        "10000000.00",
    ),
    "weekly amount": (
        lambda client: post_hourly_terms(client, hourly_rate="1000000.01"),
        "amount_too_large",
        "10000000.00",
    ),
    "milestones": (
        lambda client: post_milestones(client, [build_milestone()] * 31),
        "proposal_too_many_milestones",
        "30",
    ),
    "body full of invalid milestones": (
        lambda client: post_milestones(client, [{}] * 200_000),
        "proposal_too_many_milestones",
        "30",
    ),
    "body full of invalid list items": (
        lambda client: post_job(client, attachment_ids=[""] * 200_000),
        "max_length",
        "no more than",
    ),
    "weekly hours": (
        lambda client: post_hourly_terms(client, weekly_limit_hours=61),
        "max_value",
        "60",
    ),
    "upload": (
        lambda client: post_unreadable_body(
            client, "/files", "multipart/form-data; boundary=x", 51 * MEGABYTE
        ),
        "body_too_large",
        "50 MB",
    ),
    "image": (lambda client: post_image(client, 8001, 8000), "image_too_large", "64 megapixels"),
    "JSON body": (
        lambda client: post_unreadable_body(client, "/jobs", "application/json", MEGABYTE + 1),
        "body_too_large",
        "1 MB",
    ),
    "job search": (lambda client: client.get("/jobs", {"search": "ا" * 201}), "max_length", "200"),
    "freelancer search": (
        lambda client: client.get("/freelancers", {"search": "ا" * 201}),
        "max_length",
        "200",
    ),
}


def assert_refusal(response, expected_code, expected_limit):
    assert 400 <= response.status_code < 500
    assert len(response.content) < MAX_REPLY_BYTES
    assert get_error(response)["code"] == expected_code
    assert expected_limit in get_error(response)["detail"]


@pytest.mark.parametrize(
    ("send_request", "expected_code", "expected_limit"), CASES.values(), ids=CASES
)
def test_request_past_limit_is_refused(user_client, send_request, expected_code, expected_limit):
    assert_refusal(send_request(user_client), expected_code, expected_limit)


def test_101st_job_of_a_day_is_refused(user_client, user):
    create_jobs(user, 99)

    assert post_job(user_client).status_code == 201
    assert_refusal(post_job(user_client), "daily_job_limit", "100")


def test_101st_proposal_of_a_day_is_refused(user_client, user, stranger):
    Proposal.objects.bulk_create(
        Proposal(job=job, freelancer=user, amount=300, commission_rate=0)
        for job in create_jobs(stranger, 99)
    )

    assert post_proposal(user_client, build_fixed_body()).status_code == 201
    assert_refusal(post_proposal(user_client, build_fixed_body()), "proposal_limit_reached", "100")


def test_socket_frame_over_32_kb_is_refused():
    with pytest.raises(APIException, match="32 KB"):
        parse_frame("x" * (32 * 1024 + 1))


@pytest.mark.django_db
def test_chat_message_over_4000_characters_is_refused():
    chat = create_chat()
    data = {"chat_id": str(chat.id), "client_id": str(chat.id), "text": "ا" * 4001}

    with pytest.raises(APIException, match="4000 characters"):
        handle_chat_event(chat.proposal.freelancer_id, "message.send", data)
