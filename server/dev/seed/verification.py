from datetime import timedelta
from io import BytesIO

import time_machine
from django.utils import timezone
from PIL import Image, ImageDraw

from dev.seed.cases import claim_subject_case
from dev.seed.people import get_person
from mithaq.accounts.models import User
from mithaq.audit.models import ApprovalOutcome
from mithaq.verification.models import REQUIRED_SIDES, IdentityDocumentType, Verification
from mithaq.verification.services import (
    decide_verification,
    store_identity_image,
    submit_verification,
)

VERIFIED_HANDLES = ("freelancer", "ahmed", "noura", "omar", "heba", "fatima", "tariq", "employer")
PENDING_HOURS_BY_HANDLE = {"youssef": 31, "mariam": 6, "abdulrahman": 1}


def draw_specimen_card() -> BytesIO:
    card = Image.new("RGB", (640, 404), "#E4EFE6")
    canvas = ImageDraw.Draw(card)
    canvas.rectangle((0, 0, 640, 72), fill="#2F6B4F")
    canvas.text((32, 20), "SPECIMEN", fill="white", font_size=30)
    canvas.rounded_rectangle((32, 110, 200, 330), radius=12, fill="#C5D6C9")
    canvas.ellipse((81, 150, 151, 220), fill="#7C9784")
    canvas.pieslice((52, 235, 180, 385), 180, 360, fill="#7C9784")
    for index, width in enumerate((340, 260, 300, 190)):
        top = 126 + 52 * index
        canvas.rounded_rectangle((240, top, 240 + width, top + 18), radius=9, fill="#A9BFAF")
    output = BytesIO()
    card.save(output, "JPEG")
    return output


def submit_national_id(user: User) -> Verification:
    document_type = IdentityDocumentType.NATIONAL_ID
    for side in REQUIRED_SIDES[document_type]:
        store_identity_image(user_id=user.id, side=side, source=draw_specimen_card())
    return submit_verification(user_id=user.id, document_type=document_type, legal_name=user.name)


def review_identity(user: User, outcome: ApprovalOutcome, reason: str = "") -> None:
    agent = get_person("agent")
    case_id = claim_subject_case(agent=agent, subject_id=submit_national_id(user).id)
    decide_verification(agent=agent, case_id=case_id, outcome=outcome, reason=reason)


def seed_verifications() -> None:
    now = timezone.now()
    with time_machine.travel(now - timedelta(days=240)):
        for handle in VERIFIED_HANDLES:
            review_identity(get_person(handle), ApprovalOutcome.APPROVED)
    with time_machine.travel(now - timedelta(days=2)):
        reason = "الصورة غير واضحة، ولا يمكن قراءة الاسم وتاريخ الانتهاء."
        review_identity(get_person("karim"), ApprovalOutcome.REJECTED, reason)
    for handle, hours in PENDING_HOURS_BY_HANDLE.items():
        with time_machine.travel(now - timedelta(hours=hours)):
            submit_national_id(get_person(handle))
