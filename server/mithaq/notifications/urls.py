from django.urls import path, re_path

from mithaq.notifications import views
from mithaq.notifications.app_links import render_app_link_page

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/read-all", views.MarkAllReadView.as_view()),
    path("notifications/<uuid:notification_id>/read", views.MarkReadView.as_view()),
    path("notification-settings", views.NotificationSettingsView.as_view()),
    path("devices", views.RegisterDeviceView.as_view()),
    path("devices/unregister", views.UnregisterDeviceView.as_view()),
    re_path(r"^open/[A-Za-z0-9/_-]*$", render_app_link_page),
]
