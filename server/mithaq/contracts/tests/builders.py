from datetime import timedelta
from uuid import uuid4

from mithaq.contracts.services.delivery import submit_work
from mithaq.contracts.services.settlement import freeze_milestone
from mithaq.core.business_time import get_business_date
from mithaq.escrow.tests.builders import create_funded_contract
from mithaq.notifications.models import Notification


def get_future_date(day_count):
    return get_business_date() + timedelta(days=day_count)


def create_funded_milestone(**proposal_fields):
    """The first of two milestones of 300 SAR. The second is pending."""
    return create_funded_contract(**proposal_fields).milestones.get(seq=1)


def submit_milestone(milestone, **submission_fields):
    fields = {"note": "أرفقت الشعار بصيغه الثلاث.", **submission_fields}
    submit_work(user=milestone.contract.freelancer, milestone_id=milestone.id, **fields)
    milestone.refresh_from_db()
    return milestone


def create_submitted_milestone(**proposal_fields):
    return submit_milestone(create_funded_milestone(**proposal_fields))


def dispute_milestone(milestone):
    return freeze_milestone(
        user=milestone.contract.employer, milestone_id=milestone.id, dispute_id=uuid4()
    )


def get_notified_users(notification_type):
    """One item per notification, so that a duplicate shows."""
    return [item.user for item in Notification.objects.filter(type=notification_type.code)]
