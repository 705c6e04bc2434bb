import dev.environment  # noqa: F401
from config.settings.base import *  # noqa: F403
from config.settings.base import CACHES, INSTALLED_APPS, MIDDLEWARE, env
from config.settings.console_parts import CONSOLE_APPS, CONSOLE_MIDDLEWARE, CONSOLE_TEMPLATES

ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, *CONSOLE_APPS, "corsheaders", "dev", "dev.fake_gateway"]
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "dev.clock.synchronize_requests",
    *MIDDLEWARE,
    *CONSOLE_MIDDLEWARE,
]
CACHES["clock"] = CACHES["default"]
TEMPLATES = CONSOLE_TEMPLATES
STATIC_URL = "/static/"

# The end-to-end tests and the benchmarks register hundreds of users from one IP address.
CODE_LIMITS_PER_IP = {}
SIGN_IN_LIMITS_PER_IP = {}
REGISTRATION_LIMITS_PER_IP = {}

EMAIL_BACKEND = "dev.backends.email.OutboxEmailBackend"

# The browser preview runs on another port of this host.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "dev": {"level": env.str("DEV_LOG_LEVEL", default="INFO")},
        "django.request": {"level": "ERROR"},
    },
}
