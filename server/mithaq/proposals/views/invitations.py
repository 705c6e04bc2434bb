from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.models import User
from mithaq.accounts.request_user import get_user
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.validation import validate_input
from mithaq.jobs.models import Job
from mithaq.proposals import selectors
from mithaq.proposals.models import Invitation
from mithaq.proposals.serializers import (
    InvitableJobSerializer,
    InvitableJobsQuerySerializer,
    InvitationInputSerializer,
    InvitationSerializer,
)
from mithaq.proposals.services.invitations import decline_invitation, invite_freelancer


class InvitationListView(SharedSerializerListView):
    serializer_class = InvitationSerializer

    def get_queryset(self) -> QuerySet[Invitation]:
        return selectors.select_pending_invitations(get_user(self.request))

    @extend_schema(request=InvitationInputSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        data = validate_input(InvitationInputSerializer, request.data)
        job = get_object_or_404(get_user(request).jobs.all(), id=data["job_id"])
        freelancer = get_object_or_404(User, id=data["freelancer_id"])
        invite_freelancer(job_id=job.id, freelancer=freelancer, message=data["message"])
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(get=extend_schema(parameters=[InvitableJobsQuerySerializer]))
class InvitableJobListView(SharedSerializerListView):
    serializer_class = InvitableJobSerializer

    def get_queryset(self) -> QuerySet[Job]:
        query = validate_input(InvitableJobsQuerySerializer, self.request.query_params)
        return selectors.select_invitable_jobs(employer=get_user(self.request), **query)


class InvitationDeclineView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, invitation_id: UUID) -> Response:
        invitation = get_object_or_404(get_user(request).invitations.all(), id=invitation_id)
        decline_invitation(invitation=invitation)
        return Response(status=status.HTTP_204_NO_CONTENT)
