"""The sample conversations of chats.toml."""

from collections.abc import Callable, Iterator
from functools import partial
from io import BytesIO
from typing import Any
from uuid import uuid4

from PIL import Image

from dev.seed.contracts import SeedStep, create_blank_pdf, get_contract
from dev.seed.proposals import get_proposal
from dev.seed.samples import load_samples
from mithaq.chat.models import ChatMember
from mithaq.chat.services import get_or_create_chat, mark_messages_read, send_message
from mithaq.files.services import store_file
from mithaq.proposals.models import Proposal

SAMPLE_CHATS = load_samples("chats.toml")
PALETTE_COLORS = ("#3B2417", "#8A5A36", "#D9A566", "#F3E6D0", "#4F6B52")
HOURS_PER_DAY = 24


def create_palette_image() -> BytesIO:
    image = Image.new("RGB", (200 * len(PALETTE_COLORS), 620))
    for index, color in enumerate(PALETTE_COLORS):
        image.paste(color, (200 * index, 0, 200 * (index + 1), image.height))
    content = BytesIO()
    image.save(content, format="PNG")
    content.seek(0)
    return content


def get_contract_proposal(key: str) -> Proposal:
    return get_contract(key).proposal


def send_sample_message(find_proposal: Callable[[], Proposal], sample: dict[str, Any]) -> None:
    proposal = find_proposal()
    chat = get_or_create_chat(proposal=proposal)
    sender_id = proposal.job.employer_id if sample["from"] == "employer" else proposal.freelancer_id
    file_id = None
    if name := sample.get("file"):
        source = create_blank_pdf() if name.endswith(".pdf") else create_palette_image()
        file_id = store_file(owner_id=sender_id, name=name, source=source).id
    mark_messages_read(user_id=sender_id, chat_id=chat.id, seq=chat.last_seq)
    send_message(
        sender_id=sender_id,
        chat_id=chat.id,
        client_id=uuid4(),
        text=sample.get("text", ""),
        file_id=file_id,
    )
    ChatMember.objects.filter(chat=chat).update(push_due_at=None)


def list_chat_steps() -> Iterator[SeedStep]:
    """Steps for `seed_contracts` to interleave with the contracts' own events."""
    chats = [
        (partial(get_contract_proposal, key), chat)
        for key, chat in SAMPLE_CHATS["contracts"].items()
    ] + [
        (partial(get_proposal, job_key, handle), chat)
        for job_key, job_chats in SAMPLE_CHATS["proposals"].items()
        for handle, chat in job_chats.items()
    ]
    for find_proposal, chat in chats:
        for sample in chat["messages"]:
            run = partial(send_sample_message, find_proposal, sample)
            yield SeedStep(sample["age_hours"] / HOURS_PER_DAY, run)
