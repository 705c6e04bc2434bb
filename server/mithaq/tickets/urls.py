from django.urls import path

from mithaq.tickets import views

urlpatterns = [
    path("tickets", views.TicketListView.as_view()),
    path("tickets/<uuid:ticket_id>", views.TicketView.as_view()),
    path("tickets/<uuid:ticket_id>/replies", views.TicketReplyView.as_view()),
    path("tickets/<uuid:ticket_id>/close", views.TicketCloseView.as_view()),
    path("tickets/<uuid:ticket_id>/files/<uuid:file_id>", views.TicketFileView.as_view()),
    path("agent/cases/<uuid:case_id>/ticket", views.TicketCaseView.as_view()),
    path(
        "agent/cases/<uuid:case_id>/ticket/files/<uuid:file_id>", views.TicketCaseFileView.as_view()
    ),
]
