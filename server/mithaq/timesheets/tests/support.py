"""Times are in Asia/Riyadh. The contract of the fixtures starts on Sunday 7 March 2027."""

from datetime import datetime, timedelta

from django.conf import settings

from mithaq.core.tests.support import create_idempotency_header
from mithaq.ledger.models import Wallet
from mithaq.notifications.models import Notification
from mithaq.timesheets.services.entries import add_manual_entry

SUNDAY = datetime(2027, 3, 7, tzinfo=settings.BUSINESS_TIME_ZONE)
MONDAY = SUNDAY + timedelta(days=1)
WEDNESDAY = SUNDAY + timedelta(days=3)
NEXT_SUNDAY = SUNDAY + timedelta(days=7)
PAYOUT_MONDAY = SUNDAY + timedelta(days=8)


def log_time(contract, minutes, start=MONDAY):
    return add_manual_entry(
        user=contract.freelancer, contract_id=contract.id, start=start, minutes=minutes, note="Work"
    )


def post_action(client, path, body=None):
    return client.post(path, body, format="json", headers=create_idempotency_header())


def post_entry(client, contract, minutes, start=MONDAY):
    body = {"start": start.isoformat(), "minutes": minutes, "note": "Work"}
    return post_action(client, f"/contracts/{contract.id}/time-entries", body)


def put_entry_minutes(client, week, minutes):
    return client.put(f"/time-entries/{week.entries.get().id}", {"minutes": minutes, "note": ""})


def post_approval(client, week):
    return post_action(client, f"/weeks/{week.id}/approve", {"expected_minutes": week.minutes})


def fetch_timesheet(client, contract):
    return client.get(f"/contracts/{contract.id}/timesheet").json()


def fetch_contract(client, contract):
    return client.get(f"/contracts/{contract.id}").json()


def get_earnings(contract):
    wallet = Wallet.objects.filter(user=contract.freelancer).first()
    return str(wallet.balance) if wallet else "0.00"


def list_week_minutes(contract):
    return list(contract.weeks.order_by("start_date").values_list("minutes", flat=True))


def count_notifications(user, code):
    return Notification.objects.filter(user=user, type=code).count()
