"""Values that random generation rarely reaches, one at a time in an otherwise valid request."""

from urllib.parse import parse_qsl, urlencode

import pytest

from system_tests.access.calls import encode_body, fill_placeholders, send_request
from system_tests.access.matrix import ENTITLED_ROWS, OPENAPI

pytestmark = pytest.mark.django_db

TEXTS = ["a\x00b", "\u200f", "9" * 5000, "²"]
NUMBERS = [2**31, 10**30, -1]
DATES = ["0001-01-01", "9999-12-31"]
TIMES = ["0001-01-01T00:00:00+03:00", "0001-01-02T00:00:00Z", "9999-12-31T23:59:00Z"]
WRONG_TYPES = [None, {"a": []}]
MALFORMED_BODIES = [
    ("null", "application/json"),
    ("[" * 100_000, "application/json"),
    ('{"subject": "a", "body": "a", "a": ' + "[" * 1000 + "]" * 1000 + "}", "application/json"),
    ("{}", "application/json; charset=zlib"),
    ('{"subject": "a\\ud800b", "body": "a"}', "application/json"),
    (b'{"a": "\xff"}', "application/json"),
    ("a=1", "application/x-www-form-urlencoded"),
    ("--", "multipart/form-data"),
]

ROWS_WITH_BODY = [row for row in ENTITLED_ROWS if row.body is not None]
ROWS_WITH_QUERY = [row for row in ENTITLED_ROWS if row.query_names]
[TICKET_ROW] = [row for row in ENTITLED_ROWS if row.operation == "POST /tickets"]


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["allOf"][0]) if "allOf" in schema else schema


def list_malformed_values(schema, valid_value=None):
    schema = resolve_schema(schema)
    if "properties" in schema:
        valid_fields = valid_value or {}
        return [
            valid_fields | {name: value}
            for name, field in schema["properties"].items()
            for value in [*list_malformed_values(field, valid_fields.get(name)), *WRONG_TYPES]
        ]
    if "items" in schema:
        valid_item = valid_value[0] if valid_value else None
        return [[value] for value in [*list_malformed_values(schema["items"], valid_item), None]]
    if "enum" in schema or schema["type"] == "boolean":
        return TEXTS[:1]
    if schema["type"] in ("integer", "number"):
        return NUMBERS
    return {"date": DATES, "date-time": TIMES, "uuid": NUMBERS[1:]}.get(schema.get("format"), TEXTS)


def is_server_error(marketplace, row, **request):
    return send_request(marketplace, row, row.entitled_caller, **request).status_code >= 500


@pytest.mark.parametrize("row", [row for row in ROWS_WITH_BODY if not row.is_upload], ids=str)
def test_malformed_field_causes_no_server_error(marketplace, row):
    schema = row.definition["requestBody"]["content"]["application/json"]["schema"]
    valid_body = fill_placeholders(row.body, marketplace, row.entitled_caller)

    failing_bodies = [
        body
        for body in list_malformed_values(schema, valid_body)
        if is_server_error(marketplace, row, body=encode_body(row, body))
    ]

    assert failing_bodies == []


@pytest.mark.parametrize("row", ROWS_WITH_QUERY, ids=str)
def test_malformed_query_parameter_causes_no_server_error(marketplace, row):
    path, _, query = fill_placeholders(row.url, marketplace, row.entitled_caller).partition("?")
    queries = [
        urlencode(dict(parse_qsl(query)) | {parameter["name"]: value}, errors="surrogatepass")
        for parameter in row.definition["parameters"]
        if parameter["in"] == "query"
        for value in ["", *list_malformed_values(parameter["schema"])]
    ]

    failing_queries = [
        query for query in queries if is_server_error(marketplace, row, url=f"{path}?{query}")
    ]

    assert failing_queries == []


@pytest.mark.parametrize("row", ROWS_WITH_BODY, ids=str)
def test_body_that_is_no_json_object_is_refused(marketplace, row):
    reply = send_request(marketplace, row, row.entitled_caller, body=("[]", "application/json"))

    assert reply.status_code == (415 if row.is_upload else 400)


@pytest.mark.parametrize("body", MALFORMED_BODIES, ids=lambda body: ascii(body)[:40])
def test_unreadable_body_is_refused(marketplace, body):
    reply = send_request(marketplace, TICKET_ROW, "stranger", body=body)

    assert reply.status_code in (400, 415)


@pytest.mark.parametrize(
    "headers",
    [
        {"Idempotency-Key": "a\x00b"},
        {"Authorization": "Bearer \xff.\x00."},
        {"Accept": "text/html"},
    ],
    ids=lambda headers: next(iter(headers)),
)
def test_malformed_header_causes_no_server_error(marketplace, headers):
    assert not is_server_error(marketplace, TICKET_ROW, headers=headers)
