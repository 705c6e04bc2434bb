"""Schemathesis generates each operation's input. The path, ids and caller are real."""

import os
from urllib.parse import parse_qsl, urlencode

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from system_tests.access.calls import encode_body, fill_placeholders, send_request
from system_tests.access.conformance import assert_reply_matches_schema
from system_tests.access.matrix import ENTITLED_ROWS

pytestmark = pytest.mark.django_db

EXAMPLE_COUNT = int(os.environ.get("API_EXAMPLE_COUNT", "6"))
# The matrix already sends the one request that an operation without input has.
ROWS_WITH_INPUT = [row for row in ENTITLED_ROWS if row.body is not None or row.query_names]


def draw_mixture(data, generated, valid):
    """Keep some valid fields, since wholly random input rarely gets past validation."""
    if not valid or not isinstance(generated, dict):
        return generated
    kept_names = data.draw(st.sets(st.sampled_from(sorted(valid))))
    id_names = {name for name in valid if name.endswith(("_id", "_ids"))}
    return generated | {name: valid[name] for name in kept_names | id_names}


@pytest.mark.parametrize("row", ROWS_WITH_INPUT, ids=str)
def test_generated_request_gets_a_documented_reply(marketplace, schema, row):
    caller = row.entitled_caller
    path, _, valid_query = fill_placeholders(row.url, marketplace, caller).partition("?")
    valid_body = fill_placeholders(row.body, marketplace, caller)
    cases = st.one_of(
        schema[row.schema_path][row.method].as_strategy(
            generation_mode=mode,
            path_parameters=row.path_parameters,
            headers={"Idempotency-Key": "key", "Authorization": "Bearer token"},
        )
        for mode in GenerationMode
    )

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=cases, data=st.data())
    def check_case(case, data):
        query = draw_mixture(data, dict(case.query or {}), dict(parse_qsl(valid_query)))
        is_json_value = isinstance(case.body, dict | list | str | int | float)
        generated_body = case.body if is_json_value and not row.is_upload else valid_body
        body = encode_body(row, draw_mixture(data, generated_body, valid_body))
        url = f"{path}?{urlencode(query, doseq=True, errors='surrogatepass')}"

        reply = send_request(marketplace, row, caller, url=url, body=body)

        assert_reply_matches_schema(schema, row, reply)

    check_case()
