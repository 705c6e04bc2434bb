from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.contracts.selectors import get_party_contract
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.reviews.models import Review
from mithaq.reviews.selectors import (
    get_contract_reviews,
    get_reviewed_contract,
    list_profile_reviews,
)
from mithaq.reviews.serializers import (
    ContractReviewsSerializer,
    ReviewInputSerializer,
    ReviewListQuerySerializer,
    ReviewSerializer,
)
from mithaq.reviews.services import submit_review


@extend_schema(parameters=[ReviewListQuerySerializer])
class ReviewListView(SharedSerializerListView):
    permission_classes = [AllowAny]
    serializer_class = ReviewSerializer

    def get_queryset(self) -> QuerySet[Review]:
        query = validate_input(ReviewListQuerySerializer, self.request.query_params)
        return list_profile_reviews(**query)


class ContractReviewsView(APIView):
    @extend_schema(responses=ContractReviewsSerializer)
    def get(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = get_reviewed_contract(user=user, contract_id=contract_id)
        reviews = get_contract_reviews(user=user, contract=contract)
        return Response(serialize_object(ContractReviewsSerializer, reviews))

    @extend_schema(request=ReviewInputSerializer, responses={201: ContractReviewsSerializer})
    def post(self, request: Request, contract_id: UUID) -> Response:
        user = get_user(request)
        contract = get_party_contract(user=user, contract_id=contract_id)
        data = validate_input(ReviewInputSerializer, request.data)
        review = submit_review(author=user, contract_id=contract.id, **data)
        reviews = get_contract_reviews(user=user, contract=review.contract)
        return Response(
            serialize_object(ContractReviewsSerializer, reviews), status=status.HTTP_201_CREATED
        )
