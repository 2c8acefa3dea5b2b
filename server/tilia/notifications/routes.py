from typing import Annotated

from fastapi import APIRouter, Query

from tilia.core.database import DatabaseSession
from tilia.core.install_id import InstallHash
from tilia.core.language import RequestLanguage
from tilia.notifications import feed
from tilia.notifications.schemas import NotificationFeed, SubscriptionWrite

router = APIRouter()


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession,
    install_hash: InstallHash,
    language: RequestLanguage,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> NotificationFeed:
    return await feed.read_feed(session, install_hash, int(cursor) if cursor else None, language)


@router.put("/installs/me/subscription", status_code=204)
async def save_subscription(
    values: SubscriptionWrite, session: DatabaseSession, install_hash: InstallHash
) -> None:
    await feed.save_subscription(session, install_hash, values)
