from functools import partial

import pytest

from mithaq.accounts.services.users import register_user
from mithaq.core.tests.support import get_error, run_concurrently
from mithaq.legal.acceptance import accept_terms, list_acceptances


@pytest.fixture
def user(db, settings):
    settings.TERMS_VERSION = "v1"
    return register_user(name="ريم", country="SA", email="reem@example.com")


def test_registration_accepts_the_current_version(create_client, user):
    assert create_client(user).get("/legal/acceptance").json()["is_accepted"] is True


def test_newer_version_needs_acceptance(create_client, user, settings):
    settings.TERMS_VERSION = "v2"

    status = create_client(user).get("/legal/acceptance").json()

    assert (status["is_accepted"], status["current_version"]) == (False, "v2")


def test_every_accepted_version_stays_on_record(create_client, user, settings):
    settings.TERMS_VERSION = "v2"
    accept_terms(user=user, version="v2")
    settings.TERMS_VERSION = "v3"

    status = create_client(user).post("/legal/acceptance", {"version": "v3"}).json()

    assert [acceptance["version"] for acceptance in status["acceptances"]] == ["v3", "v2", "v1"]


def test_replaced_version_cannot_be_accepted(create_client, user, settings):
    settings.TERMS_VERSION = "v3"

    response = create_client(user).post("/legal/acceptance", {"version": "v2"})

    assert get_error(response)["code"] == "terms_version_outdated"


@pytest.mark.django_db(transaction=True)
def test_concurrent_acceptances_are_recorded_once(user, settings):
    settings.TERMS_VERSION = "v2"
    operation = partial(accept_terms, user=user, version="v2")

    run_concurrently(operation, operation)

    user.refresh_from_db()
    assert [acceptance.version for acceptance in list_acceptances(user)] == ["v2", "v1"]
