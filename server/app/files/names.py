"""Validation of item names, and the keys that compare, sort and search them."""

import re
import unicodedata
from itertools import pairwise
from typing import Annotated

from pydantic import AfterValidator

from app.errors import ApiError, ErrorCode
from app.models.file_item import FileItem

MAX_NAME_BYTES = 255

_FORBIDDEN_CHARACTER = re.compile(r"[/\x00-\x1f\x7f-\x9f\ud800-\udfff]")
_EXTENSION = re.compile(r"(?<=.)(\.tar)?\.[^.\s]{1,16}$", re.IGNORECASE)
_DIGIT_RUN = re.compile(r"[0-9]+")
# Letters and punctuation that Unicode does not decompose, but that people type without the mark.
_BASE_CHARACTERS = str.maketrans(
    {
        "æ": "ae",
        "œ": "oe",
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    }
)


def validate_name(value: str) -> str:
    """Return `value` without surrounding whitespace, or raise `invalid_name`."""
    name = value.strip()
    if name in ("", ".", ".."):
        raise ApiError(ErrorCode.INVALID_NAME, 'name must not be empty, "." or "..".')
    if _FORBIDDEN_CHARACTER.search(name):
        raise ApiError(ErrorCode.INVALID_NAME, 'name must not contain "/" or control characters.')
    if len(name.encode()) > MAX_NAME_BYTES:
        raise ApiError(ErrorCode.INVALID_NAME, f"name exceeds {MAX_NAME_BYTES} UTF-8 bytes.")
    return name


ItemName = Annotated[str, AfterValidator(validate_name)]


def set_name(item: FileItem, name: str) -> None:
    item.name = name
    item.name_key = build_name_key(name)
    item.sort_key = build_sort_key(name)
    item.search_key = build_search_key(name)
    item.search_ngrams = build_search_ngrams(item.search_key)


def build_name_key(name: str) -> str:
    """Fold case and normalization form. Two siblings cannot have the same key."""
    return unicodedata.normalize("NFC", unicodedata.normalize("NFD", name).casefold())


def build_search_key(text: str) -> str:
    """Fold case, accents and compatibility forms."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_BASE_CHARACTERS)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_search_ngrams(search_key: str) -> list[str]:
    """Return the distinct substrings of one and two characters."""
    return sorted({*search_key, *map("".join, pairwise(search_key))})


def build_sort_key(name: str) -> str:
    """Prefix each number with its digit count, so that "2" sorts before "10"."""

    def encode_number(match: re.Match[str]) -> str:
        digits = match.group().lstrip("0")
        return f"{len(digits):03}{digits}"

    stem, extension = split_extension(build_search_key(name))
    # The separator sorts below every valid character, which puts "a.jpg" before "a (2).jpg".
    return _DIGIT_RUN.sub(encode_number, f"{stem}\x01{extension}")


def split_extension(name: str) -> tuple[str, str]:
    match = _EXTENSION.search(name)
    return (name[: match.start()], match.group()) if match else (name, "")


def build_numbered_name(name: str, number: int) -> str:
    """Turn "a.jpg" into "a (2).jpg"."""
    _, extension = split_extension(name)
    return replace_extension(name, f" ({number}){extension}")


def replace_extension(name: str, suffix: str) -> str:
    """Append `suffix` to the stem, which is truncated to stay within `MAX_NAME_BYTES`."""
    stem, _ = split_extension(name)
    max_stem_bytes = MAX_NAME_BYTES - len(suffix.encode())
    return stem.encode()[:max_stem_bytes].decode(errors="ignore") + suffix
