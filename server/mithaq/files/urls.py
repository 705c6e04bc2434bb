from django.urls import path

from mithaq.files.views import OwnFileView, UploadView

urlpatterns = [
    path("files", UploadView.as_view()),
    path("files/<uuid:file_id>", OwnFileView.as_view()),
]
