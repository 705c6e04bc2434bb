from django.urls import path

from mithaq.contracts import views

urlpatterns = [
    path("contracts", views.ContractListView.as_view()),
    path("contracts/<uuid:contract_id>", views.ContractDetailView.as_view()),
    path("contracts/<uuid:contract_id>/end", views.EndContractView.as_view()),
    path("contracts/<uuid:contract_id>/propose-milestone", views.ProposeMilestoneView.as_view()),
    path("milestones/<uuid:milestone_id>/submit", views.SubmitWorkView.as_view()),
    path("milestones/<uuid:milestone_id>/request-changes", views.RequestChangesView.as_view()),
    path("milestones/<uuid:milestone_id>/propose-due-date", views.ProposeDueDateView.as_view()),
    path(
        "milestones/<uuid:milestone_id>/request-cancellation",
        views.RequestCancellationView.as_view(),
    ),
    path("milestones/<uuid:milestone_id>/drop", views.DropMilestoneView.as_view()),
    path("amendments/<uuid:amendment_id>/accept", views.AcceptAmendmentView.as_view()),
    path("amendments/<uuid:amendment_id>/decline", views.DeclineAmendmentView.as_view()),
    path("amendments/<uuid:amendment_id>/retract", views.RetractAmendmentView.as_view()),
    path(
        "submissions/<uuid:submission_id>/files/<uuid:file_id>", views.SubmissionFileView.as_view()
    ),
]
