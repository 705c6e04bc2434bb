from datetime import timedelta
from decimal import Decimal

from mithaq.core.business_time import get_business_date
from mithaq.proposals.terms import MilestoneTerms, ProposalTerms

COVER_LETTER = "سأقدّم لك ثلاثة مقترحات للشعار خلال أسبوع."


def build_milestone(amount="300", *, days=10):
    due_date = get_business_date() + timedelta(days=days)
    return {"title": "الشعار", "amount": amount, "due_date": due_date.isoformat()}


def build_fixed_body(*milestones):
    milestones = milestones or [build_milestone(), build_milestone(days=20)]
    return {"cover_letter": COVER_LETTER, "milestones": list(milestones)}


def build_hourly_body(hourly_rate="100", weekly_limit_hours=10):
    return {
        "cover_letter": COVER_LETTER,
        "hourly_rate": hourly_rate,
        "weekly_limit_hours": weekly_limit_hours,
    }


def build_terms():
    milestone = MilestoneTerms(title="الشعار", amount=Decimal(300), due_date=get_business_date())
    return ProposalTerms(cover_letter=COVER_LETTER, milestones=[milestone])


def get_result_ids(response):
    return [row["id"] for row in response.json()["results"]]
