from django.urls import path

from mithaq.audit import views

urlpatterns = [
    path("agent/queues", views.QueueListView.as_view()),
    path("agent/cases", views.CaseListView.as_view()),
    path("agent/cases/<uuid:case_id>", views.CaseView.as_view()),
    path("agent/cases/<uuid:case_id>/claim", views.CaseClaimView.as_view()),
    path("agent/cases/<uuid:case_id>/unclaim", views.CaseUnclaimView.as_view()),
]
