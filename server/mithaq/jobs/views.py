from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import AllowAny, IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_optional_user, get_user
from mithaq.core.idempotency import read_idempotency_key, run_once
from mithaq.core.pagination import KeysetPagination
from mithaq.core.serialization import serialize_objects
from mithaq.core.validation import validate_input
from mithaq.files.attachments import create_download_response, document_download
from mithaq.jobs import selectors, services
from mithaq.jobs.cards import JobCardSerializer, select_card_rows, serialize_card
from mithaq.jobs.details import JobSerializer, get_job_detail
from mithaq.jobs.feed import FeedPagination
from mithaq.jobs.filters import JobFilters, JobFiltersSerializer
from mithaq.jobs.models import Category, Job
from mithaq.jobs.pagination import RareWordPagination
from mithaq.jobs.search_statistics import get_search_statistics
from mithaq.jobs.serializers import (
    CategorySerializer,
    JobCountsSerializer,
    JobInputSerializer,
    OwnJobsQuerySerializer,
)

OPTIONAL_KEY_HEADER = OpenApiParameter("Idempotency-Key", str, OpenApiParameter.HEADER)


def read_job_input(request: Request) -> tuple[services.JobContent, str]:
    values = validate_input(JobInputSerializer, request.data)
    job_status = values.pop("status")
    return services.JobContent(**values), job_status


def create_card_page(
    request: Request, jobs: QuerySet[Job], paginator: KeysetPagination
) -> Response:
    rows = paginator.paginate_queryset(select_card_rows(jobs), request)
    return paginator.get_paginated_response([serialize_card(row["card"]) for row in rows])


class CategoryListView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses=CategorySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(serialize_objects(CategorySerializer, Category.objects.all()))


class JobListView(GenericAPIView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @extend_schema(parameters=[JobFiltersSerializer], responses=JobCardSerializer(many=True))
    def get(self, request: Request) -> Response:
        filters = JobFilters(**validate_input(JobFiltersSerializer, request.query_params))
        viewer = get_optional_user(request)
        if rare_words := filters.search and get_search_statistics().find_rare_words(filters.search):
            jobs = selectors.get_feed_jobs(viewer)
            return create_card_page(request, jobs, RareWordPagination(filters, rare_words))
        paginator = FeedPagination(filters, viewer)
        cards = paginator.paginate_cards(request)
        return paginator.get_paginated_response([serialize_card(card) for card in cards])

    @extend_schema(
        parameters=[OPTIONAL_KEY_HEADER], request=JobInputSerializer, responses={201: JobSerializer}
    )
    def post(self, request: Request) -> Response:
        employer = get_user(request)
        content, job_status = read_job_input(request)

        def create_job() -> UUID:
            return services.create_job(employer=employer, content=content, status=job_status).id

        has_key = OPTIONAL_KEY_HEADER.name in request.headers
        job_id = run_once(read_idempotency_key(request), create_job) if has_key else create_job()
        return Response(get_job_detail(job_id=job_id, viewer=employer), status.HTTP_201_CREATED)


class OwnJobListView(GenericAPIView):
    @extend_schema(parameters=[OwnJobsQuerySerializer], responses=JobCardSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_input(OwnJobsQuerySerializer, request.query_params)
        jobs = selectors.get_own_jobs(employer=get_user(request), status=query["status"])
        return create_card_page(request, jobs, KeysetPagination())


class OwnJobCountsView(APIView):
    @extend_schema(responses=JobCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(selectors.count_jobs_by_status(get_user(request).id))


class JobDetailView(APIView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @extend_schema(responses=JobSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        return Response(get_job_detail(job_id=job_id, viewer=get_optional_user(request)))

    @extend_schema(request=JobInputSerializer, responses=JobSerializer)
    def put(self, request: Request, job_id: UUID) -> Response:
        employer = get_user(request)
        content, job_status = read_job_input(request)
        services.update_job(job_id=job_id, employer=employer, content=content, status=job_status)
        return Response(get_job_detail(job_id=job_id, viewer=employer))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, job_id: UUID) -> Response:
        services.delete_draft(job_id=job_id, employer=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class JobCloseView(APIView):
    @extend_schema(request=None, responses=JobSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        employer = get_user(request)
        services.close_job(job_id=job_id, employer=employer)
        return Response(get_job_detail(job_id=job_id, viewer=employer))


class JobAttachmentView(APIView):
    @document_download
    def get(self, request: Request, job_id: UUID, file_id: UUID) -> FileResponse:
        job = get_object_or_404(selectors.get_visible_jobs(get_user(request)), id=job_id)
        return create_download_response(request, get_object_or_404(job.attachments, id=file_id))
