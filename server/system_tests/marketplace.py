"""A marketplace in which every periodic task gets work during the three days after START_TIME."""

from datetime import timedelta
from io import BytesIO

import time_machine
from django.utils import timezone

from dev.backends.payout import DELAYED_SUFFIX, FAILING_SUFFIX
from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.models import CodePurpose, OneTimeCode, SecurityNotice
from mithaq.accounts.tests.factories import UserFactory
from mithaq.chat.tests.factories import create_chat, create_message
from mithaq.contracts.tests.builders import create_funded_milestone, create_submitted_milestone
from mithaq.discovery.notification_types import SAVED_SEARCH_MATCHED
from mithaq.discovery.services import save_search
from mithaq.disputes.tests.builders import create_dispute
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.services.status_checks import cancel_payment
from mithaq.escrow.tests.builders import create_funded_hourly_contract, pay_hire
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.files.tests.images import create_image_bytes
from mithaq.jobs.filters import JobFilters
from mithaq.jobs.tests.factories import JobFactory
from mithaq.notifications.models import Notification
from mithaq.notifications.tests.factories import DeviceFactory
from mithaq.privacy.services import request_deletion
from mithaq.proposals.tests.factories import InvitationFactory, ProposalFactory
from mithaq.reviews.tests.builders import create_completed_contract, rate_freelancer
from mithaq.timesheets.services.timer import start_timer
from mithaq.timesheets.tests.builders import create_logged_week, create_queried_week
from mithaq.timesheets.tests.support import SUNDAY
from mithaq.verification.models import DocumentSide
from mithaq.verification.services import store_identity_image
from mithaq.wallet.tests.factories import IBAN, PayoutMethodFactory, withdraw_amount
from system_tests.periodic_tasks import run_periodic_tasks

START_TIME = SUNDAY + timedelta(hours=12)
END_TIME = START_TIME + timedelta(days=3)


def travel_back(*, days):
    return time_machine.travel((START_TIME - timedelta(days=days)).timestamp(), tick=False)


def populate_marketplace():
    create_running_deadlines()
    with travel_back(days=0):
        run_periodic_tasks()
        create_unsettled_money()
        create_unsent_messages()


def create_running_deadlines():
    with travel_back(days=13.5):
        create_submitted_milestone()
        rate_freelancer(create_completed_contract())
    with travel_back(days=9):
        create_funded_milestone()
        create_completed_contract()
    with travel_back(days=6):
        create_submitted_milestone()
        create_queried_week()
        create_logged_week()
        StoredFileFactory()
        request_deletion(user_id=UserFactory().id)
    with travel_back(days=1.5):
        create_dispute()
    with travel_back(days=0.5):
        image = BytesIO(create_image_bytes())
        store_identity_image(user_id=UserFactory().id, side=DocumentSide.FRONT, source=image)


def create_unsettled_money():
    pay_hire(ProposalFactory(), FakeCard.TIMEOUT_THEN_SUCCESS)
    pay_hire(ProposalFactory(), FakeCard.TIMEOUT_THEN_FAILURE)
    cancel_payment(payment_id=pay_hire(ProposalFactory(), FakeCard.SUCCESS_AFTER_EXPIRY).id)
    milestone = create_funded_milestone(card=FakeCard.REFUND_REFUSED)
    refund_milestone(user=milestone.contract.freelancer, milestone_id=milestone.id)
    contract = create_funded_hourly_contract()
    start_timer(user=contract.freelancer, contract_id=contract.id, note="")
    with travel_back(days=4):
        milestone = create_submitted_milestone(freelancer__verify_status="verified")
        approve_milestone(user=milestone.contract.employer, milestone_id=milestone.id)
    for suffix in (DELAYED_SUFFIX, FAILING_SUFFIX):
        number = IBAN[:-4] + suffix
        withdraw_amount(PayoutMethodFactory(user=milestone.contract.freelancer, number=number))


def create_unsent_messages():
    user = DeviceFactory().user
    save_search(user=user, filters=JobFilters(currency="EGP"))
    job = JobFactory(currency="EGP")
    InvitationFactory(job=job, freelancer=user, status="queued")
    ProposalFactory(job__status="closed", freelancer=user)
    chat = create_chat(freelancer=user)
    create_message(chat, chat.proposal.job.employer)
    OneTimeCode.objects.create(
        purpose=CodePurpose.SIGN_IN,
        address="+966501234567",
        is_delivery_pending=True,
        expires_at=END_TIME + timedelta(minutes=1),
    )
    OneTimeCode.objects.create(
        purpose=CodePurpose.SIGN_IN,
        address="+966501234568",
        is_delivery_pending=False,
        expires_at=START_TIME,
    )
    # Notifications whose delivery task the broker lost.
    SecurityNotice.objects.create(
        address="+966501234569", locale="en", subject="Password changed", advice="Contact support."
    )
    payload = {"job_id": str(job.id), "job_title": job.title, "employer_name": job.employer.name}
    for notification_type in (SAVED_SEARCH_MATCHED.code, "invitation_received"):
        Notification.objects.create(
            user=user,
            type=notification_type,
            payload=payload,
            push_state="pending",
            next_attempt_at=timezone.now(),
        )
