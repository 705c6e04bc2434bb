"""Marks what only a party, or the agent who holds its case, may read."""

from mithaq.files.tests.factories import StoredFileFactory

PRIVATE_TEXT = "confidential"
# The employer's review of a contract that the freelancer has not rated yet.
HIDDEN_REVIEW_TEXT = "unpublished"
IBANS = ("SA0380000000608010167519", "SA4420000001234567891234")


def create_private_file(owner):
    return StoredFileFactory(owner=owner, name=f"{PRIVATE_TEXT}.pdf")
