from django.apps import AppConfig


class VerificationConfig(AppConfig):
    name = "mithaq.verification"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.accounts.services.users import NAME_CHANGE_HANDLERS
        from mithaq.verification.services import revoke_verification

        NAME_CHANGE_HANDLERS.append(revoke_verification)
