"""The sample reviews of reviews.toml."""

from datetime import timedelta

import time_machine
from django.conf import settings
from django.utils import timezone

from dev.seed.contracts import get_contract
from dev.seed.samples import load_samples
from mithaq.reviews.services import publish_due_review, submit_review

SAMPLE_REVIEWS = load_samples("reviews.toml")
REVIEW_DELAYS = {"employer": timedelta(hours=5), "freelancer": timedelta(hours=26)}


def seed_reviews() -> None:
    now = timezone.now()
    for key, reviews in SAMPLE_REVIEWS.items():
        contract = get_contract(key)
        if contract.ended_at is None:
            raise ValueError(f"Contract key={key} has not ended.")
        for role, review in reviews.items():
            with time_machine.travel(contract.ended_at + REVIEW_DELAYS[role]):
                submit_review(author=getattr(contract, role), contract_id=contract.id, **review)
        with time_machine.travel(min(now, contract.ended_at + settings.REVIEW_WINDOW)):
            publish_due_review(contract.id)
