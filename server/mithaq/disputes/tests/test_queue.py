from datetime import datetime, timedelta
from importlib import import_module

from django.apps import apps

from mithaq.audit.models import Case
from mithaq.disputes.services import add_statement
from mithaq.disputes.tests.builders import create_dispute, reply_to_dispute


def list_reply_deadlines(client):
    cases = client.get("/agent/cases", {"queue": "dispute"}).json()["results"]
    return [case["reply_due_at"] and datetime.fromisoformat(case["reply_due_at"]) for case in cases]


def test_unanswered_dispute_shows_its_reply_deadline(agent_client, dispute):
    assert list_reply_deadlines(agent_client) == [dispute.reply_due_at]


def test_reply_clears_the_deadline(agent_client, dispute):
    reply_to_dispute(dispute)

    assert list_reply_deadlines(agent_client) == [None]


def test_openers_statement_keeps_the_deadline(agent_client, dispute):
    add_statement(user=dispute.opened_by, dispute_id=dispute.id, text="أضيف دليلًا.")

    assert list_reply_deadlines(agent_client) == [dispute.reply_due_at]


def test_expired_deadline_is_omitted(create_client, agent, dispute, time_machine):
    time_machine.move_to(dispute.reply_due_at + timedelta(seconds=1))

    assert list_reply_deadlines(create_client(agent)) == [None]


def test_migration_copies_the_deadlines_of_unanswered_disputes(agent_client, dispute):
    reply_to_dispute(create_dispute())
    Case.objects.update(reply_due_at=None)
    migration = import_module("mithaq.disputes.migrations.0002_copy_reply_deadlines")

    migration.copy_reply_deadlines(apps, schema_editor=None)

    assert list_reply_deadlines(agent_client) == [dispute.reply_due_at, None]
