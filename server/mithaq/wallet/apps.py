from django.apps import AppConfig


class WalletConfig(AppConfig):
    name = "mithaq.wallet"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.accounts.services.email_sign_in import EMAIL_CLAIM_HANDLERS
        from mithaq.wallet.services.payout_methods import revoke_payout_methods

        EMAIL_CLAIM_HANDLERS.append(revoke_payout_methods)
