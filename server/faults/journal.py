"""A file to which every process appends the faults that it injects. It survives SIGKILL."""

import os
from collections import Counter
from pathlib import Path


def get_journal_path() -> Path:
    return Path(os.environ["FAULT_DIRECTORY"], "journal.txt")


def record_fault(description: str) -> None:
    with get_journal_path().open("a") as journal:
        journal.write(f"{description}\n")


def count_faults() -> Counter[str]:
    path = get_journal_path()
    return Counter(path.read_text().splitlines() if path.exists() else [])
