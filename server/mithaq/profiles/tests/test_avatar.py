from io import BytesIO

from PIL import Image

from mithaq.core.tests.support import get_error
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.profiles.tests.factories import upload_image


def publish_avatar(client, file):
    client.put("/me/avatar", {"file_id": file.id})
    return client.get("/me").json()["avatar_url"]


def test_heic_photo_becomes_a_small_public_webp(user_client, guest_client, user):
    photo = upload_image(user, "photo.heic", image_format="HEIF", size=(1200, 900))

    url = publish_avatar(user_client, photo)

    image = Image.open(BytesIO(guest_client.get(url).getvalue()))
    assert (image.format, image.size) == ("WEBP", (384, 288))


def test_avatar_is_cacheable_by_shared_caches(user_client, guest_client, user):
    url = publish_avatar(user_client, upload_image(user))

    assert guest_client.get(url)["Cache-Control"] == "public, max-age=604800, immutable"


def test_replaced_avatar_is_not_found(user_client, user):
    previous_url = publish_avatar(user_client, upload_image(user))

    publish_avatar(user_client, upload_image(user))

    assert user_client.get(previous_url).status_code == 404


def test_removal_clears_the_url(user_client, user):
    publish_avatar(user_client, upload_image(user))

    user_client.delete("/me/avatar")

    assert user_client.get("/me").json()["avatar_url"] == ""


def test_document_is_refused(user_client, user):
    response = user_client.put("/me/avatar", {"file_id": StoredFileFactory(owner=user).id})

    assert get_error(response)["code"] == "invalid_image"


def test_another_users_upload_is_refused(user_client, stranger):
    response = user_client.put("/me/avatar", {"file_id": upload_image(stranger).id})

    assert get_error(response)["code"] == "unknown_file"
