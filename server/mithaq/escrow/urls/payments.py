from django.urls import path

from mithaq.escrow.views import payments as views

urlpatterns = [
    path("proposals/<uuid:id>/checkout", views.HireCheckoutView.as_view()),
    path("proposals/<uuid:id>/hire", views.HireView.as_view()),
    path("contracts/<uuid:id>/checkout", views.FundingCheckoutView.as_view()),
    path("contracts/<uuid:id>/payments", views.ContractPaymentsView.as_view()),
    path("payments/<uuid:id>/check", views.PaymentCheckView.as_view()),
    path("payments/<uuid:id>/cancel", views.PaymentCancelView.as_view()),
]
