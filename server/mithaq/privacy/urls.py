from django.urls import path

from mithaq.privacy.deletion_page import handle_deletion_page
from mithaq.privacy.views import DeletionView, ExportView

urlpatterns = [
    path("me/deletion", DeletionView.as_view()),
    path("me/export", ExportView.as_view()),
    path("delete-account", handle_deletion_page),
]
