from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.contracts.models import Contract
from mithaq.core.business_time import get_business_date
from mithaq.core.models import BaseModel
from mithaq.core.money import ZERO, create_amount_column, round_amount
from mithaq.timesheets.periods import count_minutes, get_week_end

MAX_NOTE_LENGTH = 200
MAX_COMMENT_LENGTH = 2000


class WeekStatus(models.TextChoices):
    LOGGED = "logged"
    APPROVED = "approved"
    QUERIED = "queried"
    # The freelancer replied to the query or reduced an entry. The pay is still held.
    ANSWERED = "answered"
    DISPUTED = "disputed"
    SETTLED = "settled"


class TimerLimit(models.TextChoices):
    CAP = "cap"
    MAX_DURATION = "max_duration"


PAYABLE_STATUSES = (WeekStatus.LOGGED, WeekStatus.APPROVED)
UNDER_QUERY_STATUSES = (WeekStatus.QUERIED, WeekStatus.ANSWERED)


def price_minutes(contract: Contract, minutes: int) -> Decimal:
    return round_amount(contract.hourly_rate * minutes / 60)


class Week(BaseModel):
    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="weeks", db_index=False
    )
    start_date = models.DateField()
    status = models.CharField(max_length=10, choices=WeekStatus, default=WeekStatus.LOGGED)
    # The sum of its entries.
    minutes = models.PositiveSmallIntegerField(default=0)
    is_review_requested = models.BooleanField(default=False)
    approved_at = models.DateTimeField(null=True)
    # The first query. A later one does not restart WEEK_QUERY_PERIOD.
    queried_at = models.DateTimeField(null=True)

    # Not a foreign key, because disputes is a higher layer. It stays set after the ruling.
    dispute_id = models.UUIDField(null=True)
    split_percent_to_freelancer = models.PositiveSmallIntegerField(null=True)

    settled_at = models.DateTimeField(null=True)
    released_amount = create_amount_column(default=ZERO)
    refunded_amount = create_amount_column(default=ZERO)

    # Not a column. `selectors.set_viewer` sets it for the serializers, which then need no context.
    viewer_id: UUID

    class Meta:
        indexes = [
            models.Index(
                fields=["start_date"], condition=Q(settled_at=None), name="week_unsettled_index"
            )
        ]
        constraints = [
            models.UniqueConstraint(fields=["contract", "start_date"], name="week_start_unique"),
            models.CheckConstraint(
                condition=Q(start_date__iso_week_day=7), name="week_starts_on_sunday"
            ),
            models.CheckConstraint(
                condition=Q(status=WeekStatus.SETTLED, settled_at__isnull=False)
                | (~Q(status=WeekStatus.SETTLED) & Q(settled_at=None, released_amount=0)),
                name="week_released_only_when_settled",
            ),
        ]

    @property
    def amount(self) -> Decimal:
        return price_minutes(self.contract, self.minutes)

    @property
    def end_date(self) -> date:
        return self.start_date + timedelta(days=6)

    @property
    def has_ended(self) -> bool:
        return timezone.now() >= get_week_end(self.start_date)

    @property
    def pays_at(self) -> datetime:
        """The review period ends at the same moment."""
        return get_week_end(self.start_date) + settings.WEEK_REVIEW_PERIOD

    @property
    def payout_date(self) -> date:
        return get_business_date(self.pays_at)

    @property
    def is_review_period_over(self) -> bool:
        return timezone.now() >= self.pays_at

    @property
    def is_payout_due(self) -> bool:
        return self.status in PAYABLE_STATUSES and self.is_review_period_over

    @property
    def is_locked(self) -> bool:
        """Whether its entries and its review can no longer change."""
        return self.status in (WeekStatus.DISPUTED, WeekStatus.SETTLED) or self.is_payout_due

    @property
    def escalates_at(self) -> datetime | None:
        if self.status not in UNDER_QUERY_STATUSES or self.queried_at is None:
            return None
        return self.queried_at + settings.WEEK_QUERY_PERIOD

    @property
    def is_query_overdue(self) -> bool:
        return self.escalates_at is not None and timezone.now() >= self.escalates_at

    @property
    def query_reason(self) -> str:
        query = self.comments.filter(author_id=self.contract.employer_id).last()
        return query.text if query else ""


class TimeEntry(BaseModel):
    week = models.ForeignKey(Week, on_delete=models.PROTECT, related_name="entries")
    freelancer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    is_manual = models.BooleanField()

    class Meta:
        ordering = ["-start"]
        indexes = [models.Index(fields=["freelancer", "end"], name="time_entry_overlap_index")]
        constraints = [
            models.CheckConstraint(condition=Q(end__gt=F("start")), name="time_entry_not_empty")
        ]

    @property
    def minutes(self) -> int:
        return count_minutes(self.start, self.end)


class WeekComment(BaseModel):
    """The employer's query or the freelancer's reply."""

    week = models.ForeignKey(Week, on_delete=models.PROTECT, related_name="comments")
    author = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    text = models.TextField(max_length=MAX_COMMENT_LENGTH)

    class Meta:
        ordering = ["created_at"]


class Timer(BaseModel):
    """The row exists only while the timer runs. The contract's lock guards it."""

    freelancer = models.OneToOneField(User, on_delete=models.PROTECT, related_name="+")
    contract = models.OneToOneField(Contract, on_delete=models.PROTECT, related_name="+")
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    started_at = models.DateTimeField()
    # The start of the time that no entry holds yet: started_at, or a week boundary after it.
    unlogged_since = models.DateTimeField()
    # Stored, so that the logged time does not depend on when the periodic task runs.
    stops_at = models.DateTimeField()
    limit = models.CharField(max_length=12, choices=TimerLimit)

    @property
    def counted_until(self) -> datetime:
        return min(timezone.now(), self.stops_at)
