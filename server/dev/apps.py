from celery.signals import task_prerun
from django.apps import AppConfig

from dev.clock import synchronize_clock


class DevConfig(AppConfig):
    name = "dev"

    def ready(self) -> None:
        task_prerun.connect(synchronize_clock)
