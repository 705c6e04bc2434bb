from django.db.models import F, QuerySet

from mithaq.accounts.models import User
from mithaq.accounts.selectors import select_blocked_user_ids
from mithaq.core.search import build_search_query
from mithaq.discovery.models import SavedSearch
from mithaq.jobs.models import Job
from mithaq.jobs.selectors import get_visible_jobs
from mithaq.profiles.models import FreelancerProfile
from mithaq.profiles.selectors import HAS_PUBLIC_USER, get_freelancer_profile
from mithaq.profiles.skills import get_skill_names


def list_saved_jobs(user: User) -> QuerySet[Job]:
    """A closed or filled job stays, so that the user sees what became of it."""
    jobs = get_visible_jobs(user).exclude(employer_id__in=select_blocked_user_ids(user.id))
    saved_jobs = jobs.filter(saves__user=user).annotate(saved_at=F("saves__created_at"))
    return saved_jobs.order_by("-saved_at", "-id")


def list_saved_freelancers(user: User) -> QuerySet[FreelancerProfile]:
    return (
        FreelancerProfile.objects.filter(HAS_PUBLIC_USER, saves__user=user)
        .exclude(user_id__in=select_blocked_user_ids(user.id))
        .annotate(saved_at=F("saves__created_at"))
        .order_by("-saved_at", "-user_id")
    )


def list_saved_searches(user: User) -> QuerySet[SavedSearch]:
    return SavedSearch.objects.filter(user=user).order_by("-created_at", "-id")


def build_skills_query(user: User) -> str:
    """Return a `tsquery` literal for any skill of `user` in either language, or "" without one."""
    skills = get_freelancer_profile(user).skills
    queries = {build_search_query(name) for skill in skills for name in get_skill_names(skill)}
    return " | ".join(f"({query})" for query in sorted(queries) if query)
