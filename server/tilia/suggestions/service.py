from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.entities import add_entity
from tilia.core.install_id import find_repeated_request
from tilia.core.language import LocalizedText
from tilia.core.pagination import PageRequest, fetch_page
from tilia.core.rate_limit import RateLimit, consume_rate_limit
from tilia.core.search import build_word_filter
from tilia.district.service import get_district
from tilia.mail.service import enqueue_mail
from tilia.suggestions.errors import SuggestionLimitError
from tilia.suggestions.models import Suggestion, SuggestionStatus
from tilia.suggestions.schemas import SuggestionWrite

DEVICE_LIMIT = RateLimit("suggestions", 10, timedelta(days=1), SuggestionLimitError)

MAIL_SUBJECT = LocalizedText(en="New suggestion from the app", cs="Nový námět z aplikace")
MAIL_TEXT = LocalizedText(
    en="A resident sent this suggestion:\n\n{text}\n\nE-mail for a reply: {email}",
    cs="Z aplikace přišel tento námět:\n\n{text}\n\nE-mail pro odpověď: {email}",
)
NO_EMAIL = LocalizedText(en="not given", cs="neuveden")


async def enqueue_office_mail(session: AsyncSession, suggestion: Suggestion) -> None:
    district = await get_district(session)
    if not district.office_email:
        return
    language = district.office_language
    email = suggestion.email or NO_EMAIL.render_text(language)
    await enqueue_mail(
        session,
        recipient=district.office_email,
        reply_to=suggestion.email,
        record_id=suggestion.id,
        subject=MAIL_SUBJECT.render_text(language),
        text=MAIL_TEXT.render_text(language, text=suggestion.text, email=email),
        # The limit protects addresses that residents type. The office must get every suggestion.
        is_rate_limited=False,
    )


async def create_suggestion(
    session: AsyncSession,
    values: SuggestionWrite,
    install_hash: str,
    idempotency_key: str | None = None,
) -> Suggestion:
    if existing := await find_repeated_request(session, Suggestion, install_hash, idempotency_key):
        return existing
    await consume_rate_limit(session, DEVICE_LIMIT, install_hash)
    suggestion = Suggestion(
        **values.model_dump(), install_hash=install_hash, idempotency_key=idempotency_key
    )
    await add_entity(session, suggestion)
    await enqueue_office_mail(session, suggestion)
    return suggestion


async def list_suggestions(
    session: AsyncSession, page: PageRequest, query: str | None, status: SuggestionStatus | None
) -> tuple[Sequence[Suggestion], str | None]:
    statement = select(Suggestion).where(build_word_filter(query, Suggestion.search_text))
    if status:
        statement = statement.where(Suggestion.status == status)
    return await fetch_page(session, statement, page, [Suggestion.created_at, Suggestion.id])


async def count_new_suggestions(session: AsyncSession) -> int:
    statement = select(func.count()).where(Suggestion.status == SuggestionStatus.NEW)
    return (await session.execute(statement)).scalar_one()


async def set_suggestion_status(
    session: AsyncSession, suggestion: Suggestion, status: SuggestionStatus
) -> None:
    suggestion.status = status
    await session.flush()
