import json
import logging

import pytest
from django.http import HttpResponse

from config.request_logging import JsonFormatter, log_requests

IBAN = "SA0380000000608010167519"


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def send_request(request):
    return log_requests(lambda request: HttpResponse(status=204))(request)


def test_request_is_logged_with_the_id_of_its_reply(read_log, rf):
    response = send_request(rf.get("/jobs"))

    [entry] = read_log()
    assert (entry["request_id"], entry["status"]) == (response["X-Request-ID"], 204)


@pytest.mark.parametrize(("header", "is_kept"), [("proxy-id-1234", True), ('"; forged', False)])
def test_only_a_well_formed_request_id_is_kept(rf, header, is_kept):
    response = send_request(rf.get("/jobs", headers={"X-Request-ID": header}))

    assert (response["X-Request-ID"] == header) is is_kept


def test_query_string_is_not_logged(read_log, rf):
    send_request(rf.get("/jobs", {"search": IBAN}))

    [entry] = read_log()
    assert IBAN not in str(entry)


@pytest.mark.parametrize("logger_name", ["celery.app.trace", "django.request"])
def test_exception_text_is_not_logged(read_log, logger_name):
    error = ValueError(f"Key (number)=({IBAN}) already exists.")

    logging.getLogger(logger_name).error("Task raised: %r", error, exc_info=error)

    [entry] = read_log()
    assert (entry["exception"]["type"], IBAN in str(entry)) == ("builtins.ValueError", False)
