from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_optional_user


class IsAgent(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        user = get_optional_user(request)
        return user is not None and user.is_agent and user.suspended_at is None
