"""Sliding-window limits in PostgreSQL. DRF's cache throttles miscount concurrent requests."""

from collections.abc import Mapping
from datetime import timedelta
from ipaddress import ip_address, ip_network

from django.db import connection, transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from mithaq.accounts.models import RateLimitHit

HIT_RETENTION = timedelta(days=1)


def get_client_ip(request: Request) -> str:
    """An IPv6 client owns a whole /64 network, so that network counts as one address."""
    identifier = str(BaseThrottle().get_ident(request))
    try:
        address = ip_address(identifier)
    except ValueError:
        return identifier
    if address.version == 4:
        return identifier
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


def hash_key(key: str) -> str:
    return salted_hmac("rate_limit", key, algorithm="sha256").hexdigest()


def consume_rate_limit(*, key: str, limits: Mapping[timedelta, int]) -> None:
    """Count one request for `key`, or raise Throttled with the seconds until one is allowed."""
    if not limits:
        return
    key_digest = hash_key(key)
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key_digest])
        now = timezone.now()
        hits = RateLimitHit.objects.filter(key=key_digest).order_by("-created_at")
        hit_times = list(hits.values_list("created_at", flat=True)[: max(limits.values())])
        allowed_at = max(
            hit_times[limit - 1] + window if len(hit_times) >= limit else now
            for window, limit in limits.items()
        )
        if allowed_at > now:
            raise Throttled(wait=(allowed_at - now).total_seconds())
        RateLimitHit.objects.create(key=key_digest, created_at=now)


def reset_rate_limit(*, key: str) -> None:
    RateLimitHit.objects.filter(key=hash_key(key)).delete()


def delete_expired_hits() -> None:
    RateLimitHit.objects.filter(created_at__lt=timezone.now() - HIT_RETENTION).delete()
