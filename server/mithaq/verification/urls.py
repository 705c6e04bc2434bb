from django.urls import path

from mithaq.verification import views

urlpatterns = [
    path("verification", views.VerificationView.as_view()),
    path("verification/images", views.IdentityImageView.as_view()),
    path("agent/cases/<uuid:case_id>/verification", views.VerificationCaseView.as_view()),
]
