from mithaq.accounts.models import User
from mithaq.profiles.models import EmployerProfile, FreelancerProfile


def get_freelancer_profile(user: User) -> FreelancerProfile:
    """A profile row exists only once something was written to it; until then it is unsaved."""
    return getattr(user, "freelancer_profile", None) or FreelancerProfile(user=user)


def get_employer_profile(user: User) -> EmployerProfile:
    return getattr(user, "employer_profile", None) or EmployerProfile(user=user)
