"""Local defaults for the variables that production must set. The environment and .env win."""

import os
from pathlib import Path

import environ

DEFAULTS = {
    "DATABASE_URL": "postgres://postgres:postgres@127.0.0.1:5432/mithaq",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "SECRET_KEY": "development-only-secret-key-of-sufficient-length",
    "ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=",
    "DEFAULT_FROM_EMAIL": "Mithaq <no-reply@mithaq.example>",
    "OPERATOR_EMAIL": "operator@mithaq.example",
    "OPERATOR_NAME_AR": "شركة ميثاق التجريبية",
    "OPERATOR_NAME_EN": "Mithaq Sample Company",
    "OPERATOR_ADDRESS_AR": "1234 طريق الملك فهد، حي العليا، الرياض 12211",
    "OPERATOR_ADDRESS_EN": "1234 King Fahd Road, Al Olaya, Riyadh 12211",
    "OPERATOR_REGISTRATION_NUMBER": "1010000000",
    "OPERATOR_VAT_NUMBER": "300000000000003",
    "OPERATOR_CONTACT_EMAIL": "support@mithaq.example",
    "PAYMENT_GATEWAY_BACKEND": "dev.backends.gateway.FakePaymentGateway",
    "PAYOUT_PROVIDER_BACKEND": "dev.backends.payout.FakePayoutProvider",
    "PUSH_SENDER_BACKEND": "dev.backends.push.FakePushSender",
    "SMS_SENDER_BACKEND": "dev.backends.sms.FakeSmsSender",
}

environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")
for name, value in DEFAULTS.items():
    os.environ.setdefault(name, value)

# The end-to-end tests and the benchmarks each use a database beside the development one.
if database_suffix := os.environ.pop("DATABASE_SUFFIX", ""):
    address, separator, options = os.environ["DATABASE_URL"].partition("?")
    os.environ["DATABASE_URL"] = f"{address}_{database_suffix}{separator}{options}"
