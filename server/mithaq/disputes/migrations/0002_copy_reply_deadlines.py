from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import OuterRef, Subquery


def copy_reply_deadlines(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    unanswered_disputes = apps.get_model("disputes", "Dispute").objects.filter(
        id=OuterRef("subject_id"), replied_at=None
    )
    open_cases = apps.get_model("audit", "Case").objects.filter(queue="dispute", closed_at=None)
    open_cases.update(reply_due_at=Subquery(unanswered_disputes.values("reply_due_at")))


class Migration(migrations.Migration):
    dependencies = [
        ("audit", "0003_reply_due_at"),
        ("disputes", "0001_initial"),
    ]

    operations = [migrations.RunPython(copy_reply_deadlines, migrations.RunPython.noop)]
