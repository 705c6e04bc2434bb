from rest_framework import status

from mithaq.core.errors import DomainError


class UnknownFileError(DomainError):
    code = "unknown_file"
    message = "A file id does not name an upload of this user."


class EmptyFileError(DomainError):
    code = "empty_file"
    message = "The file has a size of 0 bytes."


class FileTooLargeError(DomainError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "file_too_large"
    message = "The file exceeds the limit of {limit_mb} MB."


class InvalidImageError(DomainError):
    code = "invalid_image"
    message = "The file is not a complete JPEG, PNG, WebP, GIF, AVIF or HEIC image."


class ImageTooLargeError(DomainError):
    code = "image_too_large"
    message = "The image exceeds the limit of {limit_megapixels} megapixels."
