from django.urls import include, path

urlpatterns = [
    # Patterns are tried in order, so the busiest app comes first.
    path("", include("mithaq.jobs.urls")),
    path("", include("mithaq.core.urls")),
    path("", include("mithaq.accounts.urls")),
    path("", include("mithaq.notifications.urls")),
    path("", include("mithaq.files.urls")),
    path("", include("mithaq.audit.urls")),
    path("", include("mithaq.legal.urls")),
    path("", include("mithaq.profiles.urls")),
    path("", include("mithaq.verification.urls")),
    path("", include("mithaq.proposals.urls")),
    path("", include("mithaq.chat.urls")),
    path("", include("mithaq.contracts.urls")),
    path("", include("mithaq.wallet.urls")),
    path("", include("mithaq.escrow.urls")),
    path("", include("mithaq.timesheets.urls")),
    path("", include("mithaq.disputes.urls")),
    path("", include("mithaq.reviews.urls")),
    path("", include("mithaq.tickets.urls")),
    path("", include("mithaq.invoices.urls")),
    path("", include("mithaq.discovery.urls")),
    path("", include("mithaq.dashboard.urls")),
    path("", include("mithaq.privacy.urls")),
    path("", include("mithaq.moderation.urls")),
]

handler404 = "mithaq.core.views.render_not_found"
