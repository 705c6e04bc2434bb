"""Three open report cases, and a takedown with its appeal."""

from datetime import timedelta
from uuid import UUID

import time_machine
from django.utils import timezone

from dev.seed.cases import claim_subject_case
from dev.seed.jobs import build_job_content
from dev.seed.people import get_person
from mithaq.jobs.models import Job
from mithaq.jobs.services import create_job
from mithaq.moderation.models import Report, ReportedKind, ReportOutcome, ReportReason
from mithaq.moderation.services.reports import decide_report, submit_report
from mithaq.reviews.selectors import get_visible_reviews
from mithaq.tickets.services import open_ticket


def post_job(*, handle: str, title: str, description: str, days_ago: int) -> Job:
    sample = {
        "title": title,
        "description": description,
        "category": "writing",
        "skills": ["إدخال بيانات"],
        "budget": {"type": "fixed", "min": 900, "max": 1500, "currency": "SAR"},
    }
    with time_machine.travel(timezone.now() - timedelta(days=days_ago)):
        return create_job(employer=get_person(handle), content=build_job_content(sample))


def report_content(
    handle: str, kind: ReportedKind, object_id: UUID, reason: ReportReason, note: str = ""
) -> Report:
    return submit_report(
        reporter=get_person(handle), kind=kind, object_id=object_id, reason=reason, note=note
    )


def seed_open_cases() -> None:
    job = post_job(
        handle="bader",
        title="إدخال بيانات منتجات لمتجر قطع غيار",
        description="نحو 800 منتج تُنقل من ملفات المورّد إلى المتجر. الدفع بتحويل بنكي مباشر بعد "
        "التسليم توفيرًا للعمولة، فاترك رقم واتساب في عرضك.",
        days_ago=9,
    )
    review = get_visible_reviews().order_by("stars", "created_at")[0]
    now = timezone.now()
    with time_machine.travel(now - timedelta(hours=20)):
        note = "يطلب التحويل خارج المنصة قبل أي اتفاق."
        report_content("heba", ReportedKind.JOB, job.id, ReportReason.OFF_PLATFORM, note)
    with time_machine.travel(now - timedelta(hours=7)):
        report_content("noura", ReportedKind.JOB, job.id, ReportReason.FRAUD)
        submit_report(
            reporter=review.target,
            kind=ReportedKind.REVIEW,
            object_id=review.id,
            reason=ReportReason.OTHER,
            note="التقييم لا يعكس ما جرى في العقد، وأرجو مراجعته.",
        )
    with time_machine.travel(now - timedelta(hours=2)):
        note = "النبذة منقولة حرفيًا من ملف زميل لي."
        profile_id = get_person("karim").id
        report_content("fatima", ReportedKind.PROFILE, profile_id, ReportReason.IMPERSONATION, note)


def seed_appealed_takedown() -> None:
    job = post_job(
        handle="hessa",
        title="كتابة تقييمات لمتجر إلكتروني جديد",
        description="نحتاج خمسين تقييمًا قصيرًا بلهجات مختلفة لنشرها في صفحات المنتجات قبل الإطلاق.",
        days_ago=4,
    )
    agent = get_person("agent2")
    with time_machine.travel(timezone.now() - timedelta(days=3)):
        report = report_content("ahmed", ReportedKind.JOB, job.id, ReportReason.PROHIBITED)
        decide_report(
            agent=agent,
            case_id=claim_subject_case(agent=agent, subject_id=report.item_id),
            outcome=ReportOutcome.TAKEN_DOWN,
            reason="يطلب المشروع كتابة تقييمات لعملاء غير حقيقيين، وهذا مخالف لشروط الاستخدام.",
        )
    open_ticket(
        user_id=job.employer_id,
        subject="اعتراض على قرار إزالة مشروع",
        body="قصدت صياغة آراء عملاء حقيقيين وصلتنا في استبيان، ولدي موافقتهم. أرجو إعادة النظر.",
        appealed_item_id=report.item_id,
    )


def seed_moderation() -> None:
    seed_open_cases()
    seed_appealed_takedown()
