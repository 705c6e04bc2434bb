from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.invoices.billing import get_billing_details, save_billing_details
from mithaq.invoices.models import Document
from mithaq.invoices.rendering import get_file_name, render_document
from mithaq.invoices.selectors import list_documents
from mithaq.invoices.serializers import (
    BillingDetailsSerializer,
    DocumentDetailSerializer,
    DocumentSummarySerializer,
    PrintableDocumentSerializer,
)
from mithaq.invoices.services import get_or_issue_document


class DocumentListView(SharedSerializerListView):
    serializer_class = DocumentSummarySerializer

    def get_queryset(self) -> QuerySet[Document]:
        return list_documents(owner=get_user(self.request))


class DocumentView(APIView):
    @extend_schema(responses=DocumentDetailSerializer)
    def get(self, request: Request, document_id: UUID) -> Response:
        document = get_or_issue_document(owner=get_user(request), document_id=document_id)
        return Response(serialize_object(DocumentDetailSerializer, document))


class PrintableDocumentView(APIView):
    @extend_schema(responses=PrintableDocumentSerializer)
    def get(self, request: Request, document_id: UUID) -> Response:
        document = get_or_issue_document(owner=get_user(request), document_id=document_id)
        return Response({"file_name": get_file_name(document), "html": render_document(document)})


class BillingDetailsView(APIView):
    serializer_class = BillingDetailsSerializer

    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(BillingDetailsSerializer, get_billing_details(get_user(request)))
        )

    def put(self, request: Request) -> Response:
        values = validate_input(BillingDetailsSerializer, request.data)
        details = save_billing_details(user=get_user(request), **values)
        return Response(serialize_object(BillingDetailsSerializer, details))
