"""The pages behind shared links, and the files that let a phone open those links in the app."""

from uuid import UUID

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.text import Truncator
from django.views.decorators.http import require_safe

from mithaq.jobs.selectors import get_visible_jobs
from mithaq.notifications.app_links import APP_SCHEME, PAGE_PATH
from mithaq.profiles.selectors import get_freelancer_profile, get_visible_users

SHARE_PATH = "/share"
MAX_DESCRIPTION_LENGTH = 200


def render_share_page(request: HttpRequest, title: str = "", description: str = "") -> HttpResponse:
    """Without `title` the page says that the item is unavailable."""
    context = {
        "title": title,
        "description": Truncator(" ".join(description.split())).chars(MAX_DESCRIPTION_LENGTH),
        "page_url": f"{settings.PUBLIC_URL}{request.path}",
        "url": f"{APP_SCHEME}://{request.path.removeprefix(f'{SHARE_PATH}/')}",
    }
    return render(request, "discovery/share.html", context, status=200 if title else 404)


@require_safe
def render_job_page(request: HttpRequest, job_id: UUID) -> HttpResponse:
    job = get_visible_jobs(None).filter(id=job_id, employer__deleted_at=None).first()
    if job is None:
        return render_share_page(request)
    return render_share_page(request, job.title, job.description)


@require_safe
def render_freelancer_page(request: HttpRequest, user_id: UUID) -> HttpResponse:
    user = get_visible_users(None).filter(id=user_id).first()
    if user is None:
        return render_share_page(request)
    return render_share_page(request, user.name, get_freelancer_profile(user).headline)


@require_safe
def render_employer_page(request: HttpRequest, user_id: UUID) -> HttpResponse:
    user = get_visible_users(None).filter(id=user_id).first()
    return render_share_page(request, user.name if user else "")


@require_safe
def render_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404
    details = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_IDENTIFIER}"],
        "components": [{"/": f"{path}/*"} for path in (SHARE_PATH, PAGE_PATH)],
    }
    return JsonResponse({"applinks": {"details": [details]}})


@require_safe
def render_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404
    target = {
        "namespace": "android_app",
        "package_name": settings.APP_IDENTIFIER,
        "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
    statement = {"relation": ["delegate_permission/common.handle_all_urls"], "target": target}
    return JsonResponse([statement], safe=False)
