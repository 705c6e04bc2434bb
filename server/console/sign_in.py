from typing import Any

from django.conf import settings
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.exceptions import Throttled

from mithaq.accounts.rate_limits import consume_rate_limit, reset_rate_limit
from mithaq.accounts.services.email_sign_in import get_sign_in_limit_key


class ThrottledSignInForm(AdminAuthenticationForm):
    """Shares the API's limit on password attempts per account."""

    def clean_username(self) -> str:
        return str(self.cleaned_data["username"]).lower()

    def clean(self) -> dict[str, Any]:
        limit_key = get_sign_in_limit_key(self.cleaned_data.get("username", ""))
        try:
            consume_rate_limit(key=limit_key, limits=settings.PASSWORD_LIMITS_PER_ACCOUNT)
        except Throttled as error:
            raise ValidationError("Too many attempts. Try again later.") from error
        cleaned_data = super().clean()
        if self.user_cache is not None:
            reset_rate_limit(key=limit_key)
        return cleaned_data
