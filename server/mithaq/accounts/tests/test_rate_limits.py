import pytest
from rest_framework.request import Request

from mithaq.accounts.rate_limits import get_client_ip


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1:2", "2001:db8::/64"),
    ],
)
def test_client_ip_is_the_address_or_its_ipv6_network(rf, remote_address, expected):
    assert get_client_ip(Request(rf.get("/", REMOTE_ADDR=remote_address))) == expected


def test_forwarded_header_is_ignored_without_a_proxy(rf):
    request = rf.get("/", REMOTE_ADDR="192.0.2.1", headers={"X-Forwarded-For": "198.51.100.7"})

    assert get_client_ip(Request(request)) == "192.0.2.1"
