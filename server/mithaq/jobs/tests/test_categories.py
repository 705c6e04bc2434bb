from importlib import import_module

from django.apps import apps

from mithaq.jobs.models import Category


def test_guest_gets_migrated_categories_in_order(guest_client):
    # A transactional test empties the table, so this one runs the migration's function again.
    Category.objects.all().delete()
    import_module("mithaq.jobs.migrations.0002_categories").create_categories(apps, None)

    slugs = [category["slug"] for category in guest_client.get("/categories").json()]

    assert (len(slugs), slugs[0], slugs[-1]) == (8, "programming", "other")
