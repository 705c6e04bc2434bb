from django.urls import path

from mithaq.escrow.views.endings import RefundMilestoneView
from mithaq.escrow.views.release import ApproveMilestoneView

urlpatterns = [
    path("milestones/<uuid:milestone_id>/approve", ApproveMilestoneView.as_view()),
    path("milestones/<uuid:milestone_id>/refund", RefundMilestoneView.as_view()),
]
