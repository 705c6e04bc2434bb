"""Autodiscovery imports only this package, so it imports each of its modules."""

from mithaq.escrow.errors import payments, release

__all__ = ["payments", "release"]
