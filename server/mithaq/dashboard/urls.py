from django.urls import path

from mithaq.dashboard.views import DashboardView, EarningsView

urlpatterns = [
    path("dashboard", DashboardView.as_view()),
    path("dashboard/earnings", EarningsView.as_view()),
]
