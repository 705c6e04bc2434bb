"""Reads matrix.txt, bodies.toml and openapi.yaml."""

import re
import tomllib
from dataclasses import dataclass
from pathlib import Path

import yaml
from django.conf import settings

ALLOWED = "ok"
PLACEHOLDER = re.compile(r"\{(\w+)\}")
DIRECTORY = Path(__file__).parent

OPENAPI = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
BODIES = tomllib.loads((DIRECTORY / "bodies.toml").read_text())


def strip_placeholder_names(path):
    return PLACEHOLDER.sub("{}", path)


SCHEMA_PATHS = {strip_placeholder_names(path): path for path in OPENAPI["paths"]}
OPERATIONS = {
    f"{method.upper()} {path}" for path, methods in OPENAPI["paths"].items() for method in methods
}


@dataclass(frozen=True)
class Row:
    method: str
    url: str
    expected_outcomes: dict[str, str]

    def __str__(self):
        return f"{self.method} {self.url}"

    @property
    def path(self):
        return self.url.partition("?")[0]

    @property
    def schema_path(self):
        return SCHEMA_PATHS.get(strip_placeholder_names(self.path), self.path)

    @property
    def operation(self):
        return f"{self.method} {self.schema_path}"

    @property
    def path_parameters(self):
        """Map each parameter of the operation to the name of its value in the marketplace."""
        names = (PLACEHOLDER.findall(path) for path in (self.schema_path, self.path))
        return dict(zip(*names, strict=True))

    @property
    def definition(self):
        return OPENAPI["paths"][self.schema_path][self.method.lower()]

    @property
    def query_names(self):
        parameters = self.definition.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]

    @property
    def body(self):
        return BODIES.get(self.method, {}).get(strip_placeholder_names(self.path))

    @property
    def is_upload(self):
        return "multipart/form-data" in self.definition.get("requestBody", {}).get("content", {})

    @property
    def allowed_callers(self):
        return [caller for caller, outcome in self.expected_outcomes.items() if outcome == ALLOWED]

    @property
    def entitled_caller(self):
        """A party comes first, since a party's replies hold the most data."""
        return min(self.allowed_callers, key=lambda caller: caller in OUTSIDERS)


def read_rows():
    lines = (DIRECTORY / "matrix.txt").read_text().splitlines()
    header, *records = (line.split() for line in lines if line and not line.startswith("#"))
    return [
        Row(method, url, dict(zip(header[:-1], outcomes, strict=True)))
        for *outcomes, method, url in records
    ]


# The callers with no part in the marketplace's private objects.
OUTSIDERS = ("guest", "stranger", "other_agent")
ROWS = read_rows()
# The first row of each operation that some caller may use.
ENTITLED_ROWS = list({row.operation: row for row in reversed(ROWS) if row.allowed_callers}.values())
