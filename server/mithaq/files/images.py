"""Checks and converts uploaded images. The content decides the format, never the file name."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from io import BytesIO
from threading import Lock
from typing import IO

from django.conf import settings
from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from mithaq.files.errors import ImageTooLargeError, InvalidImageError

register_heif_opener()

# Both phone platforms display these.
DISPLAYABLE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
ACCEPTED_FORMATS = (*DISPLAYABLE_FORMATS, "HEIF")
SIGNATURE_BYTES = 16
PHOTO_QUALITY = 92
RESIZED_QUALITY = 82
# A rotation holds two decoded copies, so above this size a JPEG keeps its orientation tag instead.
MAX_ROTATED_JPEG_PIXELS = 32_000_000
ROTATED_ORIENTATIONS = range(2, 9)
QUARTER_TURN_ORIENTATIONS = range(5, 9)
# The types that Pillow's and libheif's decoders raise on damaged pixels or metadata.
DECODER_ERRORS = (
    OSError,
    SyntaxError,
    ValueError,
    EOFError,
    RuntimeError,
    IndexError,
    TypeError,
    struct.error,
)

# A decoded image takes 4 bytes a pixel, so a process decodes one at a time.
_decoder_lock = Lock()


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    content_type: str
    width: int
    height: int


def process_image(source: IO[bytes], *, max_side: int) -> ProcessedImage:
    """Return `source` as an upright WebP without metadata, at most `max_side` pixels a side."""
    with open_image(source) as image:
        # Image.thumbnail rounds the short side of a thin strip down to 0.
        scale = min(1, max_side / max(image.size))
        size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
        image.draft(None, size)
        reduced_image = image.resize(size, Image.Resampling.LANCZOS)
        return encode_upright(reduced_image, image_format="WEBP", quality=RESIZED_QUALITY)


def sanitize_image(source: IO[bytes]) -> ProcessedImage:
    """Return `source` at full resolution: upright, displayable and without a location.

    An image that already is all three keeps its bytes, because it can be delivered work.
    """
    with open_image(source) as image:
        image_format = image.format if image.format in DISPLAYABLE_FORMATS else "JPEG"
        is_large = image.width * image.height > MAX_ROTATED_JPEG_PIXELS
        if image_format == "JPEG" and is_large and is_rotated(image):
            return encode_with_orientation_tag(image)
        if image_format != image.format or is_rotated(image) or has_location(image):
            return encode_upright(image, image_format=image_format, quality=PHOTO_QUALITY)
        width, height = image.size
        # Decoding finds truncation; a JPEG decodes at an eighth of its size.
        image.draft(None, (1, 1))
        image.load()
        source.seek(0)
        return ProcessedImage(source.read(), Image.MIME[image_format], width, height)


def has_image_signature(source: IO[bytes]) -> bool:
    Image.init()
    source.seek(0)
    signature = source.read(SIGNATURE_BYTES)
    matchers = (Image.OPEN[image_format][1] for image_format in ACCEPTED_FORMATS)
    return any(matches(signature) for matches in matchers if matches)


@contextmanager
def open_image(source: IO[bytes]) -> Iterator[Image.Image]:
    """Refuse an oversized image by its header, before any pixel is decoded."""
    too_large_error = ImageTooLargeError(limit_megapixels=settings.MAX_IMAGE_PIXELS // 1_000_000)
    source.seek(0)
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > settings.MAX_IMAGE_PIXELS:
                raise too_large_error
            with _decoder_lock:
                yield image
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except DECODER_ERRORS as error:
        raise InvalidImageError from error


def is_rotated(image: Image.Image) -> bool:
    return image.getexif().get(ExifTags.Base.Orientation) in ROTATED_ORIENTATIONS


def has_location(image: Image.Image) -> bool:
    return ExifTags.IFD.GPSInfo in image.getexif() or b"GPS" in (image.info.get("xmp") or b"")


def encode_upright(image: Image.Image, *, image_format: str, quality: int) -> ProcessedImage:
    ImageOps.exif_transpose(image, in_place=True)
    return encode_image(image, image_format=image_format, quality=quality)


def encode_with_orientation_tag(image: Image.Image) -> ProcessedImage:
    """The result's width and height are those of the displayed image."""
    exif = Image.Exif()
    orientation = image.getexif()[ExifTags.Base.Orientation]
    exif[ExifTags.Base.Orientation] = orientation
    result = encode_image(image, image_format="JPEG", quality=PHOTO_QUALITY, exif=exif.tobytes())
    if orientation in QUARTER_TURN_ORIENTATIONS:
        return replace(result, width=result.height, height=result.width)
    return result


def encode_image(
    image: Image.Image, *, image_format: str, quality: int, exif: bytes = b""
) -> ProcessedImage:
    if image.mode == "I;16":
        # A conversion to 8 bits clips instead of scaling.
        image = image.point(lambda value: value / 256)
    color_profile = image.info.get("icc_profile")
    mode = "RGBA" if image.has_transparency_data and image_format != "JPEG" else "RGB"
    if image.mode != mode:
        # A CMYK or greyscale profile does not describe the converted pixels.
        image, color_profile = image.convert(mode), None
    output = BytesIO()
    # The encoders write EXIF and XMP only when they are passed.
    image.save(output, image_format, quality=quality, icc_profile=color_profile, exif=exif)
    return ProcessedImage(output.getvalue(), Image.MIME[image_format], image.width, image.height)
