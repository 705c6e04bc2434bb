"""The shared settings with faulty backends, and periods short enough to pass during a run."""

from datetime import timedelta
from pathlib import Path

import dev.environment  # noqa: F401
from config.settings.base import *  # noqa: F403
from config.settings.base import CACHES, INSTALLED_APPS, MIDDLEWARE, SIMPLE_JWT, env

ALLOWED_HOSTS = ["127.0.0.1"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev", "dev.fake_gateway"]
MIDDLEWARE = ["dev.clock.synchronize_requests", *MIDDLEWARE]
# The clock's offset must survive the restarts of Redis.
CACHES["clock"] = {
    "BACKEND": "django.core.cache.backends.filebased.FileBasedCache",
    "LOCATION": Path(env.str("FAULT_DIRECTORY"), "clock"),
}
EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"
PAYMENT_GATEWAY_BACKEND = "faults.backends.FaultyPaymentGateway"
PAYOUT_PROVIDER_BACKEND = "faults.backends.FaultyPayoutProvider"
PUSH_SENDER_BACKEND = "faults.backends.NullPushSender"

HOLDING_PERIOD = timedelta(0)
PAYMENT_EXPIRY = timedelta(seconds=20)
MAX_WITHDRAWALS_PER_DAY = 1_000_000
# These outlast the weeks that the clock advances.
AUTO_RELEASE_PERIOD = timedelta(weeks=1000)
SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"] = SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"] = timedelta(weeks=1000)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "ERROR"},
}
