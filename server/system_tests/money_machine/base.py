"""The machine's state, its clock and the invariants that Hypothesis checks after every step."""

from collections.abc import Callable
from contextlib import ExitStack
from dataclasses import dataclass
from datetime import timedelta

import time_machine
from django.db import connection, transaction
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule

from mithaq.accounts.tests.factories import UserFactory
from mithaq.contracts.models import Contract
from mithaq.contracts.rules import get_contract_actions, get_milestone_actions
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.timesheets.rules import get_week_actions
from mithaq.timesheets.tests.support import WEDNESDAY
from system_tests.money_machine import invariants
from system_tests.periodic_tasks import assert_no_logged_error

CURRENCIES = ("SAR", "EGP")
UNUSED_STEP_WEIGHT = 2


@dataclass(frozen=True)
class Step:
    method: Callable
    offer_name: str
    weight: int
    strategies: dict


STEPS = {}


def register_step(offer_name, *, weight=1, **strategies):
    """The method gets an offer's user and subject, and a value from each of `strategies`.

    It may return the name of its outcome, by default its own name.
    """

    def register_method(method):
        STEPS[method.__name__] = Step(method, offer_name, weight, strategies)
        return method

    return register_method


class BaseMoneyMachine(RuleBasedStateMachine):
    """A step takes an action that the server offers, so an unexpected refusal fails too."""

    def __init__(self, *, outcomes, caplog):
        super().__init__()
        self.outcomes, self.caplog = outcomes, caplog
        self.contexts = ExitStack()
        self.contexts.enter_context(transaction.atomic())
        travel = time_machine.travel(WEDNESDAY.timestamp(), tick=False)
        self.clock = self.contexts.enter_context(travel)
        self.employer, self.freelancer = UserFactory.create_batch(2, verify_status="verified")
        self.parties = (self.employer, self.freelancer)
        self.contracts = []
        self.used_step_names = set()
        # Maps an action's name to the (user, subject) pairs that may take it.
        self.offers = {}

    def teardown(self):
        transaction.set_rollback(True)
        self.contexts.close()
        self.caplog.clear()

    @rule(data=st.data())
    def take_step(self, data):
        """One weighted rule: with a rule per step, a short run misses the longer sequences."""
        names = [
            name
            for name, step in STEPS.items()
            if step.offer_name in self.offers
            for _ in range(step.weight)
        ]
        unused_names = [name for name in names if name not in self.used_step_names]
        name = data.draw(st.sampled_from(names + unused_names * UNUSED_STEP_WEIGHT), label="step")
        step = STEPS[name]
        user, subject = data.draw(st.sampled_from(self.offers[step.offer_name]), label="offer")
        arguments = data.draw(st.fixed_dictionaries(step.strategies), label="arguments")

        outcome = step.method(self, user, subject, **arguments)

        self.used_step_names.add(name)
        self.outcomes.update({name, outcome or name})
        self.reload_state()

    def add_offer(self, name, user, subject):
        self.offers.setdefault(name, []).append((user, subject))

    def reload_state(self):
        # Distinct creation times keep the order of the offers, and so a seed's steps, stable.
        self.clock.shift(timedelta(microseconds=1))
        self.load_contracts()
        self.offers = {}
        self.load_offers()

    def load_contracts(self):
        contracts = Contract.objects.prefetch_related("milestones", "amendments", "weeks__entries")
        self.contracts = list(contracts.order_by("created_at"))

    def load_offers(self):
        for contract in self.contracts:
            weeks = sorted(contract.weeks.all(), key=lambda week: week.start_date)
            for user in self.parties:
                for action in get_contract_actions(contract, user.id):
                    self.add_offer(f"contract.{action}", user, contract)
                for milestone in contract.milestones.all():
                    for action in get_milestone_actions(milestone, user.id):
                        self.add_offer(f"milestone.{action}", user, milestone)
                for week in weeks:
                    for action in get_week_actions(week, user.id):
                        self.add_offer(f"week.{action}", user, week)

    @invariant()
    def check_ledger(self):
        # Fires the deferred triggers, which a commit would.
        connection.check_constraints()
        for currency in {contract.currency for contract in self.contracts}:
            invariants.assert_balance_equation(self.contracts, currency)
        invariants.assert_escrow_matches_work(self.contracts)
        invariants.assert_weeks_match_entries(self.contracts)
        invariants.assert_no_pending_earning_was_withdrawn()
        assert find_discrepancies() == []
        assert_no_logged_error(self.caplog)
