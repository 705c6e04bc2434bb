from mithaq.core.tests.support import get_error


def test_health_answers_when_database_and_cache_do(guest_client):
    assert guest_client.get("/health").status_code == 200


def test_unknown_path_gets_the_error_shape(guest_client):
    assert get_error(guest_client.get("/unknown"))["code"] == "not_found"


def test_oversized_json_body_is_refused_with_the_limit(guest_client):
    response = guest_client.post("/health", {"text": "a" * 1024 * 1024})

    assert (response.status_code, get_error(response)["params"]) == (413, {"limit_mb": 1})


def test_response_forbids_caching_by_default(guest_client):
    assert "no-store" in guest_client.get("/health")["Cache-Control"]


def test_accept_header_does_not_change_the_reply(guest_client):
    response = guest_client.get("/health", headers={"Accept": "text/csv"})

    assert (response.status_code, response["Content-Type"]) == (200, "application/json")
