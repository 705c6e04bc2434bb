from importlib import import_module

from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "mithaq.accounts"

    def ready(self) -> None:
        # drf-spectacular registers an extension when its module is imported.
        import_module("mithaq.accounts.schema")
