"""The sample users. Each signs in as `<handle>@mithaq.test` with TEST_PASSWORD."""

from datetime import timedelta
from typing import NamedTuple

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from mithaq.accounts.models import Locale, Role, User
from mithaq.accounts.services.users import register_user, update_user

TEST_PASSWORD = "mithaq-dev-2027"


class Person(NamedTuple):
    handle: str
    name: str
    country: str
    phone: str | None = None
    locale: Locale = Locale.ARABIC


EMPLOYERS = (
    Person("employer", "خالد العتيبي", "SA", "+966500000001"),
    Person("reem", "ريم القحطاني", "SA"),
    Person("faisal", "فيصل الدوسري", "SA"),
    Person("lama", "لمى الزهراني", "SA"),
    Person("hamdan", "حمدان المنصوري", "AE"),
    Person("dina", "دينا الشاذلي", "EG"),
    Person("bader", "بدر المطيري", "KW"),
    Person("hessa", "حصة الكواري", "QA"),
)
FREELANCERS = (
    Person("freelancer", "سلمى الحربي", "SA", "+966500000002"),
    Person("ahmed", "أحمد عبد الفتاح", "EG", "+201000000003"),
    Person("noura", "نورة الشمري", "SA"),
    Person("youssef", "يوسف الجندي", "EG"),
    Person("mariam", "مريم البلوشي", "OM"),
    Person("omar", "عمر الغامدي", "SA"),
    Person("heba", "هبة مصطفى", "EG"),
    Person("abdulrahman", "عبد الرحمن بن عبد العزيز السبيعي", "SA"),
    Person("fatima", "فاطمة الكعبي", "AE"),
    Person("karim", "كريم النجار", "EG"),
    Person("zainab", "زينب العلوي", "BH"),
    Person("tariq", "Tariq Haddad", "AE", locale=Locale.ENGLISH),
)
AGENTS = (
    Person("agent", "هند العنزي", "SA"),
    Person("agent2", "ماجد السالم", "SA"),
)
OPERATOR = Person("operator", "إدارة ميثاق", "SA")


def get_email(handle: str) -> str:
    return f"{handle}@mithaq.test"


def get_person(handle: str) -> User:
    return User.objects.get(email=get_email(handle))


def seed_people() -> None:
    # Hashing is slow by design, so all users share one hash.
    password_hash = make_password(TEST_PASSWORD)
    for index, person in enumerate((*EMPLOYERS, *FREELANCERS, *AGENTS, OPERATOR)):
        user = register_user(
            name=person.name,
            country=person.country,
            email=get_email(person.handle),
            phone=person.phone,
            locale=person.locale,
        )
        update_user(
            user=user,
            password=password_hash,
            is_email_verified=True,
            active_role=Role.EMPLOYER if person in EMPLOYERS else Role.FREELANCER,
            is_agent=person in AGENTS,
            is_staff=person == OPERATOR,
            is_superuser=person == OPERATOR,
            created_at=timezone.now() - timedelta(days=700 - 20 * index),
        )
