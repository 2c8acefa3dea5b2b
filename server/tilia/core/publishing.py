"""The back office's filter of publishable content."""

from enum import StrEnum

from sqlalchemy import ColumnElement, and_, true

from tilia.core.clock import get_current_time
from tilia.core.models import PublishableEntity


class PublishingStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"


def build_publishing_filter(
    model: type[PublishableEntity], status: PublishingStatus | None
) -> ColumnElement[bool]:
    match status:
        case PublishingStatus.DRAFT:
            return model.is_draft.is_(True)
        case PublishingStatus.SCHEDULED:
            return and_(~model.is_draft, model.published_at > get_current_time())
        case PublishingStatus.PUBLISHED:
            return model.build_published_filter()
        case None:
            return true()
