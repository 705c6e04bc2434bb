"""Arabic-aware full-text search.

Terms are computed here and reach PostgreSQL as `tsvector` and `tsquery` literals. That bypasses
its parser and dictionaries, so results do not depend on the cluster's locale.
"""

import re
import unicodedata
from typing import Any

from django.contrib.postgres.search import SearchVectorField
from django.db.models import Lookup

from mithaq.core.parsing import normalize_typed_text
from mithaq.core.search_vocabulary import SINGULAR_BY_BROKEN_PLURAL, STOP_WORDS

MAX_WORD_LENGTH = 40
MAX_QUERY_WORD_COUNT = 12

# Spelling variants and Persian keyboard letters. The last argument drops the tatweel.
LETTER_TRANSLATION = str.maketrans("ؤئةىٱکیھہڤچپگ", "ءءهياكيههفجبك", "ـ")

# Arabic and other scripts split even without a space (وPHP). "#" and "++" belong to C# and C++.
WORD = re.compile(r"[ء-ي]+|[^\W_ء-ي]+(?:#|\+\+)?")
ARTICLE = re.compile(r"^[وف]?(?:[بك]?ال|لل)(?=..)")
PARTICLES = (re.compile(r"^[وبل](?=...)"), re.compile(r"^و[بل](?=...)"))
ARABIC_SUFFIX = re.compile(r"(?<=...)(?:ي?ه?ات|ي?ون|ي?ين|يه|ه|ي)$")
ENGLISH_SUFFIX = re.compile(r"(?<=[a-z]{4})(?:ers?|ing|ed|ies)$|(?<=[a-z]{2}[a-rt-z])s$")


def normalize_search_text(text: str) -> str:
    """Fold letter case, diacritics, hamza forms, spelling variants and digits."""
    composed_text = unicodedata.normalize("NFKC", normalize_typed_text(text)).casefold()
    decomposed_text = unicodedata.normalize("NFD", composed_text.translate(LETTER_TRANSLATION))
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def split_words(text: str) -> list[str]:
    words = WORD.findall(normalize_search_text(text))
    return list(dict.fromkeys(word[:MAX_WORD_LENGTH] for word in words))


def get_article_forms(word: str) -> set[str]:
    """Keep `word` too: its first letters may only look like an article, as in الكتروني."""
    return {word, ARTICLE.sub("", word)}


def get_particle_forms(word: str) -> set[str]:
    """Return `word` without an attached و, ب or ل."""
    if ARTICLE.match(word):
        return set()
    return {particle.sub("", word) for particle in PARTICLES} - {word}


def add_singulars(forms: set[str]) -> set[str]:
    return forms | {SINGULAR_BY_BROKEN_PLURAL.get(form, form) for form in forms}


def strip_suffix(word: str) -> str:
    return ENGLISH_SUFFIX.sub("", ARABIC_SUFFIX.sub("", word))


def build_search_document(*texts: str) -> str:
    """Return the value of a SearchDocumentField that finds `texts`."""
    terms: set[str] = set()
    for word in split_words(" ".join(texts)):
        terms |= add_singulars(get_article_forms(word) | get_particle_forms(word))
    return " ".join(f"'{term}'" for term in sorted(terms))


def get_stems(word: str) -> set[str]:
    """Return the prefixes of the terms that `word` matches."""
    return {strip_suffix(form) for form in add_singulars(get_article_forms(word))}


def build_word_query(word: str) -> str:
    if len(word) == 1:
        return f"'{word}'"
    # A guessed particle must leave a whole word: as a prefix, لوجو without ل would find وجود.
    whole_words = add_singulars(get_particle_forms(word))
    alternatives = [f"'{stem}':*" for stem in get_stems(word)]
    alternatives += [f"'{form}'" for form in whole_words]
    return f"({' | '.join(sorted(alternatives))})"


def get_query_words(text: str) -> list[str]:
    words = split_words(text)
    significant_words = [word for word in words if word not in STOP_WORDS] or words
    return significant_words[:MAX_QUERY_WORD_COUNT]


def build_all_words_query(words: list[str]) -> str:
    return " & ".join(map(build_word_query, words))


def build_search_query(text: str) -> str:
    """Return a `tsquery` literal that requires each word of `text`, or "" if it has no word."""
    return build_all_words_query(get_query_words(text))


class SearchDocumentField(SearchVectorField):
    """Holds `build_search_document(...)`. Give it a GinIndex and filter it with `__matches`."""


@SearchDocumentField.register_lookup
class MatchesLookup(Lookup):
    """`document__matches=build_search_query(text)`"""

    lookup_name = "matches"

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        document_sql, document_params = self.process_lhs(compiler, connection)
        query_sql, query_params = self.process_rhs(compiler, connection)
        return f"{document_sql} @@ {query_sql}::tsquery", (*document_params, *query_params)
