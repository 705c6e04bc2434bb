"""The marketplace's users, their credentials and what each keeps alone."""

from io import BytesIO

from django.contrib.auth.hashers import make_password
from django.core import mail
from django.test import TestCase

from mithaq.accounts.models import CodePurpose
from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.services.codes import issue_code
from mithaq.accounts.services.credentials import request_address_change
from mithaq.accounts.services.email_sign_in import request_password_reset
from mithaq.accounts.services.phone_sign_in import request_sign_in_code, sign_in_by_phone
from mithaq.accounts.services.sessions import start_session
from mithaq.accounts.tests.factories import UserFactory
from mithaq.accounts.tests.support import PASSWORD, find_code, get_sms_code
from mithaq.discovery.services import save_freelancer, save_job, save_search
from mithaq.files.tests.images import create_image_bytes
from mithaq.invoices.billing import save_billing_details
from mithaq.invoices.tasks import issue_due_documents
from mithaq.jobs.filters import JobFilters
from mithaq.notifications.models import Notification
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.tests.factories import upload_image
from mithaq.verification.services import store_identity_image
from mithaq.wallet.tests.factories import (
    PayoutMethodFactory,
    add_available_earning,
    withdraw_amount,
)
from system_tests.access.private_data import IBANS, PRIVATE_TEXT

CLIENT_IP = "127.0.0.1"
USER_FIELDS = {
    "stranger": {},
    "employer": {},
    "freelancer": {"verify_status": "verified"},
    "case_holder": {"is_agent": True},
    "other_agent": {"is_agent": True},
    # Not a caller: the account that signs in, and that callers invite, save and block.
    "visitor": {},
}


def create_users():
    users = {
        name: UserFactory(phone=f"+96650123450{index}", password=make_password(PASSWORD), **fields)
        for index, (name, fields) in enumerate(USER_FIELDS.items())
    }
    update_profile(user=users["visitor"], headline="مترجمة قانونية")
    return users


def create_private_objects(users, open_job):
    employer, freelancer = users["employer"], users["freelancer"]
    save_job(user=freelancer, job_id=open_job.id)
    save_freelancer(user=employer, freelancer_id=freelancer.id)
    block_user(blocker=employer, blocked=UserFactory(name=PRIVATE_TEXT))
    save_billing_details(user=employer, company_name=PRIVATE_TEXT, vat_number="")
    issue_due_documents()
    add_available_earning(freelancer, job_title=PRIVATE_TEXT)
    method = PayoutMethodFactory(user=freelancer, number=IBANS[0], holder_name=PRIVATE_TEXT)
    return {
        "payout_method": method,
        "withdrawal": withdraw_amount(method),
        "saved_search": save_search(user=freelancer, filters=JobFilters(search=PRIVATE_TEXT)),
        "freelancer_notification": Notification.objects.filter(user=freelancer).first(),
    }


def get_last_email_code():
    return find_code(mail.outbox[-1].body)


def create_credentials(visitor):
    unregistered_phone = "+966559990000"
    with TestCase.captureOnCommitCallbacks(execute=True):
        request_password_reset(email=visitor.email, client_ip=CLIENT_IP)
        for phone in (visitor.phone, unregistered_phone):
            request_sign_in_code(phone=phone, locale="ar", client_ip=CLIENT_IP)
    registration = sign_in_by_phone(phone=unregistered_phone, code=get_sms_code(unregistered_phone))
    return {
        "password": PASSWORD,
        "visitor_email": visitor.email,
        "visitor_phone": visitor.phone,
        "refresh_token": start_session(user=visitor).refresh,
        "reset_code": get_last_email_code(),
        "sign_in_code": get_sms_code(visitor.phone),
        "registration_token": registration.registration_token,
    }


def create_own_values(user):
    """Return the values that differ by caller."""
    new_email, new_phone = f"{user.id}@example.org", user.phone.replace("+96650", "+96655")
    with TestCase.captureOnCommitCallbacks(execute=True):
        issue_code(purpose=CodePurpose.VERIFY_EMAIL, address=user.email, user=user, locale="ar")
    verification_code = get_last_email_code()
    with TestCase.captureOnCommitCallbacks(execute=True):
        for address in (new_email, new_phone):
            request_address_change(
                user=user, address=address, client_ip=CLIENT_IP, password=PASSWORD
            )
    if user.verify_status == "none":
        store_identity_image(user_id=user.id, side="front", source=BytesIO(create_image_bytes()))
    return {
        "own_image": str(upload_image(user).id),
        "own_verification_code": verification_code,
        "own_new_email": new_email,
        "own_email_code": get_last_email_code(),
        "own_new_phone": new_phone,
        "own_phone_code": get_sms_code(new_phone),
    }
