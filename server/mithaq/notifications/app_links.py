"""Mail clients drop links with a custom scheme, so an email links to a page that opens the app."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

APP_SCHEME = "mithaq"
PAGE_PATH = "/open"


def build_app_link(route: str) -> str:
    return f"{settings.PUBLIC_URL}{PAGE_PATH}{route}"


@require_safe
def render_app_link_page(request: HttpRequest) -> HttpResponse:
    route = request.get_full_path().removeprefix(f"{PAGE_PATH}/")
    return render(request, "notifications/app_link.html", {"url": f"{APP_SCHEME}://{route}"})
