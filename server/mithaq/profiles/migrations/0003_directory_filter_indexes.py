from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.operations import AddIndexConcurrently, RemoveIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("profiles", "0002_closed_job_count"),
        # Creates the btree_gin extension.
        ("jobs", "0001_initial"),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="freelancerprofile",
            index=GinIndex(
                condition=~models.Q(headline=""),
                fastupdate=False,
                fields=["search_document", "skill_keys", "country", "currency"],
                name="directory_filtered_search",
            ),
        ),
        AddIndexConcurrently(
            model_name="freelancerprofile",
            index=GinIndex(
                condition=~models.Q(headline="") & models.Q(is_verified=True),
                fastupdate=False,
                fields=["search_document", "skill_keys", "country", "currency"],
                name="directory_verified_search",
            ),
        ),
        RemoveIndexConcurrently(model_name="freelancerprofile", name="directory_search"),
    ]
