def list_notification_types(user):
    return list(user.notifications.values_list("type", flat=True))
