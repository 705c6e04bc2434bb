from django.apps import AppConfig


class VerificationConfig(AppConfig):
    name = "mithaq.verification"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.accounts.services.email_sign_in import EMAIL_CLAIM_HANDLERS
        from mithaq.accounts.services.users import CHANGE_HANDLERS
        from mithaq.verification.services import reset_verification, revoke_verification

        CHANGE_HANDLERS["name"].append(revoke_verification)
        EMAIL_CLAIM_HANDLERS.append(reset_verification)
