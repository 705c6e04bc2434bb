from django.contrib.staticfiles.views import serve as serve_static_file
from django.urls import include, path

from config.urls import handler404
from dev import views
from dev.fake_gateway.views import handle_action_page

__all__ = ["handler404", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("", include("console.urls")),
    path("static/<path:path>", serve_static_file, {"insecure": True}),
    path("dev/outbox", views.render_outbox_page),
    path("dev/outbox.json", views.render_outbox_json),
    path("dev/gateway/<uuid:reference>", handle_action_page),
    path("dev/clock", views.handle_clock),
]
