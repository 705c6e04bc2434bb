import factory

from mithaq.accounts.tests.factories import UserFactory
from mithaq.files.models import StoredFile


class StoredFileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StoredFile

    owner = factory.SubFactory(UserFactory)
    name = "عقد العمل.pdf"
    content_type = "application/pdf"
    size = 8
    content = factory.django.FileField(data=b"%PDF-1.7")
