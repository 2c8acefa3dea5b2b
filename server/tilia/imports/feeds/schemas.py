from datetime import datetime
from typing import Literal
from uuid import UUID

from tilia.core.schemas import ApiModel, VersionedRead, VersionedWrite, WebUrl
from tilia.imports.models import KindName
from tilia.imports.schemas import ImportSummary

FeedKind = Literal[KindName.NEWS, KindName.NOTICES, KindName.WEATHER]


class FeedWrite(ApiModel):
    kind: FeedKind
    url: WebUrl
    is_enabled: bool = True


class FeedUpdate(FeedWrite, VersionedWrite):
    pass


class FeedStatusRead(ApiModel):
    next_poll_at: datetime
    last_polled_at: datetime | None
    last_success_at: datetime | None
    last_error: str | None
    # Of the last response that had content.
    summary: ImportSummary | None


class FeedRead(VersionedRead):
    id: UUID
    kind: FeedKind
    url: str
    is_enabled: bool
    status: FeedStatusRead
