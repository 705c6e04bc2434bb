"""The web page on which a user requests deletion without the app: address, code, result."""

from typing import Any

import phonenumbers
from babel import Locale as BabelLocale
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.utils.translation import gettext_lazy as _
from django.views.decorators.cache import never_cache
from django.views.decorators.clickjacking import xframe_options_deny
from django.views.decorators.csrf import csrf_protect
from django.views.decorators.http import require_http_methods
from django_stubs_ext import StrOrPromise
from rest_framework.exceptions import APIException, Throttled
from rest_framework.request import Request

from mithaq.accounts import errors
from mithaq.accounts.messages import is_email_address
from mithaq.accounts.models import Locale
from mithaq.accounts.parsing import parse_code, parse_email, parse_phone
from mithaq.accounts.rate_limits import get_client_ip
from mithaq.notifications.app_links import build_app_link
from mithaq.notifications.rendering import format_day
from mithaq.privacy.blockers import DeletionBlockerKind
from mithaq.privacy.selectors import get_deletion_status
from mithaq.privacy.services import request_deletion_by_code, request_deletion_code

DEFAULT_COUNTRY = "SA"
MAX_EMAIL_LENGTH = 254

ERROR_TEXTS: dict[type[APIException], StrOrPromise] = {
    errors.InvalidEmailError: _("Enter an email address such as name@example.com."),
    errors.InvalidPhoneError: _("Enter your email, or a mobile number of the selected country."),
    errors.MalformedCodeError: _("The code has six digits."),
    errors.WrongCodeError: _("The code is wrong."),
    errors.CodeExpiredError: _("The code has expired. Ask for a new one."),
    errors.CodeAttemptsExceededError: _("Too many wrong codes. Ask for a new one."),
    Throttled: _("Too many requests. Wait a little and try again."),
}

BLOCKER_TEXTS = {
    DeletionBlockerKind.CONTRACT: _("A running contract"),
    DeletionBlockerKind.DISPUTE: _("An open dispute"),
    DeletionBlockerKind.PAYMENT: _("A payment being confirmed"),
    DeletionBlockerKind.REFUND: _("A refund on its way"),
    DeletionBlockerKind.WITHDRAWAL: _("A withdrawal in progress"),
    DeletionBlockerKind.HOLD: _("Pending earnings"),
    DeletionBlockerKind.BALANCE: _("A balance to withdraw"),
}


@csrf_protect
@never_cache
@xframe_options_deny
@require_http_methods(["GET", "HEAD", "POST"])
def handle_deletion_page(request: HttpRequest) -> HttpResponse:
    with translation.override(get_page_locale(request)):
        if request.method != "POST":
            return render_address_step(request)
        is_code_step = "code" in request.POST
        try:
            return confirm_code(request) if is_code_step else send_code(request)
        except tuple(ERROR_TEXTS) as error:
            if is_code_step:
                return render_code_step(request, request.POST.get("address", ""), error)
            return render_address_step(request, error)


def get_page_locale(request: HttpRequest) -> str:
    is_english = request.GET.get("lang") == Locale.ENGLISH
    return Locale.ENGLISH.value if is_english else Locale.ARABIC.value


def parse_address(request: HttpRequest) -> str:
    text = request.POST.get("address", "")
    if not is_email_address(text):
        return parse_phone(text, country=request.POST.get("country", DEFAULT_COUNTRY))
    email = parse_email(text)
    if len(email) > MAX_EMAIL_LENGTH:
        raise errors.InvalidEmailError
    return email


def send_code(request: HttpRequest) -> HttpResponse:
    address = parse_address(request)
    client_ip = get_client_ip(Request(request))
    request_deletion_code(address=address, locale=get_page_locale(request), client_ip=client_ip)
    return render_code_step(request, address)


def confirm_code(request: HttpRequest) -> HttpResponse:
    user = request_deletion_by_code(
        address=parse_address(request), code=parse_code(request.POST.get("code", ""))
    )
    status = get_deletion_status(user)
    kinds = dict.fromkeys(blocker.kind for blocker in status.blockers)
    return render_step(
        request,
        "requested",
        due_date=status.due_at and format_day(status.due_at, get_page_locale(request)),
        blocker_texts=[BLOCKER_TEXTS[kind] for kind in kinds],
        app_link=build_app_link("/settings/delete-account"),
    )


def render_address_step(request: HttpRequest, error: APIException | None = None) -> HttpResponse:
    names = BabelLocale(get_page_locale(request)).territories
    return render_step(
        request,
        "address",
        error,
        address=request.POST.get("address", ""),
        country=request.POST.get("country", DEFAULT_COUNTRY),
        countries=sorted((names.get(code, code), code) for code in phonenumbers.SUPPORTED_REGIONS),
        grace_period_days=settings.DELETION_GRACE_PERIOD.days,
    )


def render_code_step(
    request: HttpRequest, address: str, error: APIException | None = None
) -> HttpResponse:
    return render_step(request, "code", error, address=address)


def render_step(
    request: HttpRequest, step: str, error: APIException | None = None, **context: Any
) -> HttpResponse:
    return render(
        request,
        f"privacy/{step}.html",
        {**context, "error": error and ERROR_TEXTS[type(error)]},
        status=error.status_code if error else 200,
    )
