from uuid import uuid4

import pytest

from mithaq.accounts.services.blocks import block_user
from mithaq.discovery.services import erase_discovery_data
from mithaq.jobs.tests.factories import JobFactory
from mithaq.profiles.tests.factories import create_freelancer

FACTORIES = {"jobs": JobFactory, "freelancers": create_freelancer}
for_each_kind = pytest.mark.parametrize("kind", FACTORIES)


def save_item(client, kind):
    item_id = str(FACTORIES[kind]().id)
    client.put(f"/saved/{kind}/{item_id}")
    return item_id


def list_ids(client, kind):
    return [card["id"] for card in client.get(f"/saved/{kind}").json()["results"]]


@for_each_kind
def test_pages_run_from_the_latest_save(user_client, kind):
    item_ids = [save_item(user_client, kind) for _ in range(3)]

    first_page = user_client.get(f"/saved/{kind}?page_size=2").json()
    cards = first_page["results"] + user_client.get(first_page["next"]).json()["results"]

    assert [card["id"] for card in cards] == item_ids[::-1]


@for_each_kind
def test_saving_twice_keeps_one_entry(user_client, kind):
    item_id = save_item(user_client, kind)

    response = user_client.put(f"/saved/{kind}/{item_id}")

    assert response.status_code == 204
    assert user_client.get("/saved/ids").json()[kind] == [item_id]


@for_each_kind
def test_removal_affects_only_the_caller(user_client, create_client, stranger, kind):
    item_id = save_item(user_client, kind)
    other_client = create_client(stranger)
    other_client.put(f"/saved/{kind}/{item_id}")

    user_client.delete(f"/saved/{kind}/{item_id}")

    assert list_ids(user_client, kind) == []
    assert list_ids(other_client, kind) == [item_id]


@for_each_kind
def test_unknown_item_is_not_found(user_client, kind):
    assert user_client.put(f"/saved/{kind}/{uuid4()}").status_code == 404


@for_each_kind
def test_save_over_the_limit_is_refused(user_client, settings, kind):
    settings.MAX_SAVED_ITEMS = 1
    item_id = save_item(user_client, kind)

    response = user_client.put(f"/saved/{kind}/{FACTORIES[kind]().id}")

    assert response.status_code == 409
    assert list_ids(user_client, kind) == [item_id]


@for_each_kind
def test_list_takes_one_query(user_client, django_assert_num_queries, kind):
    for _ in range(3):
        save_item(user_client, kind)

    with django_assert_num_queries(1):
        user_client.get(f"/saved/{kind}")


def test_draft_of_another_user_cannot_be_saved(user_client):
    assert user_client.put(f"/saved/jobs/{JobFactory(status='draft').id}").status_code == 404


def test_filled_job_stays_in_the_list(user_client):
    user_client.put(f"/saved/jobs/{JobFactory(status='filled').id}")

    assert user_client.get("/saved/jobs").json()["results"][0]["status"] == "filled"


def test_freelancer_without_a_profile_can_be_saved(user_client, stranger):
    user_client.put(f"/saved/freelancers/{stranger.id}")

    assert list_ids(user_client, "freelancers") == [str(stranger.id)]


def test_block_hides_the_user_and_their_jobs(user_client, user, stranger):
    user_client.put(f"/saved/freelancers/{stranger.id}")
    user_client.put(f"/saved/jobs/{JobFactory(employer=stranger).id}")

    block_user(blocker=stranger, blocked=user)

    assert user_client.get("/saved/ids").json() == {"jobs": [], "freelancers": []}


def test_erasure_removes_everything_saved(user_client, user):
    save_item(user_client, "jobs")
    save_item(user_client, "freelancers")
    user_client.post("/saved-searches", {"search": "شعار"})

    erase_discovery_data(user_id=user.id)

    assert user_client.get("/saved/ids").json() == {"jobs": [], "freelancers": []}
    assert user_client.get("/saved-searches").json() == []
