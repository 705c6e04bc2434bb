"""The operator's console: Django admin, as a process of its own on a private address."""

from config.settings.console_parts import CONSOLE_APPS, CONSOLE_MIDDLEWARE, CONSOLE_TEMPLATES
from config.settings.production import *  # noqa: F403
from config.settings.production import BASE_DIR, INSTALLED_APPS, MIDDLEWARE

ROOT_URLCONF = "console.urls"
INSTALLED_APPS = [*INSTALLED_APPS, *CONSOLE_APPS]
SPECTACULAR_SETTINGS = {"ENABLE_DJANGO_DEPLOY_CHECK": False}
MIDDLEWARE = [*MIDDLEWARE, *CONSOLE_MIDDLEWARE]
TEMPLATES = CONSOLE_TEMPLATES

STATIC_URL = "/static/"
STATIC_ROOT = BASE_DIR / "var" / "static"
SESSION_COOKIE_AGE = 8 * 60 * 60
