from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.errors import CaseAlreadyClaimedError, CaseClosedError, CaseNotClaimedError
from mithaq.audit.models import Case
from mithaq.audit.services import claim_case
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import run_concurrently
from mithaq.disputes.models import Dispute
from mithaq.disputes.services import open_milestone_dispute, resolve_dispute
from mithaq.disputes.tests.builders import (
    OPENING,
    RULING,
    create_decidable_case,
    create_dispute,
    get_totals,
    reply_to_dispute,
)
from mithaq.escrow.services.release import approve_milestone, auto_release_milestone

pytestmark = pytest.mark.django_db(transaction=True)

TOTALS_BY_PERCENT = {0: (0, 0, 0, 300), 100: (0, 270, 30, 0)}


def apply_ruling(agent, case, percent):
    return resolve_dispute(
        agent=agent, case_id=case.id, percent_to_freelancer=percent, ruling=RULING
    )


def claim_and_rule(agent, case, percent):
    claim_case(agent=agent, case_id=case.id)
    return apply_ruling(agent, case, percent)


def test_only_one_of_two_agents_rules(dispute):
    reply_to_dispute(dispute)
    case = Case.objects.get()

    results = run_concurrently(
        *(
            partial(claim_and_rule, UserFactory(is_agent=True), case, percent)
            for percent in (0, 100)
        )
    )

    refusals = (CaseAlreadyClaimedError, CaseClosedError)
    [resolved_dispute] = [result for result in results if not isinstance(result, refusals)]
    assert get_totals() == TOTALS_BY_PERCENT[resolved_dispute.percent_to_freelancer]


def test_only_one_of_an_idle_holder_and_a_successor_rules(agent, dispute, settings, time_machine):
    case = create_decidable_case(agent, dispute)
    time_machine.move_to(timezone.now() + 2 * settings.CLAIM_IDLE_TIMEOUT)

    results = run_concurrently(
        partial(apply_ruling, agent, case, 0),
        partial(claim_and_rule, UserFactory(is_agent=True), case, 100),
    )

    refusals = (CaseNotClaimedError, CaseClosedError)
    [resolved_dispute] = [result for result in results if not isinstance(result, refusals)]
    assert get_totals() == TOTALS_BY_PERCENT[resolved_dispute.percent_to_freelancer]


def test_only_one_of_two_rulings_by_the_same_agent_applies(agent, dispute):
    case = create_decidable_case(agent, dispute)

    results = run_concurrently(*(partial(apply_ruling, agent, case, item) for item in (0, 100)))

    [resolved_dispute] = [result for result in results if not isinstance(result, CaseClosedError)]
    assert get_totals() == TOTALS_BY_PERCENT[resolved_dispute.percent_to_freelancer]


def test_simultaneous_openings_create_one_dispute(milestone):
    open_dispute = partial(open_milestone_dispute, milestone_id=milestone.id, **OPENING)
    parties = (milestone.contract.employer, milestone.contract.freelancer)

    results = run_concurrently(*(partial(open_dispute, user=party) for party in parties))

    assert {type(result) for result in results} == {Dispute, ActionNotAllowedError}
    assert Case.objects.count() == 1


def test_approval_auto_release_and_dispute_give_one_outcome(milestone, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=15))

    run_concurrently(
        partial(approve_milestone, user=milestone.contract.employer, milestone_id=milestone.id),
        partial(auto_release_milestone, milestone.id),
        partial(create_dispute, milestone),
    )

    assert (Dispute.objects.count(), get_totals()) in [(1, (300, 0, 0, 0)), (0, (0, 270, 30, 0))]
