"""Sample data, created through the services. Each module covers one feature."""

from django.db import transaction

from dev.seed.chats import list_chat_steps
from dev.seed.contracts import seed_contracts
from dev.seed.discovery import seed_discovery
from dev.seed.disputes import list_dispute_steps
from dev.seed.documents import seed_documents
from dev.seed.jobs import seed_jobs
from dev.seed.legal import seed_outdated_acceptance
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_notifications
from dev.seed.people import seed_people
from dev.seed.privacy import seed_pending_deletion
from dev.seed.profiles import seed_profiles
from dev.seed.proposals import seed_proposals
from dev.seed.reviews import seed_reviews
from dev.seed.tickets import seed_tickets
from dev.seed.timesheets import list_timesheet_steps
from dev.seed.verification import seed_verifications
from dev.seed.wallet import seed_wallets


@transaction.atomic
def seed_marketplace() -> None:
    seed_people()
    seed_profiles()
    seed_verifications()
    seed_jobs()
    seed_proposals()
    seed_contracts([*list_chat_steps(), *list_dispute_steps(), *list_timesheet_steps()])
    seed_wallets()
    seed_discovery()
    seed_reviews()
    seed_tickets()
    seed_moderation()
    seed_documents()
    seed_outdated_acceptance()
    seed_pending_deletion()
    # Last, since it settles the notifications that the calls above caused.
    seed_notifications()
