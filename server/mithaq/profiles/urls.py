from django.urls import path

from mithaq.profiles import views

urlpatterns = [
    path("freelancers", views.DirectoryView.as_view()),
    path("freelancers/<uuid:user_id>", views.FreelancerView.as_view()),
    path("employers/<uuid:user_id>", views.EmployerView.as_view()),
    path("skills", views.SkillListView.as_view()),
    path("me/profile", views.OwnProfileView.as_view()),
    path("me/avatar", views.OwnAvatarView.as_view()),
    path("avatars/<uuid:avatar_id>", views.AvatarView.as_view()),
    path("portfolio-items", views.PortfolioItemListView.as_view()),
    path("portfolio-items/<uuid:item_id>", views.PortfolioItemView.as_view()),
    path("portfolio-items/<uuid:item_id>/move-to-front", views.PortfolioItemMoveView.as_view()),
    path(
        "portfolio-items/<uuid:item_id>/images/<uuid:file_id>", views.PortfolioImageView.as_view()
    ),
]
