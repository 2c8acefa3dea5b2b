from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.clock import get_current_time
from tilia.suggestions.models import Suggestion, SuggestionStatus

# Text and e-mail, newest first.
SUGGESTIONS = (
    ("Could the map show drinking fountains and public toilets?", "petra.k@example.org"),
    ("I park in two different streets. It would help to get cleaning reminders for both.", None),
    (
        "I use a screen reader and can finally read the notice board. Please ask the departments"
        " not to upload scans, because they have no text.",
        "m.dvorak@example.org",
    ),
    ("Please add tram departures from Bělohorská to the first screen.", None),
    (
        "Could the older volumes of the magazine be added? I am writing about our street.",
        "archiv@example.org",
    ),
    ("Many parents at our nursery school would welcome a Ukrainian version.", "olena@example.org"),
)
NEW_COUNT = 4


async def seed_suggestions(session: AsyncSession) -> None:
    """Add rows directly: the service would mail each suggestion and date it now."""
    session.add_all(
        Suggestion(
            text=text,
            email=email,
            status=SuggestionStatus.NEW if index < NEW_COUNT else SuggestionStatus.HANDLED,
            created_at=get_current_time() - timedelta(hours=5 + index * 41),
        )
        for index, (text, email) in enumerate(SUGGESTIONS)
    )
    await session.flush()
