from contextlib import suppress
from datetime import timedelta

from django.utils import timezone
from hypothesis import strategies as st

from mithaq.timesheets import errors
from mithaq.timesheets.models import Timer
from mithaq.timesheets.rules import can_log_time
from mithaq.timesheets.services.entries import delete_entry, reduce_entry
from mithaq.timesheets.services.lifecycle import (
    end_hourly_contract,
    pause_contract,
    resume_contract,
)
from mithaq.timesheets.services.review import approve_week, query_week, reply_to_query
from mithaq.timesheets.services.timer import start_timer, stop_timer
from mithaq.timesheets.tests.support import log_time
from system_tests.money_machine.base import BaseMoneyMachine, register_step

# The steps request time without regard to the cap, so that these guards are tested too.
TIME_REFUSALS = (
    errors.TimeEntryOverlapError,
    errors.TimerAlreadyRunningError,
    errors.WeekClosedError,
    errors.WeeklyCapExceededError,
)


class TimesheetSteps(BaseMoneyMachine):
    def load_offers(self):
        super().load_offers()
        timed_contract_ids = set(Timer.objects.values_list("contract_id", flat=True))
        for contract in self.contracts:
            if contract.type == "hourly" and can_log_time(contract, self.freelancer.id):
                self.add_offer("time.log", self.freelancer, contract)
            if contract.id in timed_contract_ids:
                self.add_offer("timer.stop", self.freelancer, contract)

    @register_step("time.log", weight=4, minutes=st.sampled_from([50, 1, 181, 360]))
    def log_time(self, user, contract, minutes):
        start = timezone.now()
        self.clock.shift(timedelta(minutes=minutes))
        try:
            log_time(contract, minutes, start)
        except TIME_REFUSALS:
            return "time refused"
        return "time logged"

    @register_step("time.log", weight=2, elapsed_seconds=st.sampled_from([3_030, 59, 30_000]))
    def start_timer(self, user, contract, elapsed_seconds):
        try:
            start_timer(user=user, contract_id=contract.id, note="")
        except TIME_REFUSALS:
            return "time refused"
        self.clock.shift(timedelta(seconds=elapsed_seconds))
        return "timer started"

    @register_step("timer.stop", weight=2)
    def stop_timer(self, user, contract):
        stop_timer(user=user, contract_id=contract.id)

    @register_step("week.edit_entries", weight=2, should_delete=st.booleans())
    def reduce_entry(self, user, week, should_delete):
        entry = week.entries.first()
        if should_delete:
            delete_entry(user=user, entry_id=entry.id)
        else:
            reduce_entry(user=user, entry_id=entry.id, minutes=max(entry.minutes // 3, 1), note="")

    @register_step("week.approve", weight=2)
    def approve_week(self, user, week):
        # A timer that has passed its deadline adds minutes that the employer has not seen.
        with suppress(errors.WeekChangedError):
            approve_week(user=user, week_id=week.id, expected_minutes=week.minutes)

    @register_step("week.query", weight=3)
    def query_week(self, user, week):
        query_week(user=user, week_id=week.id, text="Why so long?")

    @register_step("week.reply", weight=2)
    def reply_to_query(self, user, week):
        reply_to_query(user=user, week_id=week.id, text="Two revisions.")

    @register_step("contract.pause")
    def pause_contract(self, user, contract):
        pause_contract(user=user, contract_id=contract.id)

    @register_step("contract.resume", weight=6)
    def resume_contract(self, user, contract):
        resume_contract(user=user, contract_id=contract.id)

    @register_step("contract.end_hourly")
    def end_hourly_contract(self, user, contract):
        end_hourly_contract(user=user, contract_id=contract.id)
