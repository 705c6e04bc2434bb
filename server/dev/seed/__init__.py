"""Sample data, created through the services. Each module covers one feature."""

from django.db import transaction


@transaction.atomic
def seed_marketplace() -> None:
    pass
