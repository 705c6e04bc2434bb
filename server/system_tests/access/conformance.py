from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
)


def assert_reply_matches_schema(schema, row, reply):
    # The "default" response documents errors only, so a success needs its own status.
    if reply.status_code < 400:
        assert str(reply.status_code) in row.definition["responses"]
    checks = [not_a_server_error, content_type_conformance, response_schema_conformance]
    case = schema[row.schema_path][row.method].Case(path_parameters=row.path_parameters)
    case.validate_response(reply, checks=checks)
