from django.urls import path

from mithaq.discovery import sharing, views

urlpatterns = [
    path("jobs/recommended", views.RecommendedJobListView.as_view()),
    path("saved/ids", views.SavedIdsView.as_view()),
    path("saved/jobs", views.SavedJobListView.as_view()),
    path("saved/jobs/<uuid:item_id>", views.SavedJobView.as_view()),
    path("saved/freelancers", views.SavedFreelancerListView.as_view()),
    path("saved/freelancers/<uuid:item_id>", views.SavedFreelancerView.as_view()),
    path("saved-searches", views.SavedSearchListView.as_view()),
    path("saved-searches/<uuid:search_id>", views.SavedSearchView.as_view()),
    path("share/jobs/<uuid:job_id>", sharing.render_job_page),
    path("share/freelancers/<uuid:user_id>", sharing.render_freelancer_page),
    path("share/employers/<uuid:user_id>", sharing.render_employer_page),
    path(".well-known/apple-app-site-association", sharing.render_apple_association),
    path(".well-known/assetlinks.json", sharing.render_android_association),
]
