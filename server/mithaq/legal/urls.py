from django.urls import path

from mithaq.legal import views

urlpatterns = [
    path("legal/acceptance", views.TermsAcceptanceView.as_view()),
    path("legal/pages/<slug:slug>", views.LegalPageView.as_view()),
    path("legal/<slug:locale>/<slug:slug>", views.render_web_page, name="legal-page"),
]
