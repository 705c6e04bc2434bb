from decimal import Decimal

import factory
from django.utils import timezone

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.search import build_search_document
from mithaq.jobs.models import BudgetType, Category, Job, JobStatus


class CategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Category
        django_get_or_create = ["slug"]

    slug = "design"
    name_ar = "تصميم"
    name_en = "Design"


class JobFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Job

    employer = factory.SubFactory(UserFactory)
    title = "تصميم هوية بصرية لمقهى مختص"
    category = factory.SubFactory(CategoryFactory)
    skills = factory.LazyFunction(list)
    description = "نفتتح فرعنا الأول في الرياض ونحتاج شعارًا ودليل ألوان وتصاميم للأكواب والقائمة."
    budget_type = BudgetType.FIXED
    budget_min = Decimal("500.00")
    budget_max = Decimal("800.00")
    currency = "SAR"
    status = JobStatus.OPEN
    published_at = factory.LazyFunction(timezone.now)
    search_document = factory.LazyAttribute(
        lambda job: build_search_document(job.title, job.description, *job.skills)
    )


def build_job_body(**changes):
    """Return a valid body for POST /jobs."""
    return {
        "title": JobFactory.title,
        "category_id": str(CategoryFactory().id),
        "skills": ["تصميم شعارات", "Illustrator"],
        "description": JobFactory.description,
        "budget_type": "fixed",
        "budget_min": "500",
        "budget_max": "800",
        "currency": "SAR",
        "status": "open",
        **changes,
    }
