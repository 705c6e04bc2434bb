from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("ledger", "0002_entry_earning_index"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="ledgerentry",
            index=models.Index(
                condition=models.Q(("type", "commission")),
                fields=["created_at"],
                name="entry_commission_index",
            ),
        ),
    ]
