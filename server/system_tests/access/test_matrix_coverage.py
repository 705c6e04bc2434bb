from system_tests.access.matrix import ENTITLED_ROWS, OPERATIONS, ROWS


def test_every_operation_has_a_row():
    missing_operations = sorted(OPERATIONS - {row.operation for row in ROWS})

    assert not missing_operations, (
        f"Add a row to system_tests/access/matrix.txt for each of {missing_operations}: one outcome"
        " per caller, then the request, with each {parameter} renamed to a value from"
        " marketplace.py. If the operation takes a body, add a valid one to bodies.toml."
    )


def test_every_row_names_an_operation():
    assert [str(row) for row in ROWS if row.operation not in OPERATIONS] == []


def test_every_http_operation_admits_a_caller():
    admitting_operations = {row.operation for row in ENTITLED_ROWS}

    assert {row.operation for row in ROWS} - admitting_operations == {"GET /socket"}


def test_every_operation_with_a_body_has_one_in_bodies_toml():
    rows = [row for row in ROWS if "requestBody" in row.definition]

    assert [str(row) for row in rows if row.body is None] == []


def test_no_row_accepts_a_validation_error_as_a_refusal():
    outcomes = {outcome for row in ROWS for outcome in row.expected_outcomes.values()}

    assert outcomes <= {"ok", "401", "403", "404", "409", "426"}
