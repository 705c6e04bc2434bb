import re

from rest_framework.test import APIClient

from dev.models import SentMessage
from mithaq.accounts.services.sessions import start_session

PASSWORD = "correct-horse-7"
NEW_PASSWORD = "battery-staple-8"
PHONE = "+966501234567"
REGISTRATION = {
    "name": "سلمى الحربي",
    "email": "salma@example.com",
    "password": PASSWORD,
    "country": "SA",
    "accepts_terms": True,
}


def list_messages(channel, recipient):
    return SentMessage.objects.filter(channel=channel, recipient=recipient).order_by("created_at")


def find_code(text):
    return re.search(r"[0-9]{6}", text)[0]


def get_sms_code(phone=PHONE):
    return find_code(list_messages("sms", phone).last().body)


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def create_token_client(access):
    return APIClient(headers={"Authorization": f"Bearer {access}"})


def create_session_client(user):
    return create_token_client(start_session(user=user).access)
