from django.urls import path

from mithaq.moderation.views import blocks, reports, sanctions

urlpatterns = [
    path("blocks", blocks.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", blocks.BlockView.as_view()),
    path("reports", reports.ReportView.as_view()),
    path("sanctions", sanctions.SanctionListView.as_view()),
    path("sanctions/<uuid:sanction_id>", sanctions.SanctionView.as_view()),
    path("agent/cases/<uuid:case_id>/report", reports.ReportCaseView.as_view()),
    path(
        "agent/cases/<uuid:case_id>/report/files/<uuid:file_id>", reports.ReportedFileView.as_view()
    ),
    path("agent/cases/<uuid:case_id>/sanctions", sanctions.CaseSanctionListView.as_view()),
    path(
        "agent/cases/<uuid:case_id>/sanctions/<uuid:sanction_id>/reverse",
        sanctions.SanctionReversalView.as_view(),
    ),
]
