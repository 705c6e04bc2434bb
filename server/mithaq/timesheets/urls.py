from django.urls import path

from mithaq.timesheets import views

urlpatterns = [
    path("timer", views.TimerView.as_view()),
    path("contracts/<uuid:contract_id>/timesheet", views.TimesheetView.as_view()),
    path("contracts/<uuid:contract_id>/weeks", views.PreviousWeekListView.as_view()),
    path("contracts/<uuid:contract_id>/start-timer", views.StartTimerView.as_view()),
    path("contracts/<uuid:contract_id>/stop-timer", views.StopTimerView.as_view()),
    path("contracts/<uuid:contract_id>/time-entries", views.ManualEntryView.as_view()),
    path("contracts/<uuid:contract_id>/pause", views.PauseContractView.as_view()),
    path("contracts/<uuid:contract_id>/resume", views.ResumeContractView.as_view()),
    path("contracts/<uuid:contract_id>/end-hourly", views.EndHourlyContractView.as_view()),
    path("time-entries/<uuid:entry_id>", views.TimeEntryView.as_view()),
    path("weeks/<uuid:week_id>", views.WeekDetailView.as_view()),
    path("weeks/<uuid:week_id>/approve", views.ApproveWeekView.as_view()),
    path("weeks/<uuid:week_id>/query", views.QueryWeekView.as_view()),
    path("weeks/<uuid:week_id>/reply", views.ReplyToQueryView.as_view()),
]
