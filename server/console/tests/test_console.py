import pytest
from django.contrib import admin
from django.urls import reverse

from mithaq.audit.models import AuditRecord
from mithaq.escrow.tests.builders import create_funded_contract


def get_list_url(model):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")


@pytest.mark.parametrize("model", admin.site._registry)
def test_every_list_opens(console_client, model):
    create_funded_contract()

    assert console_client.get(get_list_url(model)).status_code == 200


def test_agent_cannot_open_the_console(client, agent):
    client.force_login(agent)

    assert client.get("/admin/").status_code == 302


def test_payment_cannot_be_changed(console_client):
    payment = create_funded_contract().payments.get()

    response = console_client.post(f"/admin/escrow/payment/{payment.id}/change/", {"amount": "1"})

    assert response.status_code == 403


def test_payment_page_hides_the_gateway_reference(console_client):
    payment = create_funded_contract().payments.get()

    response = console_client.get(f"/admin/escrow/payment/{payment.id}/change/")

    assert (response.status_code, payment.gateway_ref in response.text) == (200, False)


def test_operator_grants_agent(console_client, user):
    console_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_agent": "on"})

    user.refresh_from_db()
    assert user.is_agent


def test_granting_agent_is_audited(console_client, operator, user):
    console_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_agent": "on"})

    assert AuditRecord.objects.get(subject_id=user.id).actor == operator


def test_repeated_sign_in_attempts_are_throttled(client, operator, settings):
    credentials = {"username": operator.email, "password": "incorrect"}
    for _ in range(min(settings.PASSWORD_LIMITS_PER_ACCOUNT.values())):
        client.post("/admin/login/", credentials)

    assert "Too many attempts" in client.post("/admin/login/", credentials).text
