"""Checks every notification type that any app registers."""

import re
from string import Formatter

import pytest
from django.utils import translation

from mithaq.notifications.registry import NOTIFICATION_TYPES
from mithaq.notifications.rendering import ARABIC_LETTER, LATIN_LETTER

for_each_type = pytest.mark.parametrize(
    "notification_type", list(NOTIFICATION_TYPES.values()), ids=list(NOTIFICATION_TYPES)
)
for_each_part = pytest.mark.parametrize("part", ["title", "body"])


def get_template(notification_type, part, locale):
    with translation.override(locale):
        return str(getattr(notification_type, part))


def get_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


def remove_placeholders(template):
    return re.sub(r"\{\w+\}", "", template)


@for_each_type
@for_each_part
def test_text_exists_in_both_languages(notification_type, part):
    arabic = remove_placeholders(get_template(notification_type, part, "ar"))
    english = remove_placeholders(get_template(notification_type, part, "en"))

    assert not ARABIC_LETTER.search(english)
    assert bool(ARABIC_LETTER.search(arabic)) == bool(LATIN_LETTER.search(english))


@for_each_type
@for_each_part
def test_languages_have_equal_placeholders(notification_type, part):
    arabic = get_template(notification_type, part, "ar")
    english = get_template(notification_type, part, "en")

    assert get_placeholders(arabic) == get_placeholders(english)


def normalize_route(route):
    """Map "/(tabs)/jobs/[id]/index" and "/jobs/{job_id}?a=b" alike to "/jobs/*"."""
    path = re.sub(r"/\(\w+\)|/index$|\?.*", "", route)
    return re.sub(r"\[\w+\]|\{\w+\}", "*", path) or "/"


@for_each_type
def test_link_is_a_route_of_the_app(notification_type, settings):
    routes_directory = settings.BASE_DIR.parent / "app"
    routes = {
        normalize_route(f"/{path.relative_to(routes_directory).with_suffix('').as_posix()}")
        for path in routes_directory.rglob("*.tsx")
    }

    assert normalize_route(notification_type.link) in routes
