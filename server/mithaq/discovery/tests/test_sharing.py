import pytest
from django.utils import timezone
from django.utils.html import escape

from mithaq.accounts.tests.factories import UserFactory
from mithaq.jobs.tests.factories import JobFactory

MARKUP = '"><b>مقهى</b>'


def test_job_page_has_a_preview_and_the_app_link(guest_client, settings):
    job = JobFactory()

    page = guest_client.get(f"/share/jobs/{job.id}").text

    assert f'<meta property="og:title" content="{job.title}" />' in page
    assert f'content="{settings.PUBLIC_URL}/share/jobs/{job.id}"' in page
    assert f'href="mithaq://jobs/{job.id}"' in page


@pytest.mark.parametrize("kind", ["jobs", "freelancers", "employers"])
def test_markup_stays_text(guest_client, kind):
    job = JobFactory(title=MARKUP, description=MARKUP, employer__name=MARKUP)
    item_id = job.id if kind == "jobs" else job.employer_id

    page = guest_client.get(f"/share/{kind}/{item_id}").text

    assert escape(MARKUP) in page
    assert "<b>" not in page


def test_draft_is_not_disclosed(guest_client):
    job = JobFactory(status="draft")

    response = guest_client.get(f"/share/jobs/{job.id}")

    assert response.status_code == 404
    assert job.title not in response.text


@pytest.mark.parametrize("kind", ["freelancers", "employers"])
def test_suspended_user_is_not_disclosed(guest_client, kind):
    user = UserFactory(suspended_at=timezone.now())

    response = guest_client.get(f"/share/{kind}/{user.id}")

    assert response.status_code == 404
    assert user.name not in response.text


def test_apple_association_names_the_app_and_its_paths(guest_client, settings):
    settings.APPLE_TEAM_ID = "TEAM123456"

    association = guest_client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.mithaq"], "components": [{"/": "/share/*"}, {"/": "/open/*"}]}
    ]


def test_android_association_names_the_app_and_its_certificates(guest_client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = guest_client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["package_name"] == "app.mithaq"
    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_association_is_absent_until_configured(guest_client, name):
    assert guest_client.get(f"/.well-known/{name}").status_code == 404
