import factory

from mithaq.accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    name = factory.Sequence(lambda index: f"مستخدم {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    country = "SA"
