from django.core.management import call_command


def test_command_grants_operator_rights(user):
    call_command("set_operator", user.email)

    user.refresh_from_db()
    assert (user.is_staff, user.is_superuser) == (True, True)


def test_revoke_option_removes_operator_rights(operator):
    call_command("set_operator", operator.email, "--revoke")

    operator.refresh_from_db()
    assert (operator.is_staff, operator.is_superuser) == (False, False)
