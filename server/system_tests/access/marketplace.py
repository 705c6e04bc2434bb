"""One employer and one freelancer with an object in every state that a matrix row needs."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import time_machine
from django.conf import settings
from django.db import connection
from django.test import Client, TestCase

from mithaq.accounts.models import User
from mithaq.accounts.services.sessions import start_session
from system_tests.access import accounts, cases, work

# A Wednesday, so that the week has room for time entries on both sides.
BUILD_TIME = datetime(2027, 3, 3, 9, tzinfo=UTC)
# After the interval between one-time codes, and before their expiry.
REQUEST_TIME = BUILD_TIME + timedelta(minutes=4, seconds=30)


@dataclass(frozen=True)
class Marketplace:
    users: dict[str, User]
    access_tokens: dict[str, str]
    values: dict[str, str]
    own_values: dict[str, dict[str, str]]
    private_ids: set[str]
    client: Client

    def get_values(self, caller):
        """A guest has no account, and sends the stranger's values."""
        return self.values | self.own_values.get(caller, self.own_values["stranger"])


def get_ids(objects):
    return {name: str(instance.id) for name, instance in objects.items()}


@time_machine.travel(BUILD_TIME)
def build_marketplace():
    users = accounts.create_users()
    employer, freelancer, visitor = users["employer"], users["freelancer"], users["visitor"]
    with TestCase.captureOnCommitCallbacks(execute=True):
        public_objects = work.create_public_objects(employer, freelancer)
        private_objects = {
            **work.create_offers(employer, freelancer),
            **work.create_fixed_contracts(employer, freelancer),
            **work.create_hourly_contracts(employer, freelancer),
            **work.create_completed_contracts(employer, freelancer),
            **accounts.create_private_objects(users, public_objects["open_job"]),
            **cases.create_cases(users),
        }
    ids = get_ids(users | public_objects | private_objects)
    marketplace = Marketplace(
        users=users,
        access_tokens={name: start_session(user=user).access for name, user in users.items()},
        values={
            **ids,
            **accounts.create_credentials(visitor),
            "legal_page": "terms",
            "terms_version": settings.TERMS_VERSION,
            "job_description": public_objects["open_job"].description,
            "due_date": (BUILD_TIME + timedelta(days=20)).date().isoformat(),
            "entry_start": (BUILD_TIME - timedelta(days=2)).isoformat(),
        },
        own_values={name: accounts.create_own_values(user) for name, user in users.items()},
        private_ids={ids[name] for name in private_objects if name != "proposal_job"},
        client=Client(raise_request_exception=False),
    )
    connection.check_constraints()
    return marketplace
