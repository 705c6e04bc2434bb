from uuid import uuid4

import factory

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.models import Case, CaseQueue
from mithaq.audit.services import claim_case


class CaseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Case

    queue = CaseQueue.VERIFICATION
    subject_id = factory.LazyFunction(uuid4)
    requester = factory.SubFactory(UserFactory)


def claim_subject_case(agent, subject):
    case = Case.objects.get(subject_id=subject.id, closed_at=None)
    claim_case(agent=agent, case_id=case.id)
    return case
