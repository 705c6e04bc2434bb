"""A write replies 204: it changes several resources, which the app then refetches."""

from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.idempotency import IDEMPOTENCY_KEY_HEADER, read_idempotency_key, run_once
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.timesheets import selectors
from mithaq.timesheets.input_serializers import (
    ApproveWeekSerializer,
    ManualEntrySerializer,
    ReduceEntrySerializer,
    StartTimerSerializer,
    WeekTextSerializer,
)
from mithaq.timesheets.serializers import (
    TimerStateSerializer,
    TimesheetSerializer,
    WeekDetailSerializer,
    WeekSummarySerializer,
)
from mithaq.timesheets.services import entries, lifecycle, review, timer

NO_CONTENT = {status.HTTP_204_NO_CONTENT: None}


class TimesheetView(APIView):
    @extend_schema(responses=TimesheetSerializer)
    def get(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        timesheet = selectors.get_timesheet(user=user, contract=contract)
        return Response(serialize_object(TimesheetSerializer, timesheet))


class PreviousWeekListView(GenericAPIView):
    @extend_schema(responses=WeekSummarySerializer(many=True))
    def get(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        weeks = self.paginate_queryset(selectors.list_previous_weeks(contract)) or []
        selectors.set_viewer(weeks, user)
        return self.get_paginated_response(serialize_objects(WeekSummarySerializer, weeks))


class WeekDetailView(APIView):
    @extend_schema(responses=WeekDetailSerializer)
    def get(self, request: Request, week_id: UUID) -> Response:
        week = selectors.get_week_detail(user=get_user(request), week_id=week_id)
        return Response(serialize_object(WeekDetailSerializer, week))


class TimerView(APIView):
    @extend_schema(responses=TimerStateSerializer)
    def get(self, request: Request) -> Response:
        running_timer = selectors.get_running_timer(user=get_user(request))
        state = {"timer": running_timer, "server_time": timezone.now()}
        return Response(serialize_object(TimerStateSerializer, state))


class StartTimerView(APIView):
    @extend_schema(request=StartTimerSerializer, responses=NO_CONTENT)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        data = validate_input(StartTimerSerializer, request.data)
        timer.start_timer(user=user, contract_id=contract.id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class StopTimerView(APIView):
    @extend_schema(request=None, responses=NO_CONTENT)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        timer.stop_timer(user=user, contract_id=contract.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ManualEntryView(APIView):
    @extend_schema(
        request=ManualEntrySerializer, parameters=[IDEMPOTENCY_KEY_HEADER], responses=NO_CONTENT
    )
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        data = validate_input(ManualEntrySerializer, request.data)
        run_once(
            read_idempotency_key(request),
            lambda: entries.add_manual_entry(user=user, contract_id=contract.id, **data).id,
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class TimeEntryView(APIView):
    @extend_schema(request=ReduceEntrySerializer, responses=NO_CONTENT)
    def put(self, request: Request, entry_id: UUID) -> Response:
        user = get_user(request)
        entry = selectors.get_party_entry(user=user, entry_id=entry_id)
        data = validate_input(ReduceEntrySerializer, request.data)
        entries.reduce_entry(user=user, entry_id=entry.id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses=NO_CONTENT)
    def delete(self, request: Request, entry_id: UUID) -> Response:
        user = get_user(request)
        entry = selectors.get_party_entry(user=user, entry_id=entry_id)
        entries.delete_entry(user=user, entry_id=entry.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ApproveWeekView(APIView):
    @extend_schema(
        request=ApproveWeekSerializer, parameters=[IDEMPOTENCY_KEY_HEADER], responses=NO_CONTENT
    )
    def post(self, request: Request, week_id: UUID) -> Response:
        user = get_user(request)
        week = selectors.get_party_week(user=user, week_id=week_id)
        data = validate_input(ApproveWeekSerializer, request.data)
        run_once(
            read_idempotency_key(request),
            lambda: review.approve_week(user=user, week_id=week.id, **data).id,
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class QueryWeekView(APIView):
    @extend_schema(request=WeekTextSerializer, responses=NO_CONTENT)
    def post(self, request: Request, week_id: UUID) -> Response:
        user = get_user(request)
        week = selectors.get_party_week(user=user, week_id=week_id)
        data = validate_input(WeekTextSerializer, request.data)
        review.query_week(user=user, week_id=week.id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReplyToQueryView(APIView):
    @extend_schema(request=WeekTextSerializer, responses=NO_CONTENT)
    def post(self, request: Request, week_id: UUID) -> Response:
        user = get_user(request)
        week = selectors.get_party_week(user=user, week_id=week_id)
        data = validate_input(WeekTextSerializer, request.data)
        review.reply_to_query(user=user, week_id=week.id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PauseContractView(APIView):
    @extend_schema(request=None, responses=NO_CONTENT)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        lifecycle.pause_contract(user=user, contract_id=contract.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResumeContractView(APIView):
    @extend_schema(request=None, responses=NO_CONTENT)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        lifecycle.resume_contract(user=user, contract_id=contract.id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EndHourlyContractView(APIView):
    @extend_schema(request=None, parameters=[IDEMPOTENCY_KEY_HEADER], responses=NO_CONTENT)
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = selectors.get_hourly_contract(user=user, contract_id=contract_id)
        run_once(
            read_idempotency_key(request),
            lambda: lifecycle.end_hourly_contract(user=user, contract_id=contract.id).id,
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
