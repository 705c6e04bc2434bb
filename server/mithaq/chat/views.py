from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from drf_spectacular.utils import OpenApiResponse, extend_schema, extend_schema_view
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.chat import selectors, services
from mithaq.chat.errors import UpgradeRequiredError
from mithaq.chat.frames import SOCKET_EVENTS
from mithaq.chat.models import ChatMember, Message
from mithaq.chat.serializers import (
    ChatSerializer,
    MessageRangeSerializer,
    MessageSerializer,
    OpenChatSerializer,
    UnreadMessagesSerializer,
)
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.files.attachments import create_download_response, document_download
from mithaq.proposals.selectors import get_party_proposal


def create_chat_response(request: Request, chat_id: UUID) -> Response:
    member = selectors.get_chat(user=get_user(request), chat_id=chat_id)
    return Response(serialize_object(ChatSerializer, member))


class ChatListView(SharedSerializerListView):
    serializer_class = ChatSerializer

    def get_queryset(self) -> QuerySet[ChatMember]:
        return selectors.list_chats(user=get_user(self.request))

    @extend_schema(request=OpenChatSerializer, responses=ChatSerializer)
    def post(self, request: Request) -> Response:
        """Return the proposal's chat, which the first call creates."""
        user = get_user(request)
        data = validate_input(OpenChatSerializer, request.data)
        proposal = get_party_proposal(user=user, proposal_id=data["proposal_id"])
        chat = services.open_chat(user=user, proposal=proposal)
        return create_chat_response(request, chat.id)


class ChatDetailView(APIView):
    @extend_schema(responses=ChatSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return create_chat_response(request, id)


class UnreadMessagesView(APIView):
    @extend_schema(responses=UnreadMessagesSerializer)
    def get(self, request: Request) -> Response:
        return Response({"unread_count": selectors.count_unread_messages(user=get_user(request))})


@extend_schema_view(get=extend_schema(parameters=[MessageRangeSerializer]))
class MessageListView(SharedSerializerListView):
    serializer_class = MessageSerializer

    def get_queryset(self) -> QuerySet[Message]:
        seq_range = validate_input(MessageRangeSerializer, self.request.query_params)
        user = get_user(self.request)
        return selectors.list_messages(user=user, chat_id=self.kwargs["id"], **seq_range)


class ChatFileView(APIView):
    @document_download
    def get(self, request: Request, id: UUID, file_id: UUID) -> FileResponse:
        file = selectors.get_chat_file(user=get_user(request), chat_id=id, file_id=file_id)
        return create_download_response(request, file)


class SocketView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(responses={101: OpenApiResponse(SOCKET_EVENTS, "The data of each event.")})
    def get(self, request: Request) -> Response:
        """The WebSocket. Each frame is JSON text of the form `{event, data}`."""
        raise UpgradeRequiredError
