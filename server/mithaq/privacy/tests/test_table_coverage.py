"""A new table with a path to User must be declared for export and for erasure."""

from mithaq.accounts.models import User
from mithaq.privacy.erasure.plan import ERASURE_STEPS, RETAINED_MODELS
from mithaq.privacy.export.document import EXPORT_SECTIONS, UNEXPORTED_MODELS
from mithaq.privacy.tests.markers import list_product_models


def list_user_models():
    """User, and each model that references it directly or through other models."""
    models = [User]
    for model in models:
        referrers = {
            relation.related_model
            for relation in model._meta.get_fields(include_hidden=True)
            if relation.auto_created and not relation.concrete
        }
        models += referrers.intersection(list_product_models()).difference(models)
    return {model for model in models if model.__module__.startswith("mithaq.")}


def test_each_model_that_references_user_is_erased_or_retained():
    erased_models = {model for step in ERASURE_STEPS for model in step.models}

    assert list_user_models() - erased_models - set(RETAINED_MODELS) == set()


def test_each_model_that_references_user_is_exported_or_excluded():
    exported_models = {section.model for section in EXPORT_SECTIONS}

    assert list_user_models() - exported_models - set(UNEXPORTED_MODELS) == set()
