from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("contracts", "0001_initial"),
        ("escrow", "0001_initial"),
        ("jobs", "0006_published_index"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="payment",
            index=models.Index(fields=["settled_at"], name="payment_settlement_index"),
        ),
        migrations.AddIndex(
            model_name="refund",
            index=models.Index(fields=["settled_at"], name="refund_settlement_index"),
        ),
    ]
