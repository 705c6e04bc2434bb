from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser


class JsonParser(BaseParser):
    """Unlike DRF's JSONParser, refuses lone surrogates, other charsets and very deep nesting."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = orjson.loads(stream.read())
            # The decoder allows 1,024 levels, which exceed Python's recursion limit during
            # validation. The encoder allows 255.
            orjson.dumps(data)
        except (orjson.JSONDecodeError, orjson.JSONEncodeError) as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from error
        return data
