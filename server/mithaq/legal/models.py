from django.db import models

from mithaq.accounts.models import User
from mithaq.core.models import BaseModel, create_append_only_trigger


class EarlierAcceptance(BaseModel):
    """A version of the terms that a user accepted before the one in `User.terms_version`."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="earlier_acceptances")
    version = models.CharField(max_length=20)
    accepted_at = models.DateTimeField()

    class Meta:
        triggers = [create_append_only_trigger()]
