from typing import Any

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Compiles the apps' .po files with Babel, so that GNU gettext need not be installed."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        for po_path in settings.BASE_DIR.glob("mithaq/*/locale/*/LC_MESSAGES/django.po"):
            with po_path.open("rb") as po_file, po_path.with_suffix(".mo").open("wb") as mo_file:
                write_mo(mo_file, read_po(po_file))
