from django.utils import timezone

from mithaq.escrow.tests.builders import create_funded_hourly_contract
from mithaq.timesheets.services.review import query_week
from mithaq.timesheets.services.weeks import record_entry


def create_logged_week(minutes=360):
    """The current week of a contract at 100 SAR an hour, on any weekday and at any hour."""
    contract = create_funded_hourly_contract()
    entry = record_entry(
        contract=contract, start=timezone.now(), minutes=minutes, note="Orders", is_manual=True
    )
    return entry.week


def create_queried_week(minutes=360):
    week = create_logged_week(minutes)
    query_week(user=week.contract.employer, week_id=week.id, text="Why so long?")
    week.refresh_from_db()
    return week
