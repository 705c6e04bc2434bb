"""The kinds of step in the erasure plan. Each names the tables that it covers."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from django.db.models import Model

from mithaq.accounts.models import User
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.privacy.ownership import select_owned_rows


@dataclass(frozen=True)
class ErasureStep:
    models: Sequence[type[Model]]
    run: Callable[[User], object]


def delete_rows(model: type[Model], *, owners: Sequence[str]) -> ErasureStep:
    return ErasureStep(
        [model], lambda user: select_owned_rows(model, owners=owners, user_id=user.id).delete()
    )


def erase_columns(
    model: type[Model], *, owners: Sequence[str], texts: Sequence[str] = (), **values: object
) -> ErasureStep:
    """Write ERASED_TEXT to each column in `texts` unless it is blank, and `values` to theirs."""

    def update_rows(user: User) -> None:
        rows = select_owned_rows(model, owners=owners, user_id=user.id)
        for column in texts:
            rows.exclude(**{column: ""}).update(**{column: ERASED_TEXT})
        if values:
            rows.update(**values)

    return ErasureStep([model], update_rows)
