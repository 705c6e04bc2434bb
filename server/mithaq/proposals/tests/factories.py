from datetime import timedelta
from decimal import Decimal

import factory

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.business_time import get_business_date
from mithaq.jobs.models import BudgetType
from mithaq.jobs.tests.factories import JobFactory
from mithaq.proposals.models import Invitation, Proposal, ProposalMilestone, ProposalStatus


class ProposalMilestoneFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ProposalMilestone

    seq = 1
    title = factory.LazyAttribute(lambda milestone: f"المرحلة {milestone.seq}")
    amount = Decimal("300.00")
    due_date = factory.LazyFunction(lambda: get_business_date() + timedelta(days=10))


class BaseProposalFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Proposal
        skip_postgeneration_save = True

    freelancer = factory.SubFactory(UserFactory)
    cover_letter = "صمّمت هويات لأربعة مقاهٍ في الرياض وجدة، وسأقدّم لك ثلاثة مقترحات للشعار."
    commission_rate = Decimal("0.10")

    @factory.post_generation
    def count_on_job(self, create, extracted):
        if create and self.status != ProposalStatus.WITHDRAWN:
            self.job.proposal_count += 1
            self.job.save(update_fields=["proposal_count"])


class ProposalFactory(BaseProposalFactory):
    """600 SAR as two milestones of 300."""

    job = factory.SubFactory(JobFactory)
    amount = Decimal("600.00")
    first_milestone = factory.RelatedFactory(ProposalMilestoneFactory, "proposal", seq=1)
    second_milestone = factory.RelatedFactory(ProposalMilestoneFactory, "proposal", seq=2)


class HourlyProposalFactory(BaseProposalFactory):
    """100 SAR an hour, 10 hours a week."""

    job = factory.SubFactory(JobFactory, budget_type=BudgetType.HOURLY)
    hourly_rate = Decimal("100.00")
    weekly_limit_hours = 10


class InvitationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Invitation

    job = factory.SubFactory(JobFactory)
    freelancer = factory.SubFactory(UserFactory)
