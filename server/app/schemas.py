"""The base model and field types that every domain's schemas share."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from app.errors import ErrorCode

MAX_BATCH_SIZE = 1000

# PostgreSQL stores neither NUL nor lone surrogates. Matching a pattern rejects the latter too.
SafeText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{64}$", to_lower=True)]
NonNegativeInt32 = Annotated[int, Field(ge=0, lt=2**31)]
# The upper bound is JavaScript's Number.MAX_SAFE_INTEGER.
NonNegativeInt53 = Annotated[int, Field(ge=0, lt=2**53)]
# The margins keep the value inside datetime's range after any UTC offset is applied.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(2, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC))
]


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class IdBatchRequest(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]
