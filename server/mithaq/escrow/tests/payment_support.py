from dev.fake_gateway.cards import FakeCard
from dev.fake_gateway.models import FakeCharge
from mithaq.core.tests.support import create_idempotency_header


def build_card(number=FakeCard.MADA_APPROVED, **fields):
    card = {"expiry": "12/39", "security_code": "123", "holder_name": "نورة القحطاني"}
    return {**card, "number": str(number), **fields}


def build_order(number=FakeCard.MADA_APPROVED, **fields):
    return {"method": "mada", "expected_total": "307.50", "card": build_card(number), **fields}


def post_hire(client, proposal, number=FakeCard.MADA_APPROVED, headers=None, **fields):
    body = build_order(number, **{"proposal_version": proposal.version, **fields})
    return client.post(
        f"/proposals/{proposal.id}/hire", body, headers=headers or create_idempotency_header()
    )


def post_funding(client, contract, **fields):
    return client.post(
        f"/contracts/{contract.id}/payments",
        build_order(**fields),
        headers=create_idempotency_header(),
    )


def update_row(instance, **fields):
    type(instance).objects.filter(id=instance.id).update(**fields)


def reload_row(instance):
    return type(instance).objects.get(id=instance.id)


def count_gateway_charges():
    return FakeCharge.objects.filter(status="SUCCEEDED").count()
