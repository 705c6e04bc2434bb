from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.models import Block
from mithaq.accounts.request_user import get_user
from mithaq.accounts.selectors import list_blocks
from mithaq.core.serialization import serialize_object
from mithaq.moderation.selectors import get_block_state
from mithaq.moderation.serializers import BlockSerializer, BlockStateSerializer
from mithaq.moderation.services.blocks import set_block


class BlockListView(ListAPIView):
    serializer_class = BlockSerializer

    def get_queryset(self) -> QuerySet[Block]:
        return list_blocks(blocker=get_user(self.request)).order_by("-created_at", "-id")


class BlockView(APIView):
    @extend_schema(responses=BlockStateSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        state = get_block_state(user=get_user(request), other_user_id=user_id)
        return Response(serialize_object(BlockStateSerializer, state))

    @extend_schema(request=None, responses=BlockStateSerializer)
    def put(self, request: Request, user_id: UUID) -> Response:
        set_block(blocker=get_user(request), blocked_id=user_id, is_blocked=True)
        return self.get(request, user_id)

    @extend_schema(responses={200: BlockStateSerializer})
    def delete(self, request: Request, user_id: UUID) -> Response:
        set_block(blocker=get_user(request), blocked_id=user_id, is_blocked=False)
        return self.get(request, user_id)
