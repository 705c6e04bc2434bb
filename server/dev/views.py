import json
from datetime import timedelta

from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils import timezone

from dev.clock import advance_clock, run_periodic_tasks
from dev.models import SentMessage

OUTBOX_PAGE_SIZE = 100


def list_sent_messages(request: HttpRequest) -> QuerySet[SentMessage]:
    filters = {name: request.GET[name] for name in ("channel", "recipient") if name in request.GET}
    return SentMessage.objects.filter(**filters).order_by("-created_at")[:OUTBOX_PAGE_SIZE]


def render_outbox_page(request: HttpRequest) -> HttpResponse:
    return render(request, "dev/outbox.html", {"sent_messages": list_sent_messages(request)})


def render_outbox_json(request: HttpRequest) -> JsonResponse:
    return JsonResponse(list(list_sent_messages(request).values()), safe=False)


def handle_clock(request: HttpRequest) -> JsonResponse:
    """POST `{"seconds": n}` advances the clock and runs every periodic task."""
    if request.method == "POST":
        advance_clock(timedelta(seconds=json.loads(request.body)["seconds"]))
        run_periodic_tasks()
    return JsonResponse({"now": timezone.now()})
