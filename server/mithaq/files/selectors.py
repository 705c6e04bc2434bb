from django.db.models import Exists, ManyToOneRel, OuterRef, QuerySet

from mithaq.files.models import StoredFile


def list_unlinked_files() -> QuerySet[StoredFile]:
    """Return the files that no foreign key of any app references, many-to-many tables included."""
    files = StoredFile.objects.all()
    for relation in StoredFile._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            links = relation.field.model._base_manager.filter(
                **{relation.field.name: OuterRef("id")}
            )
            files = files.exclude(Exists(links))
    return files
