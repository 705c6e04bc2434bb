from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("audit", "0002_other_parties")]

    operations = [
        migrations.AddField(
            model_name="case", name="reply_due_at", field=models.DateTimeField(null=True)
        )
    ]
