from django.urls import path

from mithaq.reviews import views

urlpatterns = [
    path("reviews", views.ReviewListView.as_view()),
    path("contracts/<uuid:contract_id>/reviews", views.ContractReviewsView.as_view()),
]
