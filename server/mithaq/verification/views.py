from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.models import User
from mithaq.accounts.request_user import get_user
from mithaq.audit.serializers import ApprovalDecisionSerializer, CaseDetailSerializer
from mithaq.audit.views import AgentView, render_case
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.verification.models import REQUIRED_SIDES, Verification
from mithaq.verification.selectors import get_latest_verification
from mithaq.verification.serializers import (
    IdentityImageUploadSerializer,
    VerificationCaseSerializer,
    VerificationStateSerializer,
    VerificationSubmissionSerializer,
)
from mithaq.verification.services import (
    access_verification,
    decide_verification,
    store_identity_image,
    submit_verification,
)


def render_verification_state(user: User, latest_verification: Verification | None) -> Response:
    state = {
        "status": user.verify_status,
        "latest": latest_verification,
        "requirements": [
            {"document_type": document_type, "sides": sides}
            for document_type, sides in REQUIRED_SIDES.items()
        ],
    }
    return Response(serialize_object(VerificationStateSerializer, state))


class VerificationView(APIView):
    @extend_schema(responses=VerificationStateSerializer)
    def get(self, request: Request) -> Response:
        user = get_user(request)
        return render_verification_state(user, get_latest_verification(user.id))

    @extend_schema(request=VerificationSubmissionSerializer, responses=VerificationStateSerializer)
    def post(self, request: Request) -> Response:
        submission = validate_input(VerificationSubmissionSerializer, request.data)
        verification = submit_verification(user_id=get_user(request).id, **submission)
        return render_verification_state(verification.user, verification)


class IdentityImageView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=IdentityImageUploadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        upload = validate_input(IdentityImageUploadSerializer, request.data)
        store_identity_image(
            user_id=get_user(request).id, side=upload["side"], source=upload["file"]
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerificationCaseView(AgentView):
    @extend_schema(responses=VerificationCaseSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        verification = access_verification(agent=get_user(request), case_id=case_id)
        return Response(serialize_object(VerificationCaseSerializer, verification))

    @extend_schema(request=ApprovalDecisionSerializer, responses=CaseDetailSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        decision = validate_input(ApprovalDecisionSerializer, request.data)
        decide_verification(agent=get_user(request), case_id=case_id, **decision)
        return render_case(request, case_id)
