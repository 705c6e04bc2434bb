from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("jobs", "0002_categories")]

    operations = [
        # By default a row over 2 KB is compressed, and a search would decompress each one it reads.
        migrations.RunSQL(
            "ALTER TABLE jobs_job SET (toast_tuple_target = 8160)",
            "ALTER TABLE jobs_job RESET (toast_tuple_target)",
        ),
    ]
