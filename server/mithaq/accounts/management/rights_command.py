from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user


class RightsCommand(BaseCommand):
    """Sets each of `flag_names` on the user with the given email, or clears them."""

    flag_names: list[str]

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the rights.")

    def handle(self, *args: Any, email: str, revoke: bool, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"No user has email={email}.")
        flags = dict.fromkeys(self.flag_names, not revoke)
        update_user(user=user, **flags)
        summary = " ".join(f"{name}={value}" for name, value in flags.items())
        self.stdout.write(f"{user.name} ({user.email}): {summary}")
