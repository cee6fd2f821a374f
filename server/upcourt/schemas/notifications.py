from upcourt.schemas.base import Schema


class EventMessageResponse(Schema):
    recipient_count: int
