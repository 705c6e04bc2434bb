import pytest


def create_search(client, **filters):
    return client.post("/saved-searches", filters)


def test_search_keeps_its_text_and_filters(user_client):
    search_id = create_search(user_client, search="شعار", currency="SAR", budget_min="٥٠٠").json()[
        "id"
    ]

    assert user_client.get("/saved-searches").json() == [
        {
            "id": search_id,
            "sends_alerts": True,
            "search": "شعار",
            "category_id": None,
            "employer_id": None,
            "budget_type": None,
            "currency": "SAR",
            "budget_min": "500.00",
            "budget_max": None,
            "posted_within_days": None,
        }
    ]


def test_another_spelling_is_the_same_search(user_client):
    search_id = create_search(user_client, search="إدارة Excel").json()["id"]

    assert create_search(user_client, search=" اداره  excel").json()["id"] == search_id


@pytest.mark.parametrize("filters", [{"budget_min": "5"}, {"search": "a" * 201}, {"search": "\0"}])
def test_filters_that_the_feed_refuses_are_refused(user_client, filters):
    assert create_search(user_client, **filters).status_code == 400


def test_search_over_the_limit_is_refused(user_client, settings):
    settings.MAX_SAVED_SEARCHES = 1
    create_search(user_client, search="شعار")

    response = create_search(user_client, search="ترجمة")

    assert response.status_code == 409
    assert len(user_client.get("/saved-searches").json()) == 1


def test_alerts_can_be_turned_off(user_client):
    search_id = create_search(user_client, search="شعار").json()["id"]

    user_client.put(f"/saved-searches/{search_id}", {"sends_alerts": False})

    assert user_client.get("/saved-searches").json()[0]["sends_alerts"] is False


def test_deleted_search_leaves_the_list(user_client):
    search_id = create_search(user_client, search="شعار").json()["id"]

    user_client.delete(f"/saved-searches/{search_id}")

    assert user_client.get("/saved-searches").json() == []


@pytest.mark.parametrize("method", ["put", "delete"])
def test_stranger_cannot_change_a_search(user_client, create_client, stranger, method):
    search_id = create_search(user_client, search="شعار").json()["id"]
    send_request = getattr(create_client(stranger), method)

    assert send_request(f"/saved-searches/{search_id}", {"sends_alerts": False}).status_code == 404
