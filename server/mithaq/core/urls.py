from django.urls import path

from mithaq.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
