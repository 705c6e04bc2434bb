from django.urls import path

from mithaq.chat import views

urlpatterns = [
    path("chats", views.ChatListView.as_view()),
    path("chats/unread", views.UnreadMessagesView.as_view()),
    path("chats/<uuid:id>", views.ChatDetailView.as_view()),
    path("chats/<uuid:id>/messages", views.MessageListView.as_view()),
    path("chats/<uuid:id>/files/<uuid:file_id>", views.ChatFileView.as_view()),
    path("socket", views.SocketView.as_view()),
]
