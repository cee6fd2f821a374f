from typing import Annotated, Self

from pydantic import Field, model_validator

from upcourt.schemas.base import CourtCount, Name, Schema, SingleLine


class VenueRequest(Schema):
    name: Name
    address_text: Annotated[str, Field(min_length=1, max_length=200), SingleLine]
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    court_count: CourtCount

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("Enter both latitude and longitude, or neither.")
        return self


class VenueResponse(Schema):
    id: int
    name: str
    address_text: str
    lat: float | None
    lng: float | None
    court_count: int


class VenueList(Schema):
    items: list[VenueResponse]
