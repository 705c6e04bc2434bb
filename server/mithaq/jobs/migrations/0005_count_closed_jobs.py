from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Count, OuterRef, Subquery


def count_closed_jobs(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    closed_jobs = apps.get_model("jobs", "Job").objects.filter(status="closed")
    job_count = (
        closed_jobs.filter(employer_id=OuterRef("user_id"))
        .values("employer_id")
        .annotate(job_count=Count("id"))
        .values("job_count")
    )
    profiles = apps.get_model("profiles", "EmployerProfile").objects
    profiles.filter(user_id__in=closed_jobs.values("employer_id")).update(
        closed_job_count=Subquery(job_count)
    )


class Migration(migrations.Migration):
    dependencies = [
        ("jobs", "0004_removed_at"),
        ("profiles", "0002_closed_job_count"),
    ]

    operations = [migrations.RunPython(count_closed_jobs, migrations.RunPython.noop)]
