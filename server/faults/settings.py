"""The shared settings with faulty backends, and periods short enough to pass during a run."""

from datetime import timedelta

import dev.environment  # noqa: F401
from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, SIMPLE_JWT

ALLOWED_HOSTS = ["127.0.0.1"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev.fake_gateway"]
EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"
PAYMENT_GATEWAY_BACKEND = "faults.backends.FaultyPaymentGateway"
PAYOUT_PROVIDER_BACKEND = "faults.backends.FaultyPayoutProvider"
PUSH_SENDER_BACKEND = "faults.backends.NullPushSender"

HOLDING_PERIOD = timedelta(0)
PAYMENT_EXPIRY = timedelta(seconds=20)
MAX_WITHDRAWALS_PER_DAY = 1_000_000
SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"] = timedelta(days=1)

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "ERROR"},
}
