from uuid import UUID

from mithaq.accounts.models import User
from mithaq.audit.models import Case
from mithaq.audit.services import claim_case


def claim_subject_case(*, agent: User, subject_id: UUID) -> UUID:
    case = Case.objects.get(subject_id=subject_id)
    claim_case(agent=agent, case_id=case.id)
    return case.id
