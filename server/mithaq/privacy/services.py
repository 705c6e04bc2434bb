from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from mithaq.accounts.errors import CodeExpiredError
from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import CodePurpose, User
from mithaq.accounts.services.codes import consume_code, request_code
from mithaq.accounts.services.users import update_user
from mithaq.contracts.locks import lock_contract
from mithaq.core.errors import ActionNotAllowedError
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import Job
from mithaq.ledger.posting import lock_wallet
from mithaq.notifications.events import publish_change
from mithaq.notifications.services import notify_user
from mithaq.privacy.blockers import list_deletion_blockers
from mithaq.privacy.erasure.plan import erase_personal_data
from mithaq.privacy.messages import queue_deletion_notice
from mithaq.privacy.notification_types import DELETION_REQUESTED
from mithaq.privacy.ownership import select_party_contracts
from mithaq.privacy.selectors import get_deletion_due_time, select_users_past_grace_period

DELETION_RESOURCES = ["me", "withdrawals"]


@transaction.atomic
def request_deletion(*, user_id: UUID) -> User:
    """The caller has confirmed the user's identity. A repeated request keeps the first date."""
    user = lock_user(user_id)
    if user.deletion_requested_at is None:
        update_user(user=user, deletion_requested_at=timezone.now())
        notify_user(
            user_id=user.id,
            notification_type=DELETION_REQUESTED,
            payload={"due_date": get_deletion_due_time(user)},
        )
        publish_change(user_ids=[user.id], resources=DELETION_RESOURCES)
    return user


@transaction.atomic
def cancel_deletion(*, user_id: UUID) -> User:
    user = lock_user(user_id)
    if user.deleted_at is not None:
        raise ActionNotAllowedError(action="cancel_deletion", status="deleted")
    publish_change(user_ids=[user.id], resources=DELETION_RESOURCES)
    return update_user(user=user, deletion_requested_at=None)


def request_deletion_code(*, address: str, locale: str, client_ip: str) -> None:
    request_code(
        purpose=CodePurpose.DELETE_ACCOUNT,
        address=address,
        user=_find_user(address),
        locale=locale,
        client_ip=client_ip,
    )


def request_deletion_by_code(*, address: str, code: str) -> User:
    """Call it outside a transaction, as `consume_code` requires."""
    user = _find_user(address)
    consume_code(purpose=CodePurpose.DELETE_ACCOUNT, address=address, user=user, code=code)
    if user is None:
        raise CodeExpiredError
    return request_deletion(user_id=user.id)


@transaction.atomic
def delete_account_if_due(user_id: UUID) -> None:
    user = lock_user(user_id)
    if not select_users_past_grace_period().filter(id=user_id).exists():
        return
    # A deletion can wait for weeks, and meanwhile must not lock the other parties' rows.
    if list_deletion_blockers(user):
        return
    _lock_money_sources(user)
    if list_deletion_blockers(user):
        return

    queue_deletion_notice(user.email or user.phone, user.locale)
    erase_personal_data(user)


def _find_user(address: str) -> User | None:
    return User.objects.filter(Q(email=address) | Q(phone=address)).first()


def _lock_money_sources(user: User) -> None:
    """Wait for each transaction that can hire the user or move their money.

    A later one cannot: hiring refuses a party with deletion_requested_at, and every other credit
    comes from one of the deletion's blockers.
    """
    job_ids = Job.objects.filter(employer=user).values_list("id", flat=True)
    for job_id in sorted({*job_ids, *user.proposals.values_list("job_id", flat=True)}):
        lock_job(job_id)
    for contract_id in select_party_contracts(user).order_by("id").values_list("id", flat=True):
        lock_contract(contract_id)
    for currency in user.wallets.order_by("currency").values_list("currency", flat=True):
        lock_wallet(user_id=user.id, currency=currency)
