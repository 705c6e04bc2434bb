from django.urls import path

from mithaq.invoices import views

urlpatterns = [
    path("billing-details", views.BillingDetailsView.as_view()),
    path("documents", views.DocumentListView.as_view()),
    path("documents/<uuid:document_id>", views.DocumentView.as_view()),
    path("documents/<uuid:document_id>/printable", views.PrintableDocumentView.as_view()),
]
