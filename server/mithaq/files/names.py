"""A file's display name, and the content type that its extension implies."""

import mimetypes
import re
import unicodedata
from pathlib import PurePosixPath

MAX_NAME_LENGTH = 255
BINARY_CONTENT_TYPE = "application/octet-stream"

# Control characters, and the direction marks that can disguise an extension.
HIDDEN_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")
PATH_SEPARATORS = re.compile(r"[/\\]")

IMAGE_CONTENT_TYPES = {
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".png": "image/png",
    ".webp": "image/webp",
    ".gif": "image/gif",
    ".avif": "image/avif",
    ".heic": "image/heic",
    ".heif": "image/heif",
}

# A phone picks the app that opens a file by its type, and Python's own table lacks these.
DOCUMENT_CONTENT_TYPES = {
    ".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    ".m4a": "audio/mp4",
}


def clean_name(name: str) -> str:
    """Return `name` as one visible path segment, since a phone saves the download under it."""
    visible_name = HIDDEN_CHARACTERS.sub("", unicodedata.normalize("NFC", name)).strip()
    return PATH_SEPARATORS.sub("_", visible_name) if visible_name.strip(".") else "file"


def get_extension(name: str) -> str:
    return PurePosixPath(name).suffix.lower()


def has_image_extension(name: str) -> bool:
    return get_extension(name) in IMAGE_CONTENT_TYPES


def guess_content_type(name: str) -> str:
    extension = get_extension(name)
    return DOCUMENT_CONTENT_TYPES.get(extension) or mimetypes.types_map.get(
        extension, BINARY_CONTENT_TYPE
    )


def correct_image_extension(name: str, content_type: str) -> str:
    """Replace an image extension that does not match `content_type`; keep any other name."""
    if not has_image_extension(name) or IMAGE_CONTENT_TYPES[get_extension(name)] == content_type:
        return name
    extension = next(key for key, value in IMAGE_CONTENT_TYPES.items() if value == content_type)
    return PurePosixPath(name).stem[: MAX_NAME_LENGTH - len(extension)] + extension
