from django.apps import AppConfig


class ProfilesConfig(AppConfig):
    name = "mithaq.profiles"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.accounts.services.users import NAME_CHANGE_HANDLERS
        from mithaq.profiles.indexing import reindex_profile

        NAME_CHANGE_HANDLERS.append(reindex_profile)
