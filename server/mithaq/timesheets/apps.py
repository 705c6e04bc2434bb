from django.apps import AppConfig


class TimesheetsConfig(AppConfig):
    name = "mithaq.timesheets"

    def ready(self) -> None:
        # These modules import models, which are not loaded when this module is.
        from mithaq.escrow.services.settlement import TOP_UP_HANDLERS
        from mithaq.timesheets.services.timer import extend_timer

        TOP_UP_HANDLERS.append(extend_timer)
