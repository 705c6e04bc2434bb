from uuid import UUID

from django.db.models import Q
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.pagination import KeysetPagination
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.discovery import selectors, services
from mithaq.discovery.serializers import (
    SavedIdsSerializer,
    SavedSearchSerializer,
    SearchAlertsSerializer,
)
from mithaq.jobs.cards import JobCardSerializer
from mithaq.jobs.filters import JobFilters, JobFiltersSerializer, build_job_condition
from mithaq.jobs.pagination import SparseFeedPagination
from mithaq.jobs.selectors import get_feed_jobs
from mithaq.jobs.views import create_card_page
from mithaq.profiles.cards import FreelancerCardSerializer, select_card_rows

document_empty_reply = extend_schema(request=None, responses={204: None})


class RecommendedJobListView(GenericAPIView):
    @extend_schema(parameters=[JobFiltersSerializer], responses=JobCardSerializer(many=True))
    def get(self, request: Request) -> Response:
        user = get_user(request)
        filters = JobFilters(**validate_input(JobFiltersSerializer, request.query_params))
        skills_query = selectors.build_skills_query(user)
        if not skills_query:
            return KeysetPagination().get_paginated_response([])
        condition = Q(search_document__matches=skills_query) & build_job_condition(filters)
        jobs = get_feed_jobs(user).exclude(employer=user)
        return create_card_page(request, jobs, SparseFeedPagination(condition))


class SavedIdsView(APIView):
    @extend_schema(responses=SavedIdsSerializer)
    def get(self, request: Request) -> Response:
        user = get_user(request)
        saved_ids = {
            "jobs": selectors.list_saved_jobs(user).values_list("pk", flat=True),
            "freelancers": selectors.list_saved_freelancers(user).values_list("pk", flat=True),
        }
        return Response(serialize_object(SavedIdsSerializer, saved_ids))


class SavedJobListView(GenericAPIView):
    @extend_schema(responses=JobCardSerializer(many=True))
    def get(self, request: Request) -> Response:
        jobs = selectors.list_saved_jobs(get_user(request))
        return create_card_page(request, jobs, KeysetPagination())


class SavedJobView(APIView):
    @document_empty_reply
    def put(self, request: Request, item_id: UUID) -> Response:
        services.save_job(user=get_user(request), job_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @document_empty_reply
    def delete(self, request: Request, item_id: UUID) -> Response:
        services.remove_saved_job(user=get_user(request), job_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SavedFreelancerListView(GenericAPIView):
    @extend_schema(responses=FreelancerCardSerializer(many=True))
    def get(self, request: Request) -> Response:
        profiles = selectors.list_saved_freelancers(get_user(request))
        paginator = KeysetPagination()
        rows = paginator.paginate_queryset(select_card_rows(profiles), request)
        return paginator.get_paginated_response([row["card"] for row in rows])


class SavedFreelancerView(APIView):
    @document_empty_reply
    def put(self, request: Request, item_id: UUID) -> Response:
        services.save_freelancer(user=get_user(request), freelancer_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @document_empty_reply
    def delete(self, request: Request, item_id: UUID) -> Response:
        services.remove_saved_freelancer(user=get_user(request), freelancer_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SavedSearchListView(APIView):
    @extend_schema(responses=SavedSearchSerializer(many=True))
    def get(self, request: Request) -> Response:
        searches = selectors.list_saved_searches(get_user(request))
        return Response(serialize_objects(SavedSearchSerializer, searches))

    @extend_schema(request=JobFiltersSerializer, responses={201: SavedSearchSerializer})
    def post(self, request: Request) -> Response:
        filters = JobFilters(**validate_input(JobFiltersSerializer, request.data))
        search = services.save_search(user=get_user(request), filters=filters)
        return Response(serialize_object(SavedSearchSerializer, search), status.HTTP_201_CREATED)


class SavedSearchView(APIView):
    @extend_schema(request=SearchAlertsSerializer, responses=SavedSearchSerializer)
    def put(self, request: Request, search_id: UUID) -> Response:
        values = validate_input(SearchAlertsSerializer, request.data)
        search = services.set_search_alerts(user=get_user(request), search_id=search_id, **values)
        return Response(serialize_object(SavedSearchSerializer, search))

    @document_empty_reply
    def delete(self, request: Request, search_id: UUID) -> Response:
        services.delete_saved_search(user=get_user(request), search_id=search_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
