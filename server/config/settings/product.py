"""The marketplace's rates, periods and limits."""

from datetime import timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import environ

_env = environ.Env()

# Days, weeks and months in product rules start in this zone.
BUSINESS_TIME_ZONE = ZoneInfo("Asia/Riyadh")

COMMISSION_RATE = Decimal(_env.str("COMMISSION_RATE", default="0.10"))
GATEWAY_FEE_RATE = Decimal(_env.str("GATEWAY_FEE_RATE", default="0.025"))
VAT_RATE = Decimal(_env.str("VAT_RATE", default="0.15"))

AUTO_RELEASE_PERIOD = timedelta(days=14)
AUTO_RELEASE_REMINDER_DELAYS = (timedelta(days=7), timedelta(days=13))
HOLDING_PERIOD = timedelta(days=3)
PAYMENT_EXPIRY = timedelta(minutes=30)
REVIEW_WINDOW = timedelta(days=14)
REVIEW_REMINDER_DELAY = timedelta(days=11)
DISPUTE_REPLY_PERIOD = timedelta(days=5)
DISPUTE_REMINDER_LEAD_TIME = timedelta(days=1)
MAX_DISPUTE_MESSAGES_PER_AUTHOR = 30
CLAIM_IDLE_TIMEOUT = timedelta(days=3)
WEEK_REVIEW_PERIOD = timedelta(days=1)
WEEK_QUERY_PERIOD = timedelta(days=7)
MAX_TIMER_DURATION = timedelta(hours=8)
DELETION_GRACE_PERIOD = timedelta(days=7)
UNREAD_MESSAGE_PUSH_DELAY = timedelta(seconds=15)

# Change it with the meaning of the terms: each user's record holds the accepted version.
TERMS_VERSION = "2027-01-11"

ONE_TIME_CODE_LIFETIME = timedelta(minutes=5)
MAX_ONE_TIME_CODE_ATTEMPTS = 5
# A failed delivery is retried every minute.
MAX_SECURITY_NOTICE_ATTEMPTS = 60
# Each maps a sliding window to the number of requests that it allows.
CODE_LIMITS_PER_ADDRESS = {timedelta(minutes=1): 1, timedelta(hours=1): 5, timedelta(days=1): 10}
CODE_LIMITS_PER_IP = {timedelta(hours=1): 30, timedelta(days=1): 200}
PASSWORD_LIMITS_PER_ACCOUNT = {timedelta(minutes=15): 10, timedelta(days=1): 50}
EXPORT_LIMITS_PER_USER = {timedelta(hours=1): 3, timedelta(days=1): 10}
SIGN_IN_LIMITS_PER_IP = {timedelta(minutes=15): 100}
REGISTRATION_LIMITS_PER_IP = {timedelta(hours=1): 60}
REPORT_LIMITS_PER_USER = {timedelta(hours=1): 10, timedelta(days=1): 30}

MIN_WITHDRAWAL_AMOUNT = Decimal("50.00")
MAX_WITHDRAWALS_PER_DAY = 3
MAX_PAYOUT_METHODS = 5
UNSUBMITTED_ID_IMAGE_RETENTION = timedelta(days=1)

MAX_AMOUNT = Decimal("10000000.00")
MAX_MILESTONES_PER_CONTRACT = 30
MAX_WEEKLY_LIMIT_HOURS = 60
MAX_JOBS_PER_DAY = 100
MAX_PROPOSALS_PER_DAY = 100
MAX_INVITATIONS_PER_DAY = 100
MAX_TICKETS_PER_DAY = 10
MAX_MESSAGES_PER_TICKET = 100
# How long Home lists an answered ticket that its user neither replies to nor closes.
TICKET_ANSWER_DISPLAY_PERIOD = timedelta(days=7)
MAX_MESSAGE_LENGTH = 4000
MAX_SEARCH_LENGTH = 200
MAX_SAVED_ITEMS = 500
MAX_SAVED_SEARCHES = 20
# After an outage, jobs older than this send no alert.
MAX_JOB_ALERT_AGE = timedelta(days=3)

MAX_UPLOAD_BYTES = 50 * 1024 * 1024
MAX_IMAGE_PIXELS = 64_000_000
MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_SOCKET_FRAME_BYTES = 32 * 1024
# For each user and socket process.
SOCKET_FRAMES_PER_SECOND = 10
SOCKET_FRAME_BURST = 60
