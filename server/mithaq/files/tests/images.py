import struct
import zlib
from io import BytesIO

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

register_heif_opener()

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def create_image_bytes(image_format="PNG", size=(80, 40), **options):
    """Return an image whose left half is red and right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_exif(*, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (24.0, 42.0, 0.0)}
    return exif.tobytes()


def create_png_claiming_size(width, height):
    content = create_image_bytes("PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]
