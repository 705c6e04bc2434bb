from typing import Any

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.request import Request


class SingleRendererNegotiation(DefaultContentNegotiation):
    """Each operation has one media type, so the Accept header is not read."""

    def select_renderer(self, request: Request, renderers: Any, format_suffix: Any = None) -> Any:
        [renderer] = renderers
        return renderer, renderer.media_type
