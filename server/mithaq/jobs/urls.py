from django.urls import path

from mithaq.jobs import views

urlpatterns = [
    path("categories", views.CategoryListView.as_view()),
    path("jobs", views.JobListView.as_view()),
    path("jobs/mine", views.OwnJobListView.as_view()),
    path("jobs/mine/counts", views.OwnJobCountsView.as_view()),
    path("jobs/<uuid:job_id>", views.JobDetailView.as_view()),
    path("jobs/<uuid:job_id>/close", views.JobCloseView.as_view()),
    path("jobs/<uuid:job_id>/attachments/<uuid:file_id>", views.JobAttachmentView.as_view()),
]
