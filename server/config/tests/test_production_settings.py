import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings


def run_command(arguments, settings_module, **variables):
    # dev.environment has already put a value for every required variable in os.environ.
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": settings_module,
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "api.mithaq.example",
        "EMAIL_HOST": "smtp.mithaq.example",
        **variables,
    }
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in environment.items() if value is not None},
        capture_output=True,
        text=True,
    )


def run_deployment_check(settings_module, **variables):
    arguments = ["check", "--deploy", "--fail-level", "WARNING"]
    return run_command(arguments, settings_module, **variables)


@pytest.mark.parametrize("module", ["config.settings.production", "config.settings.console"])
def test_settings_pass_the_deployment_check(module):
    result = run_deployment_check(module)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name", ["ENCRYPTION_KEYS", "PAYMENT_GATEWAY_BACKEND", "OPERATOR_VAT_NUMBER"]
)
def test_production_refuses_to_start_without_a_required_variable(name):
    result = run_deployment_check("config.settings.production", **{name: None})

    assert f"Set the {name} environment variable" in result.stderr


@pytest.mark.parametrize(
    ("url_query", "is_prepared"), [("", True), ("disable_server_side_cursors=true", False)]
)
def test_statements_are_prepared_unless_a_pooler_is_configured(url_query, is_prepared):
    url = f"postgres://127.0.0.1/mithaq?{url_query}"

    result = run_command(["diffsettings"], "config.settings.production", DATABASE_URL=url)

    assert ("prepare_threshold" in result.stdout) is is_prepared
