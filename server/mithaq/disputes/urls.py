from django.urls import path

from mithaq.disputes.views import cases, parties

CASE_PATH = "agent/cases/<uuid:case_id>/dispute"

urlpatterns = [
    path("milestones/<uuid:milestone_id>/dispute", parties.MilestoneDisputeView.as_view()),
    path("weeks/<uuid:week_id>/dispute", parties.WeekDisputeView.as_view()),
    path("disputes/<uuid:dispute_id>", parties.DisputeView.as_view()),
    path("disputes/<uuid:dispute_id>/messages", parties.StatementView.as_view()),
    path("disputes/<uuid:dispute_id>/files/<uuid:file_id>", parties.EvidenceFileView.as_view()),
    path(CASE_PATH, cases.DisputeCaseView.as_view()),
    path(f"{CASE_PATH}/messages", cases.CaseMessageView.as_view()),
    path(f"{CASE_PATH}/chat", cases.CaseChatView.as_view()),
    path(f"{CASE_PATH}/files/<uuid:file_id>", cases.CaseAttachmentView.as_view()),
]
