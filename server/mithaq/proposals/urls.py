from django.urls import path

from mithaq.proposals.views import invitations, proposals

urlpatterns = [
    path("jobs/<uuid:job_id>/proposals", proposals.JobProposalListView.as_view()),
    path("jobs/<uuid:job_id>/proposals/summary", proposals.JobProposalsSummaryView.as_view()),
    path("jobs/<uuid:job_id>/proposals/eligibility", proposals.ProposalEligibilityView.as_view()),
    path("proposals", proposals.SentProposalListView.as_view()),
    path("proposals/preview", proposals.EarningsPreviewView.as_view()),
    path("proposals/<uuid:proposal_id>", proposals.ProposalDetailView.as_view()),
    path("proposals/<uuid:proposal_id>/withdraw", proposals.ProposalWithdrawView.as_view()),
    path("proposals/<uuid:proposal_id>/decline", proposals.ProposalDeclineView.as_view()),
    path("proposals/<uuid:proposal_id>/shortlist", proposals.ProposalShortlistView.as_view()),
    path(
        "proposals/<uuid:proposal_id>/unshortlist",
        proposals.ProposalShortlistView.as_view(is_shortlisted=False),
    ),
    path("invitations", invitations.InvitationListView.as_view()),
    path("invitations/jobs", invitations.InvitableJobListView.as_view()),
    path("invitations/<uuid:invitation_id>/decline", invitations.InvitationDeclineView.as_view()),
]
