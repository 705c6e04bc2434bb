from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

from dev.seed import seed_marketplace
from mithaq.accounts.models import User


def connect_to_postgresql() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is unreachable at DATABASE_URL: {reason}") from error


def connect_to_redis() -> redis.Redis:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5)
    try:
        client.ping()
    except redis.RedisError as error:
        raise CommandError(f"Redis is unreachable at REDIS_URL: {error}") from error
    return client


def create_database(*, should_reset: bool) -> bool:
    """Create the database if it is absent, and return whether it was."""
    name = connection.settings_dict["NAME"]
    identifier = sql.Identifier(name)
    with connect_to_postgresql() as server:
        if should_reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return False
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        server.execute(statement.format(identifier))
        return True


class Command(BaseCommand):
    help = "Creates the database if it is absent, migrates it and seeds it once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--no-seed", action="store_true", help="Leave the database empty.")

    def handle(self, *args: Any, reset: bool, no_seed: bool, **options: Any) -> None:
        redis_client = connect_to_redis()
        if create_database(should_reset=reset):
            for key in redis_client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
                redis_client.delete(key)
        call_command("compile_translations")
        call_command("migrate", verbosity=0)
        if not no_seed and not User.objects.exists():
            self.stdout.write("Seeding the marketplace...")
            seed_marketplace()
