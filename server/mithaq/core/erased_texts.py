"""What a deleted account leaves in place of its name and texts. Each reader's side translates them.

api/erased-texts.ts in the app holds the same two values.
"""

from django.utils import translation
from django.utils.translation import gettext_lazy

ERASED_NAME = "[erased_name]"
ERASED_TEXT = "[erased_text]"

TRANSLATIONS = {
    ERASED_NAME: gettext_lazy("Deleted account"),
    ERASED_TEXT: gettext_lazy("Deleted content"),
}


def translate_erased_text(text: str, locale: str) -> str:
    """Return any other `text` unchanged."""
    if text not in TRANSLATIONS:
        return text
    with translation.override(locale):
        return str(TRANSLATIONS[text])
