from django.apps import AppConfig


class ProfilesConfig(AppConfig):
    name = "mithaq.profiles"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.accounts.services.users import CHANGE_HANDLERS
        from mithaq.profiles.indexing import reindex_profile

        for field_name in ("name", "country", "verify_status"):
            CHANGE_HANDLERS[field_name].append(reindex_profile)
