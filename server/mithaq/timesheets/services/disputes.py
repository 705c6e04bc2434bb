"""The calls through which the disputes app holds and settles a week."""

from uuid import UUID

from django.db import transaction

from mithaq.accounts.models import User
from mithaq.chat.models import ContractEventKind
from mithaq.core.errors import ActionNotAllowedError
from mithaq.escrow.services.endings import split_escrow
from mithaq.timesheets.locks import lock_week
from mithaq.timesheets.models import Week, WeekStatus
from mithaq.timesheets.rules import WeekAction, require_week_action
from mithaq.timesheets.services.events import post_chat_event
from mithaq.timesheets.services.payouts import complete_ended_contract, settle_week
from mithaq.timesheets.services.review import lock_updated_week
from mithaq.timesheets.services.timer import finish_timer
from mithaq.timesheets.services.weeks import update_contract_summary


@transaction.atomic
def freeze_week(*, user: User, week_id: UUID, dispute_id: UUID) -> Week:
    """Hold the week's pay and fix its entries until `dispute_id` is ruled on."""
    week = lock_updated_week(week_id)
    require_week_action(week, user.id, WeekAction.DISPUTE)
    if not week.has_ended:
        finish_timer(week.contract)
        week.refresh_from_db(fields=["minutes"])
    week.status = WeekStatus.DISPUTED
    week.dispute_id = dispute_id
    week.save()
    post_chat_event(week.contract, ContractEventKind.DISPUTED)
    update_contract_summary(week.contract)
    return week


@transaction.atomic
def settle_frozen_week(*, week_id: UUID, percent_to_freelancer: int) -> Week:
    """Apply a ruling: 100 pays the week, 0 refunds it and any other value splits it."""
    week = lock_week(week_id)
    if week.status != WeekStatus.DISPUTED:
        raise ActionNotAllowedError(action="settle", status=week.status)
    split = split_escrow(amount=week.amount, percent_to_freelancer=percent_to_freelancer)
    post_chat_event(week.contract, ContractEventKind.DISPUTE_RESOLVED)
    week.split_percent_to_freelancer = percent_to_freelancer
    settle_week(week, released_amount=split.released_amount)
    update_contract_summary(week.contract)
    complete_ended_contract(week.contract)
    return week
