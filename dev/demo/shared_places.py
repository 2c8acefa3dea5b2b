from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.artwork import draw_artwork
from dev.demo.district import DEMO_INSTALL_ID
from dev.demo.places import build_street_address
from tilia.core.install_id import hash_install_id
from tilia.shared_places import moderation, service
from tilia.shared_places.schemas import SharedPlaceWrite

OTHER_INSTALL_ID = UUID(int=2)


@dataclass(frozen=True)
class Submission:
    name: str
    description: str
    street_name: str
    artwork_theme: str | None
    install_id: UUID = OTHER_INSTALL_ID
    is_approved: bool = False
    rejection_reason: str | None = None


SUBMISSIONS = [
    Submission(
        "Sunset bench",
        "The last bench on the hill faces due west. Come half an hour before sunset.",
        "Pod Hájem",
        "bench",
        DEMO_INSTALL_ID,
        is_approved=True,
    ),
    Submission(
        "Kingfisher pond",
        "A pair of kingfishers nests in the far bank. Early mornings are best.",
        "K Rybníku",
        "pond",
        is_approved=True,
    ),
    Submission(
        "Rose garden",
        "Forty kinds of rose behind a green gate.",
        "Zahradní",
        None,
        DEMO_INSTALL_ID,
        rejection_reason="This is a private garden, so we cannot send visitors there.",
    ),
    Submission(
        "Book exchange",
        "An old telephone box full of books. Take one and leave one.",
        "Úzká",
        "library",
        DEMO_INSTALL_ID,
    ),
    Submission(
        "Community orchard",
        "Old apple and plum varieties that anyone may pick from August.",
        "Žitná",
        "park",
    ),
]


async def seed_shared_places(session: AsyncSession) -> None:
    for index, submission in enumerate(SUBMISSIONS):
        values = SharedPlaceWrite(
            name=submission.name,
            description=submission.description,
            **build_street_address(submission.street_name, 0.65),
        )
        photo = draw_artwork(submission.artwork_theme) if submission.artwork_theme else None
        shared_place = await service.create_shared_place(
            session, values, photo, hash_install_id(submission.install_id)
        )
        shared_place.created_at -= timedelta(days=3 * (len(SUBMISSIONS) - index) - 2)
        if submission.is_approved:
            await moderation.approve_shared_place(session, shared_place.id)
        elif reason := submission.rejection_reason:
            await moderation.reject_shared_place(session, shared_place.id, reason)
