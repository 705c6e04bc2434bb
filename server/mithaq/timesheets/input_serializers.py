from django.conf import settings
from rest_framework import serializers

from mithaq.core.fields import TypedIntegerField
from mithaq.timesheets.models import MAX_COMMENT_LENGTH, MAX_NOTE_LENGTH

MAX_ENTRY_MINUTES = settings.MAX_WEEKLY_LIMIT_HOURS * 60


class StartTimerSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class ManualEntrySerializer(serializers.Serializer):
    start = serializers.DateTimeField()
    minutes = TypedIntegerField(min_value=1, max_value=MAX_ENTRY_MINUTES)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class ReduceEntrySerializer(serializers.Serializer):
    minutes = TypedIntegerField(min_value=1, max_value=MAX_ENTRY_MINUTES)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)


class ApproveWeekSerializer(serializers.Serializer):
    expected_minutes = serializers.IntegerField(help_text="The total that the employer saw.")


class WeekTextSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)
