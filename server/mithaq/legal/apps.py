from django.apps import AppConfig
from django.core import checks

from mithaq.legal.operator_details import check_operator_details


class LegalConfig(AppConfig):
    name = "mithaq.legal"

    def ready(self) -> None:
        checks.register(check_operator_details)
