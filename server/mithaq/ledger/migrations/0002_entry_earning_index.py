from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("ledger", "0001_initial"),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="ledgerentry",
            index=models.Index(
                condition=models.Q(type__in=("escrow_release", "hourly_payout", "commission")),
                fields=["wallet", "created_at"],
                include=("amount",),
                name="entry_earning_index",
            ),
        ),
    ]
