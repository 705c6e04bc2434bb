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
def test_pages_run_from_the_latest_save(client, kind):
    item_ids = [save_item(client, kind) for _ in range(3)]

    first_page = client.get(f"/saved/{kind}?page_size=2").json()
    cards = first_page["results"] + client.get(first_page["next"]).json()["results"]

    assert [card["id"] for card in cards] == item_ids[::-1]


@for_each_kind
def test_saving_twice_keeps_one_entry(client, kind):
    item_id = save_item(client, kind)

    response = client.put(f"/saved/{kind}/{item_id}")

    assert response.status_code == 204
    assert client.get("/saved/ids").json()[kind] == [item_id]


@for_each_kind
def test_removal_affects_only_the_caller(client, create_client, stranger, kind):
    item_id = save_item(client, kind)
    other_client = create_client(stranger)
    other_client.put(f"/saved/{kind}/{item_id}")

    client.delete(f"/saved/{kind}/{item_id}")

    assert list_ids(client, kind) == []
    assert list_ids(other_client, kind) == [item_id]


@for_each_kind
def test_unknown_item_is_not_found(client, kind):
    assert client.put(f"/saved/{kind}/{uuid4()}").status_code == 404


@for_each_kind
def test_save_over_the_limit_is_refused(client, settings, kind):
    settings.MAX_SAVED_ITEMS = 1
    item_id = save_item(client, kind)

    response = client.put(f"/saved/{kind}/{FACTORIES[kind]().id}")

    assert response.status_code == 409
    assert list_ids(client, kind) == [item_id]


@for_each_kind
def test_list_takes_one_query(client, django_assert_num_queries, kind):
    for _ in range(3):
        save_item(client, kind)

    with django_assert_num_queries(1):
        client.get(f"/saved/{kind}")


def test_draft_of_another_user_cannot_be_saved(client):
    assert client.put(f"/saved/jobs/{JobFactory(status='draft').id}").status_code == 404


def test_filled_job_stays_in_the_list(client):
    client.put(f"/saved/jobs/{JobFactory(status='filled').id}")

    assert client.get("/saved/jobs").json()["results"][0]["status"] == "filled"


def test_freelancer_without_a_profile_can_be_saved(client, stranger):
    client.put(f"/saved/freelancers/{stranger.id}")

    assert list_ids(client, "freelancers") == [str(stranger.id)]


def test_block_hides_the_user_and_their_jobs(client, user, stranger):
    client.put(f"/saved/freelancers/{stranger.id}")
    client.put(f"/saved/jobs/{JobFactory(employer=stranger).id}")

    block_user(blocker=stranger, blocked=user)

    assert client.get("/saved/ids").json() == {"jobs": [], "freelancers": []}


def test_erasure_removes_everything_saved(client, user):
    save_item(client, "jobs")
    save_item(client, "freelancers")
    client.post("/saved-searches", {"search": "شعار"})

    erase_discovery_data(user_id=user.id)

    assert client.get("/saved/ids").json() == {"jobs": [], "freelancers": []}
    assert client.get("/saved-searches").json() == []
