from dev.seed.people import TEST_PASSWORD, get_email
from mithaq.accounts.services.users import register_user
from mithaq.privacy.services import request_deletion


def seed_pending_deletion() -> None:
    user = register_user(
        name="ماجد الحربي", country="SA", email=get_email("leaving"), password=TEST_PASSWORD
    )
    request_deletion(user_id=user.id)
