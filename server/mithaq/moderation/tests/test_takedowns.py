from decimal import Decimal

import pytest

from mithaq.chat.tests.factories import create_chat, create_message
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.escrow.tests.builders import create_funded_contract
from mithaq.jobs.errors import RemovedJobRepostError
from mithaq.jobs.services import JobContent, create_job, update_job
from mithaq.jobs.tests.factories import JobFactory
from mithaq.moderation.tests.builders import (
    create_freelancer_message,
    create_sanction,
    uphold_appeal,
)
from mithaq.profiles.services.avatars import set_avatar
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.tests.factories import add_portfolio_item, create_freelancer, upload_image
from mithaq.proposals.tasks import decline_proposals_of_closed_jobs
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.reviews.tests.builders import create_visible_review

pytestmark = pytest.mark.django_db


def copy_content(job, **changes):
    fields = {"title": job.title, "description": job.description, "category": job.category}
    return JobContent(**{**fields, **changes}, budget_min=Decimal(100), budget_max=Decimal(200))


def get_first_message(client, message):
    return client.get(f"/chats/{message.chat_id}/messages").json()["results"][0]


@pytest.fixture
def freelancer():
    user = create_freelancer(bio="نبذة مخالفة", skills=["Figma"])
    set_avatar(user=user, file_id=upload_image(user).id)
    add_portfolio_item(user)
    return user


@pytest.fixture
def get_profile(guest_client):
    return lambda user: guest_client.get(f"/freelancers/{user.id}").json()


def test_removed_job_is_hidden_from_others(guest_client):
    job = JobFactory()

    create_sanction("job", job)

    assert guest_client.get(f"/jobs/{job.id}").status_code == 404
    assert guest_client.get("/jobs").json()["results"] == []


def test_owner_sees_removed_job_without_actions(create_client):
    job = JobFactory()

    create_sanction("job", job)

    reply = create_client(job.employer).get(f"/jobs/{job.id}").json()
    assert (reply["status"], reply["is_removed"], reply["allowed_actions"]) == ("closed", True, [])


def test_proposals_of_removed_job_are_declined():
    proposal = ProposalFactory()
    create_sanction("job", proposal.job)

    decline_proposals_of_closed_jobs()

    proposal.refresh_from_db()
    assert proposal.status == "declined"


def test_takedown_leaves_contract_of_filled_job_active():
    contract = create_funded_contract()

    create_sanction("job", contract.job)

    contract.refresh_from_db()
    assert (contract.job.status, contract.status) == ("filled", "active")


@pytest.mark.parametrize("suffix", ["", " .", "  \n!"])
def test_removed_job_cannot_be_posted_again(suffix):
    job = JobFactory()
    create_sanction("job", job)
    content = copy_content(job, description=job.description + suffix)

    with pytest.raises(RemovedJobRepostError):
        create_job(employer=job.employer, content=content)


def test_open_job_cannot_be_edited_into_removed_job():
    job = JobFactory()
    create_sanction("job", job)
    other_job = JobFactory(employer=job.employer, title="مشروع آخر مختلف تمامًا")
    content = copy_content(job, currency=other_job.currency)

    with pytest.raises(RemovedJobRepostError):
        update_job(job_id=other_job.id, employer=job.employer, content=content, status="open")


def test_corrected_job_can_be_posted():
    job = JobFactory()
    create_sanction("job", job)

    corrected = create_job(employer=job.employer, content=copy_content(job, description="وصف سليم"))

    assert corrected.status == "open"


def test_restored_job_is_visible_as_closed(guest_client):
    job = JobFactory()

    uphold_appeal(create_sanction("job", job))

    assert guest_client.get(f"/jobs/{job.id}").json()["status"] == "closed"


def test_restored_job_can_be_reposted():
    job = JobFactory()

    uphold_appeal(create_sanction("job", job))

    assert create_job(employer=job.employer, content=copy_content(job)).status == "open"


def test_removed_message_is_blank_in_a_new_chat_revision(create_client):
    message, recipient = create_freelancer_message()
    client = create_client(recipient)

    create_sanction("message", message, recipient)

    assert get_first_message(client, message)["text"] == ""
    assert client.get(f"/chats/{message.chat_id}").json()["revision"] == 1


def test_file_of_removed_message_is_not_served(create_client):
    chat = create_chat()
    sender, recipient = chat.proposal.freelancer, chat.proposal.job.employer
    message = create_message(chat, sender, "", file_id=upload_image(sender).id)
    client = create_client(recipient)
    url = get_first_message(client, message)["attachment"]["url"]

    create_sanction("message", message, recipient)

    assert client.get(url).status_code == 404


def test_restored_message_has_its_text_and_file(create_client):
    chat = create_chat()
    sender, recipient = chat.proposal.freelancer, chat.proposal.job.employer
    message = create_message(chat, sender, file_id=upload_image(sender).id)
    client = create_client(recipient)
    original = get_first_message(client, message)

    uphold_appeal(create_sanction("message", message, recipient))

    assert get_first_message(client, message) == original


def test_removed_review_is_excluded_from_the_rating(get_profile):
    review = create_visible_review()

    create_sanction("review", review)

    assert get_profile(review.target)["rating_count"] == 0


def test_restored_review_counts_again(get_profile):
    review = create_visible_review()

    uphold_appeal(create_sanction("review", review))

    assert get_profile(review.target)["rating_count"] == 1


def test_removed_profile_shows_only_the_marker(freelancer, get_profile):
    create_sanction("profile", freelancer)

    profile = get_profile(freelancer)
    assert profile["bio"] == ERASED_TEXT
    assert not any(profile[field] for field in ("headline", "skills", "avatar_url", "portfolio"))


def test_owner_of_removed_profile_gets_an_empty_bio(create_client, freelancer):
    create_sanction("profile", freelancer)

    profile = create_client(freelancer).get(f"/freelancers/{freelancer.id}").json()

    assert profile["bio"] == ""


def test_restored_profile_has_its_texts_photo_and_portfolio(freelancer, get_profile):
    uphold_appeal(create_sanction("profile", freelancer))

    profile = get_profile(freelancer)
    assert (profile["bio"], profile["skills"]) == ("نبذة مخالفة", ["Figma"])
    assert (profile["avatar_url"] != "", len(profile["portfolio"][0]["images"])) == (True, 1)


def test_restoring_keeps_texts_written_since(freelancer, get_profile):
    sanction = create_sanction("profile", freelancer)
    update_profile(user=freelancer, headline="عنوان جديد")

    uphold_appeal(sanction)

    assert get_profile(freelancer)["headline"] == "عنوان جديد"
