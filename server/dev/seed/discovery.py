from decimal import Decimal

from dev.seed.jobs import get_job
from dev.seed.people import get_person
from mithaq.discovery.services import save_freelancer, save_job, save_search, set_search_alerts
from mithaq.jobs.filters import JobFilters
from mithaq.jobs.models import Category


def seed_discovery() -> None:
    freelancer = get_person("freelancer")
    for key in ("children-book", "packaging", "cafe-brand"):
        save_job(user=freelancer, job_id=get_job(key).id)

    design_id = Category.objects.get(slug="design").id
    muted = save_search(user=freelancer, filters=JobFilters(search="تغليف", budget_type="fixed"))
    set_search_alerts(user=freelancer, search_id=muted.id, sends_alerts=False)
    for filters in (
        JobFilters(category_id=design_id, currency="SAR", budget_min=Decimal(1000)),
        JobFilters(search="هوية بصرية", category_id=design_id),
    ):
        save_search(user=freelancer, filters=filters)

    for handle in ("ahmed", "noura", "freelancer"):
        save_freelancer(user=get_person("employer"), freelancer_id=get_person(handle).id)
