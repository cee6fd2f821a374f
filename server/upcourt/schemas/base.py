"""The base class and the field types that several schemas share."""

import re
import unicodedata
from contextlib import suppress
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_DISPLAY_NAME_LENGTH = 40
MAX_EMAIL_LENGTH = 254
MAX_DOMAIN_LABEL_COUNT = 7
# The four dots of IDNA.
LABEL_SEPARATOR_PATTERN = re.compile("[.\u3002\uff0e\uff61]")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def normalize_single_line(value: object) -> object:
    """Replace each run of whitespace and control characters with one space, and trim."""
    if not isinstance(value, str):
        return value
    characters = (" " if unicodedata.category(char) == "Cc" else char for char in value)
    return " ".join("".join(characters).split())


def normalize_email(value: str) -> str:
    address = value.strip().lower()
    labels = LABEL_SEPARATOR_PATTERN.split(address.partition("@")[2])
    # validate_email is slow per domain label, and takes cubic time before it checks the length.
    if len(address.encode()) <= MAX_EMAIL_LENGTH and len(labels) <= MAX_DOMAIN_LABEL_COUNT:
        with suppress(EmailNotValidError):
            return validate_email(address, check_deliverability=False).normalized
    raise ValueError("Enter a valid email address.")


SingleLine = BeforeValidator(normalize_single_line)

# The upper bound is the largest integer that JavaScript represents exactly.
RowId = Annotated[int, Field(ge=1, le=2**53 - 1)]
ClientId = Annotated[str, Field(min_length=1, max_length=64)]
EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SingleLine]
Name = Annotated[str, Field(min_length=1, max_length=60), SingleLine]
Reason = Annotated[str, Field(min_length=1, max_length=200), SingleLine]
CourtCount = Annotated[int, Field(ge=1, le=40)]


class MemberSummary(Schema):
    id: int
    display_name: str


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
