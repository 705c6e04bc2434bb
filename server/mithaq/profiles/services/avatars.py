from io import BytesIO
from uuid import UUID

from django.db import transaction

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user
from mithaq.files.images import process_image
from mithaq.files.selectors import list_unlinked_files
from mithaq.files.services import delete_files, store_file
from mithaq.profiles.models import Avatar
from mithaq.profiles.services.images import get_owned_images

AVATAR_SIDE = 384


@transaction.atomic
def set_avatar(*, user: User, file_id: UUID) -> None:
    """Publish a reduced copy of the upload `file_id`, which itself stays private."""
    [upload] = get_owned_images(owner_id=user.id, file_ids=[file_id])
    with upload.thumbnail.open("rb") as source:
        image = process_image(source, max_side=AVATAR_SIDE)
    file = store_file(owner_id=user.id, name="avatar.webp", source=BytesIO(image.content))
    remove_avatar(user=user)
    avatar = Avatar.objects.create(user=user, file=file)
    update_user(user=user, avatar_url=f"/avatars/{avatar.id}")


@transaction.atomic
def remove_avatar(*, user: User) -> None:
    lock_user(user.id)
    file_ids = list(Avatar.objects.filter(user=user).values_list("file_id", flat=True))
    unlink_avatar(user=user)
    # A photo that a report holds as evidence stays.
    delete_files(files=list_unlinked_files().filter(id__in=file_ids))


def unlink_avatar(*, user: User) -> None:
    """Withdraw the photo and keep its file. The caller holds `lock_user`."""
    Avatar.objects.filter(user=user).delete()
    update_user(user=user, avatar_url="")
