import pytest
from django.core.management import CommandError, call_command


def test_command_grants_agent_rights(user):
    call_command("set_agent", user.email.upper())

    user.refresh_from_db()
    assert user.is_agent


def test_command_revokes_agent_rights(agent):
    call_command("set_agent", agent.email, "--revoke")

    agent.refresh_from_db()
    assert not agent.is_agent


def test_unknown_email_is_named_in_the_error(db):
    with pytest.raises(CommandError, match="nobody@example"):
        call_command("set_agent", "nobody@example.com")
