from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_optional_user, get_user
from mithaq.core.pagination import KeysetPagination
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.files.attachments import create_download_response, document_download
from mithaq.profiles import details, directory, selectors
from mithaq.profiles.cards import FreelancerCardSerializer, select_card_rows
from mithaq.profiles.models import Avatar
from mithaq.profiles.serializers import (
    AvatarInputSerializer,
    CatalogSkillSerializer,
    PortfolioItemInputSerializer,
    ProfileInputSerializer,
)
from mithaq.profiles.services import avatars, portfolio
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.skills import CATALOG


def read_portfolio_content(request: Request) -> portfolio.PortfolioContent:
    return portfolio.PortfolioContent(**validate_input(PortfolioItemInputSerializer, request.data))


class DirectoryView(GenericAPIView):
    permission_classes = [AllowAny]

    @extend_schema(
        parameters=[directory.DirectoryFiltersSerializer],
        responses=FreelancerCardSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(directory.DirectoryFiltersSerializer, request.query_params)
        filters = directory.DirectoryFilters(**query)
        profiles = selectors.get_listed_profiles(get_optional_user(request))
        profiles = profiles.filter(directory.build_ordered_condition(filters))
        condition = directory.build_sparse_condition(filters)
        paginator = (
            directory.SparseDirectoryPagination(condition) if condition else KeysetPagination()
        )
        rows = paginator.paginate_queryset(select_card_rows(profiles), request)
        return paginator.get_paginated_response([row["card"] for row in rows])


class SkillListView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses=CatalogSkillSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(serialize_objects(CatalogSkillSerializer, CATALOG))


class FreelancerView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(responses=details.FreelancerProfileSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        viewer = get_optional_user(request)
        return Response(details.get_freelancer_detail(user_id=user_id, viewer=viewer))


class EmployerView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(responses=details.EmployerProfileSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        viewer = get_optional_user(request)
        return Response(details.get_employer_detail(user_id=user_id, viewer=viewer))


class OwnProfileView(APIView):
    @extend_schema(request=ProfileInputSerializer, responses=details.FreelancerProfileSerializer)
    def put(self, request: Request) -> Response:
        user = get_user(request)
        update_profile(user=user, **validate_input(ProfileInputSerializer, request.data))
        return Response(details.get_freelancer_detail(user_id=user.id, viewer=user))


class OwnAvatarView(APIView):
    @extend_schema(request=AvatarInputSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        values = validate_input(AvatarInputSerializer, request.data)
        avatars.set_avatar(user=get_user(request), file_id=values["file_id"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        avatars.remove_avatar(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AvatarView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses={(200, "image/webp"): OpenApiTypes.BINARY})
    def get(self, request: Request, avatar_id: UUID) -> FileResponse:
        file = get_object_or_404(Avatar.objects.select_related("file"), id=avatar_id).file
        response = FileResponse(file.content.open("rb"), content_type=file.content_type)
        # A week bounds how long a shared cache keeps a photo that its owner removed.
        response["Cache-Control"] = "public, max-age=604800, immutable"
        return response


class PortfolioItemListView(APIView):
    @extend_schema(
        request=PortfolioItemInputSerializer, responses={201: details.PortfolioItemSerializer}
    )
    def post(self, request: Request) -> Response:
        content = read_portfolio_content(request)
        item = portfolio.create_portfolio_item(user=get_user(request), content=content)
        return Response(
            serialize_object(details.PortfolioItemSerializer, item), status.HTTP_201_CREATED
        )


class PortfolioItemView(APIView):
    @extend_schema(request=PortfolioItemInputSerializer, responses=details.PortfolioItemSerializer)
    def put(self, request: Request, item_id: UUID) -> Response:
        item = portfolio.update_portfolio_item(
            user=get_user(request), item_id=item_id, content=read_portfolio_content(request)
        )
        return Response(serialize_object(details.PortfolioItemSerializer, item))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, item_id: UUID) -> Response:
        portfolio.delete_portfolio_item(user=get_user(request), item_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PortfolioItemMoveView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, item_id: UUID) -> Response:
        portfolio.move_item_to_front(user=get_user(request), item_id=item_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PortfolioImageView(APIView):
    permission_classes = [AllowAny]

    @document_download
    def get(self, request: Request, item_id: UUID, file_id: UUID) -> FileResponse:
        items = selectors.get_visible_portfolio_items(get_optional_user(request))
        item = get_object_or_404(items, id=item_id)
        return create_download_response(request, get_object_or_404(item.images, id=file_id))
