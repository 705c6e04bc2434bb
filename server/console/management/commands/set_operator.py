from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user


class Command(BaseCommand):
    help = "Lets a registered user sign in to the operator console."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the operator's rights.")

    def handle(self, *args: Any, email: str, revoke: bool, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"No user has email={email}.")
        update_user(user=user, is_staff=not revoke, is_superuser=not revoke)
        self.stdout.write(f"{user.name} ({user.email}): is_staff={user.is_staff}")
