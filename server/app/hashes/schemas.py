from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from app.schemas import MAX_BATCH_SIZE, ApiModel, Sha256


class HashState(StrEnum):
    """What the caller's own cloud holds for a hash. With several matches, the earliest applies.

    `excluded` content was locked in the private area, and `deleted` content was purged.
    """

    STORED = "stored"
    CORRUPT = "corrupt"
    EXCLUDED = "excluded"
    TRASHED = "trashed"
    DELETED = "deleted"
    MISSING = "missing"


VerificationState = HashState | Literal["pending"]


class HashBatchRequest(ApiModel):
    hashes: Annotated[list[Sha256], Field(max_length=MAX_BATCH_SIZE)]


class HashLookupResponse(ApiModel):
    states: dict[str, HashState]


class HashVerificationResponse(ApiModel):
    states: dict[str, VerificationState]
