from datetime import timedelta

from django.utils import timezone

from mithaq.jobs.tests.factories import JobFactory


def get_feed_ids(client, **parameters):
    """Follow `next` to the last page."""
    page = client.get("/jobs", parameters).json()
    cards = page["results"]
    while page["next"]:
        page = client.get(page["next"]).json()
        cards += page["results"]
    return [card["id"] for card in cards]


def get_ids(*jobs):
    return [str(job.id) for job in jobs]


def create_job_aged(days, **fields):
    return JobFactory(published_at=timezone.now() - timedelta(days=days), **fields)
