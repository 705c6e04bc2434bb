from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from dev.backends.gateway import complete_action
from dev.fake_gateway.models import FakeCharge


def handle_action_page(request: HttpRequest, reference: UUID) -> HttpResponse:
    """Stands for the bank's 3-D Secure page and the provider's Apple Pay page."""
    if request.method == "POST":
        complete_action(str(reference), is_approved=request.POST.get("decision") == "approve")
    charge = get_object_or_404(FakeCharge, id=reference)
    return render(request, "fake_gateway/action.html", {"charge": charge})
