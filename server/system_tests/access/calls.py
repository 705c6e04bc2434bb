"""Sends the request of a matrix row, and undoes its effects."""

import json
from contextlib import contextmanager
from uuid import uuid4

import time_machine
from django.core.cache import cache
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection, transaction
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
from requests import Request
from schemathesis import Response

from mithaq.accounts.models import User
from mithaq.files.tests.images import create_image_bytes
from mithaq.privacy.services import request_deletion
from mithaq.timesheets.services.timer import start_timer
from system_tests.access.marketplace import REQUEST_TIME
from system_tests.access.matrix import PLACEHOLDER

IMAGE_BYTES = create_image_bytes()


def start_freelancer_timer(marketplace, caller):
    freelancer, contract_id = marketplace.users["freelancer"], marketplace.values["hourly_contract"]
    start_timer(user=freelancer, contract_id=contract_id, note="confidential")


def request_caller_deletion(marketplace, caller):
    if caller in marketplace.users:
        request_deletion(user_id=marketplace.users[caller].id)


def verify_caller(marketplace, caller):
    """An unverified caller is refused before the payout method's owner is checked."""
    if caller in marketplace.users:
        User.objects.filter(id=marketplace.users[caller].id).update(verify_status="verified")


# States that would make other rows fail, so they exist for one call only.
PREPARATIONS = {
    "GET /timer": start_freelancer_timer,
    "POST /contracts/{contract_id}/stop-timer": start_freelancer_timer,
    "POST /withdrawals": verify_caller,
    "DELETE /me/deletion": request_caller_deletion,
}


@contextmanager
def isolate_call(marketplace, row, caller):
    with time_machine.travel(REQUEST_TIME, tick=False), transaction.atomic():
        if prepare := PREPARATIONS.get(row.operation):
            prepare(marketplace, caller)
        yield
        # Deferred constraints would otherwise wait for a commit that never comes.
        connection.check_constraints()
        transaction.set_rollback(True)
    cache.clear()


def fill_placeholders(template, marketplace, caller):
    """`template` is a URL or a JSON value."""
    values = marketplace.get_values(caller)
    return json.loads(PLACEHOLDER.sub(lambda match: values[match[1]], json.dumps(template)))


def build_headers(marketplace, caller):
    headers = {"Idempotency-Key": uuid4().hex}
    if caller in marketplace.access_tokens:
        headers["Authorization"] = f"Bearer {marketplace.access_tokens[caller]}"
    return headers


def encode_body(row, body):
    """Return the content and its type."""
    if row.is_upload:
        form = {**body, "file": SimpleUploadedFile("image.png", IMAGE_BYTES)}
        return encode_multipart(BOUNDARY, form), MULTIPART_CONTENT
    return ("" if body is None else json.dumps(body)), "application/json"


def send_request(marketplace, row, caller, *, url=None, body=None, headers=None):
    """`url`, `headers` and `body`, a pair of content and content type, replace the row's own."""
    with isolate_call(marketplace, row, caller):
        response = marketplace.client.generic(
            row.method,
            url or fill_placeholders(row.url, marketplace, caller),
            *(body or encode_body(row, fill_placeholders(row.body, marketplace, caller))),
            headers=build_headers(marketplace, caller) | (headers or {}),
        )
        return Response(
            status_code=response.status_code,
            headers={name: [value] for name, value in response.headers.items()},
            content=response.getvalue(),
            request=Request(row.method, f"http://testserver{row.path}").prepare(),
            elapsed=0,
            verify=False,
        )
