"""The email and SMS messages about an account's security."""

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext, gettext_lazy

from mithaq.accounts.models import CodePurpose, OneTimeCode
from mithaq.accounts.sms import get_sms_sender
from mithaq.core.email import send_branded_email

CODE_SUBJECTS = {
    CodePurpose.SIGN_IN: gettext_lazy("Your Mithaq sign-in code"),
    CodePurpose.RESET_PASSWORD: gettext_lazy("Your Mithaq password reset code"),
    CodePurpose.VERIFY_EMAIL: gettext_lazy("Confirm your email address on Mithaq"),
    CodePurpose.CHANGE_ADDRESS: gettext_lazy("Your Mithaq verification code"),
    CodePurpose.CONFIRM_IDENTITY: gettext_lazy("Your Mithaq confirmation code"),
    CodePurpose.DELETE_ACCOUNT: gettext_lazy("Your code to delete your Mithaq account"),
}


def is_email_address(address: str) -> bool:
    return "@" in address


def send_code_message(record: OneTimeCode, *, code: str) -> None:
    with translation.override(record.locale):
        subject = str(CODE_SUBJECTS[CodePurpose(record.purpose)])
        warning = gettext("Do not share it with anyone.")
        if not is_email_address(record.address):
            get_sms_sender().send_sms(phone=record.address, text=f"{subject}: {code}\n{warning}")
            return
        minutes = int(settings.ONE_TIME_CODE_LIFETIME.total_seconds() // 60)
        validity = gettext("The code is valid for {minutes} minutes.").format(minutes=minutes)
        send_branded_email(
            recipient=record.address,
            locale=record.locale,
            subject=subject,
            code=code,
            paragraphs=[
                f"{validity} {warning}",
                gettext("If you did not ask for it, ignore this message."),
            ],
        )


def send_notice(*, address: str, locale: str, subject: str, advice: str) -> None:
    if is_email_address(address):
        send_branded_email(recipient=address, locale=locale, subject=subject, paragraphs=[advice])
    else:
        get_sms_sender().send_sms(phone=address, text=f"{subject}\n{advice}")
