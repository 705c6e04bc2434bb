from django.urls import path

from mithaq.escrow.views import milestones, payments

urlpatterns = [
    path("proposals/<uuid:id>/checkout", payments.HireCheckoutView.as_view()),
    path("proposals/<uuid:id>/hire", payments.HireView.as_view()),
    path("contracts/<uuid:id>/checkout", payments.FundingCheckoutView.as_view()),
    path("contracts/<uuid:id>/payments", payments.ContractPaymentsView.as_view()),
    path("payments/<uuid:id>/check", payments.PaymentCheckView.as_view()),
    path("payments/<uuid:id>/cancel", payments.PaymentCancelView.as_view()),
    path("milestones/<uuid:milestone_id>/approve", milestones.ApproveMilestoneView.as_view()),
    path("milestones/<uuid:milestone_id>/refund", milestones.RefundMilestoneView.as_view()),
]
