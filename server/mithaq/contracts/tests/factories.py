from datetime import timedelta
from decimal import Decimal

import factory
from django.utils import timezone

from mithaq.contracts.models import Contract, ContractStatus, Milestone
from mithaq.core.business_time import get_business_date
from mithaq.jobs.models import JobStatus
from mithaq.proposals.models import ProposalStatus
from mithaq.proposals.tests.factories import ProposalFactory


class ContractFactory(factory.django.DjangoModelFactory):
    """An active contract with no milestones and nothing in escrow."""

    class Meta:
        model = Contract

    proposal = factory.SubFactory(
        ProposalFactory, status=ProposalStatus.HIRED, job__status=JobStatus.FILLED
    )
    proposal_version = factory.SelfAttribute("proposal.version")
    job = factory.SelfAttribute("proposal.job")
    employer = factory.SelfAttribute("job.employer")
    freelancer = factory.SelfAttribute("proposal.freelancer")
    type = factory.SelfAttribute("job.budget_type")
    currency = factory.SelfAttribute("job.currency")
    commission_rate = factory.SelfAttribute("proposal.commission_rate")
    hourly_rate = factory.SelfAttribute("proposal.hourly_rate")
    weekly_limit_hours = factory.SelfAttribute("proposal.weekly_limit_hours")
    status = ContractStatus.ACTIVE
    started_at = factory.LazyFunction(timezone.now)


class MilestoneFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Milestone

    contract = factory.SubFactory(ContractFactory)
    seq = factory.LazyAttribute(lambda milestone: milestone.contract.milestones.count() + 1)
    title = "الشعار ودليل الألوان"
    amount = Decimal("300.00")
    due_date = factory.LazyFunction(lambda: get_business_date() + timedelta(days=10))
