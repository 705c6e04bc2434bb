import tomllib
from pathlib import Path
from typing import Any


def load_samples(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))
