"""Support tickets in each status."""

from datetime import timedelta
from typing import NamedTuple

import time_machine
from django.utils import timezone

from dev.seed.cases import claim_subject_case
from dev.seed.people import get_person
from mithaq.tickets.models import TicketOutcome
from mithaq.tickets.services import answer_ticket, open_ticket

ANSWER_DELAY = timedelta(minutes=50)


class SampleTicket(NamedTuple):
    handle: str
    age_hours: int
    subject: str
    body: str
    answer: str = ""
    outcome: TicketOutcome = TicketOutcome.ANSWERED


SAMPLE_TICKETS = (
    SampleTicket(
        "freelancer",
        900,
        "لماذا يظهر رصيدي معلّقًا؟",
        "اعتمدت العميلة المرحلة أمس، لكن المبلغ لا يظهر في الرصيد المتاح.",
        "أهلًا سلمى. يبقى المبلغ معلّقًا ثلاثة أيام بعد الاعتماد، ثم يصبح متاحًا للسحب تلقائيًا.",
        TicketOutcome.CLOSED,
    ),
    SampleTicket(
        "freelancer",
        4,
        "فشل السحب إلى محفظتي الإلكترونية",
        "طلبت سحبًا إلى STC Pay ووصلني إشعار بفشله. هل ضاع المبلغ؟",
        "اطمئني، عاد المبلغ كاملًا إلى رصيدك. تأكدي من تفعيل المحفظة، أو اسحبي إلى حسابك البنكي.",
    ),
    SampleTicket(
        "employer",
        70,
        "إضافة مرحلة إلى عقد قائم",
        "اتفقت مع المستقل على عمل إضافي. هل أنشر مشروعًا جديدًا؟",
        "لا حاجة لذلك. افتح العقد واقترح مرحلة جديدة من القائمة، وموّلها بعد موافقة المستقل.",
    ),
    SampleTicket(
        "dina",
        7,
        "رُفضت بطاقتي عند تمويل مرحلة",
        "جرّبت الدفع مرتين ببطاقة فيزا وظهرت رسالة رفض، مع أن رصيدها كافٍ. ماذا أفعل؟",
    ),
    SampleTicket(
        "karim",
        2,
        "اسمي في جواز السفر بالإنجليزية",
        "أريد توثيق هويتي بجواز السفر، واسمي فيه بحروف إنجليزية. بأي لغة أكتبه في الطلب؟",
    ),
)


def seed_tickets() -> None:
    now = timezone.now()
    agent = get_person("agent")
    for sample in SAMPLE_TICKETS:
        with time_machine.travel(now - timedelta(hours=sample.age_hours)) as clock:
            user = get_person(sample.handle)
            ticket = open_ticket(user_id=user.id, subject=sample.subject, body=sample.body)
            if sample.answer:
                clock.shift(ANSWER_DELAY)
                answer_ticket(
                    agent=agent,
                    case_id=claim_subject_case(agent=agent, subject_id=ticket.id),
                    outcome=sample.outcome,
                    message_count=1,
                    body=sample.answer,
                )
