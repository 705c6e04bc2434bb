from django.apps import AppConfig


class VerificationConfig(AppConfig):
    name = "mithaq.verification"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.accounts.services.users import CHANGE_HANDLERS
        from mithaq.verification.services import revoke_verification

        CHANGE_HANDLERS["name"].append(revoke_verification)
