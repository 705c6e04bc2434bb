from io import BytesIO
from urllib.parse import quote

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from mithaq.core.tests.support import get_error
from mithaq.files.models import StoredFile
from mithaq.files.tests.images import (
    RED,
    create_exif,
    create_image_bytes,
    create_png_claiming_size,
)
from mithaq.files.views import UploadThrottle


def upload_file(client, name, content=b"content"):
    body = {"file": SimpleUploadedFile("upload", content), "name": name}
    return client.post("/files", body, format="multipart")


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).getvalue()))


def test_arabic_name_is_kept_in_reply_and_download(user_client):
    name = "عقد العمل (نسخة ٢).pdf"

    attachment = upload_file(user_client, name).json()

    assert attachment["name"] == name
    disposition = user_client.get(attachment["url"])["Content-Disposition"]
    assert disposition == f"attachment; filename*=utf-8''{quote(name)}"


def test_name_defaults_to_file_name_of_part(user_client):
    body = {"file": SimpleUploadedFile("brief.pdf", b"content")}

    assert user_client.post("/files", body, format="multipart").json()["name"] == "brief.pdf"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("../../brief.pdf", ".._.._brief.pdf"),
        ("invoice\u202efdp.exe", "invoicefdp.exe"),
        ("brief\r\n.pdf", "brief.pdf"),
        ("..", "file"),
        ("ا\u0654حمد.pdf", "أحمد.pdf"),
    ],
)
def test_name_becomes_one_visible_path_segment(user_client, name, expected):
    assert upload_file(user_client, name).json()["name"] == expected


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("SCAN.PDF", b"%PDF-1.7"),
        ("a.docx", b"PK\x03\x04"),
        ("a.xlsx", b"PK\x03\x04"),
        ("a.zip", b"PK\x03\x04"),
        ("a.psd", b"8BPS\x00\x01"),
        ("a.ai", b"%PDF-1.5"),
        ("a.mp4", b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00"),
        ("a.m4a", b"\x00\x00\x00\x18ftypM4A \x00\x00\x00\x00"),
    ],
)
def test_document_downloads_unchanged(user_client, name, content):
    attachment = upload_file(user_client, name, content).json()

    assert user_client.get(attachment["url"]).getvalue() == content


def test_content_type_ignores_letter_case_of_extension(user_client):
    assert upload_file(user_client, "SCAN.PDF").json()["content_type"] == "application/pdf"


@pytest.mark.parametrize("name", ["page.html", "logo.svg"])
def test_markup_is_served_only_as_sandboxed_download(user_client, name):
    attachment = upload_file(user_client, name, b"<svg><script>alert(1)</script></svg>").json()

    response = user_client.get(attachment["url"])

    assert attachment["thumbnail_url"] is None
    assert response["Content-Disposition"].startswith("attachment")
    assert response["Content-Security-Policy"].startswith("sandbox")
    assert response["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("name", ["صورة.HEIC", "صورة.png"])
def test_heic_becomes_jpeg_whatever_its_extension(user_client, name):
    attachment = upload_file(user_client, name, create_image_bytes("HEIF")).json()

    assert attachment["name"] == "صورة.jpg"
    assert download_image(user_client, attachment["url"]).format == "JPEG"


def test_image_without_extension_gets_thumbnail(user_client):
    assert (
        upload_file(user_client, "scan", create_image_bytes()).json()["thumbnail_url"] is not None
    )


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rotated_photo_is_stored_upright(user_client, image_format, url_field):
    content = create_image_bytes(image_format, size=(80, 40), exif=create_exif(orientation=6))

    image = download_image(
        user_client, upload_file(user_client, "a.jpg", content).json()[url_field]
    )

    assert image.size == (40, 80)
    assert image.getpixel((20, 10)) == pytest.approx(RED, abs=12)


def test_large_rotated_jpeg_keeps_only_its_orientation_tag(user_client, monkeypatch):
    monkeypatch.setattr("mithaq.files.images.MAX_ROTATED_JPEG_PIXELS", 80 * 40 - 1)
    content = create_image_bytes("JPEG", size=(80, 40), exif=create_exif(orientation=6))

    attachment = upload_file(user_client, "a.jpg", content).json()

    image = download_image(user_client, attachment["url"])
    assert (image.size, dict(image.getexif())) == ((80, 40), {ExifTags.Base.Orientation: 6})
    assert (attachment["width"], attachment["height"]) == (40, 80)
    assert download_image(user_client, attachment["thumbnail_url"]).size == (40, 80)


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_exif_location_is_removed(user_client, image_format, url_field):
    content = create_image_bytes(image_format, exif=create_exif())

    image = download_image(
        user_client, upload_file(user_client, "a.jpg", content).json()[url_field]
    )

    assert dict(image.getexif()) == {}


def test_xmp_location_is_removed(user_client):
    content = create_image_bytes("JPEG", xmp=b'<x exif:GPSLatitude="24,42N"/>')

    attachment = upload_file(user_client, "a.jpg", content).json()

    assert b"GPSLatitude" not in user_client.get(attachment["url"]).getvalue()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF"])
def test_clean_image_keeps_its_bytes(user_client, image_format):
    content = create_image_bytes(image_format)

    attachment = upload_file(user_client, f"logo.{image_format}", content).json()

    assert user_client.get(attachment["url"]).getvalue() == content


def test_thumbnail_is_reduced_webp(user_client):
    attachment = upload_file(user_client, "a.jpg", create_image_bytes("JPEG", (2000, 1000))).json()

    thumbnail = download_image(user_client, attachment["thumbnail_url"])

    assert (attachment["width"], attachment["height"]) == (2000, 1000)
    assert (thumbnail.format, thumbnail.size) == ("WEBP", (640, 320))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "HEIF"])
def test_truncated_image_is_refused(user_client, image_format):
    content = create_image_bytes(image_format, (400, 400))

    response = upload_file(user_client, "a.jpg", content[: len(content) * 3 // 4])

    assert get_error(response)["code"] == "invalid_image"
    assert not StoredFile.objects.exists()


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
def test_image_with_damaged_exif_is_refused(user_client):
    orientation_as_short, orientation_as_rational = b"\x01\x12\x00\x03", b"\x01\x12\x00\x05"
    content = create_image_bytes("JPEG", exif=create_exif(orientation=6))

    response = upload_file(
        user_client, "a.jpg", content.replace(orientation_as_short, orientation_as_rational)
    )

    assert get_error(response)["code"] == "invalid_image"


def test_thumbnail_of_thin_strip_is_one_pixel_high(user_client):
    attachment = upload_file(user_client, "a.png", create_image_bytes("PNG", (30_000, 10))).json()

    assert download_image(user_client, attachment["thumbnail_url"]).size == (640, 1)


def test_thumbnail_of_16_bit_scan_keeps_its_grey(user_client):
    content = BytesIO()
    Image.new("I;16", (10, 10), 128 * 256).save(content, "PNG")

    attachment = upload_file(user_client, "scan.png", content.getvalue()).json()

    pixel = download_image(user_client, attachment["thumbnail_url"]).getpixel((5, 5))
    assert pixel == pytest.approx((128, 128, 128), abs=4)


def test_text_named_as_image_is_refused(user_client):
    assert get_error(upload_file(user_client, "a.png", b"<html>"))["code"] == "invalid_image"


def test_empty_file_is_refused(user_client):
    assert get_error(upload_file(user_client, "a.png", b""))["code"] == "empty_file"


@pytest.mark.parametrize("side", [8001, 50_000])
def test_image_over_pixel_limit_is_refused_by_its_header(user_client, side):
    error = get_error(upload_file(user_client, "a.png", create_png_claiming_size(side, side)))

    assert (error["code"], error["params"]) == ("image_too_large", {"limit_megapixels": 64})


@pytest.mark.parametrize(
    ("excess_bytes", "expected_code"), [(1, "file_too_large"), (100_000, "body_too_large")]
)
def test_file_over_size_limit_is_refused(user_client, settings, excess_bytes, expected_code):
    settings.MAX_UPLOAD_BYTES = 1024

    response = upload_file(user_client, "a.zip", bytes(1024 + excess_bytes))

    assert (response.status_code, get_error(response)["code"]) == (413, expected_code)


def test_uploads_are_throttled(user_client, monkeypatch):
    monkeypatch.setattr(UploadThrottle, "rate", "1/hour")
    upload_file(user_client, "a.pdf")

    assert upload_file(user_client, "b.pdf").status_code == 429


def test_download_is_cached_per_account(user_client):
    attachment = upload_file(user_client, "a.pdf").json()

    assert "Authorization" in user_client.get(attachment["url"])["Vary"]


def test_guest_cannot_upload(guest_client):
    assert upload_file(guest_client, "a.pdf").status_code == 401


def test_stranger_cannot_download(user_client, create_client, stranger):
    attachment = upload_file(user_client, "a.pdf").json()

    assert create_client(stranger).get(attachment["url"]).status_code == 404
