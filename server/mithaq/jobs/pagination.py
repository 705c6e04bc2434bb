from datetime import timedelta

from django.db.models import F

from mithaq.core.sparse_pagination import SparsePagination
from mithaq.jobs.models import IS_OPEN, Job


class SparseFeedPagination(SparsePagination):
    indexed_rows = Job.objects.filter(IS_OPEN)
    unindexed_sort_key = F("published_at") + timedelta(0)
