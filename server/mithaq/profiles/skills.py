"""Skills are free text. Those in the catalog are suggested, and match in either language."""

import tomllib
from dataclasses import dataclass
from pathlib import Path

from mithaq.core.search import normalize_search_text


@dataclass(frozen=True)
class CatalogSkill:
    category_slug: str
    name_ar: str
    name_en: str


CATALOG = [
    CatalogSkill(category_slug, *names)
    for category_slug, skills in tomllib.loads(
        Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
    ).items()
    for names in skills
]
NAMES_BY_SPELLING = {
    normalize_search_text(name): (skill.name_ar, skill.name_en)
    for skill in CATALOG
    for name in (skill.name_ar, skill.name_en)
}


def get_skill_names(skill: str) -> tuple[str, ...]:
    return NAMES_BY_SPELLING.get(normalize_search_text(skill), (skill,))


def get_skill_key(skill: str) -> str:
    """Spellings and translations of one skill share a key."""
    return normalize_search_text(get_skill_names(skill)[0])


def remove_duplicate_skills(skills: list[str]) -> list[str]:
    """Keep the first spelling of each skill."""
    skill_by_key: dict[str, str] = {}
    for skill in skills:
        skill_by_key.setdefault(get_skill_key(skill), " ".join(skill.split()))
    return list(skill_by_key.values())
