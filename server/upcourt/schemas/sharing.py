from pydantic import Field

from upcourt.schemas.base import Schema


class PublicLinkResponse(Schema):
    series_name: str
    url: str | None = Field(description="Null while the series has no public page.")


class CsvFile(Schema):
    file_name: str
    content: str = Field(description="Starts with a byte order mark. Save it as UTF-8.")
