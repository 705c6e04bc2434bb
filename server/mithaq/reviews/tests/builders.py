from django.utils import timezone

from mithaq.contracts.models import ContractStatus
from mithaq.contracts.tests.factories import ContractFactory
from mithaq.reviews.services import submit_review


def create_completed_contract(**fields):
    return ContractFactory(status=ContractStatus.COMPLETED, ended_at=timezone.now(), **fields)


def rate_freelancer(contract, stars=5, comment="عمل متقن وتسليم في الموعد."):
    return submit_review(
        author=contract.employer, contract_id=contract.id, stars=stars, comment=comment
    )


def rate_employer(contract, stars=4, comment="طلبات واضحة وردود سريعة."):
    return submit_review(
        author=contract.freelancer, contract_id=contract.id, stars=stars, comment=comment
    )


def create_visible_review(stars=5, **contract_fields):
    """Return the employer's review of a contract that both parties have rated."""
    contract = create_completed_contract(**contract_fields)
    review = rate_freelancer(contract, stars)
    rate_employer(contract)
    review.refresh_from_db()
    return review
