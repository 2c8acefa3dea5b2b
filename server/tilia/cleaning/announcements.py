"""Tells a street's residents about changes to its cleaning in the near future."""

import datetime
from dataclasses import dataclass
from typing import Self

from sqlalchemy.ext.asyncio import AsyncSession

from tilia.cleaning.models import CleaningSlot
from tilia.core.days import get_day_end
from tilia.core.language import Language, LocalizedText
from tilia.district.service import get_current_date, get_time_zone
from tilia.notifications.models import Topic
from tilia.notifications.service import notify_topic

ANNOUNCEMENT_HORIZON = datetime.timedelta(days=14)

ADDED_TITLE = LocalizedText(en="Street cleaning: {street}", cs="Blokové čištění: {street}")
CHANGED_TITLE = LocalizedText(en="Cleaning changed: {street}", cs="Změna čištění: {street}")
CANCELLED_TITLE = LocalizedText(en="Cleaning cancelled: {street}", cs="Čištění zrušeno: {street}")
ADDED_BODY = LocalizedText(
    en="{current}. Please move your car.", cs="{current}. Přeparkujte prosím své auto."
)
CHANGED_BODY = LocalizedText(
    en="Now {current}. It was planned for {previous}.", cs="Nově {current}. Původně {previous}."
)
CANCELLED_BODY = LocalizedText(en="It was planned for {previous}.", cs="Mělo být {previous}.")


@dataclass(frozen=True)
class SlotSnapshot:
    street_name: str
    street_section: str | None
    date: datetime.date
    from_time: datetime.time | None
    to_time: datetime.time | None

    @classmethod
    def from_slot(cls, slot: CleaningSlot) -> Self:
        return cls(slot.street.name, slot.street_section, slot.date, slot.from_time, slot.to_time)


def format_slot(slot: SlotSnapshot | None, language: Language) -> str:
    """Return `12 May, 8:00–14:00 (even numbers)`, or an empty string without a slot."""
    if slot is None:
        return ""
    day = slot.date
    text = f"{day.day}. {day.month}." if language is Language.CS else f"{day.day} {day:%B}"
    if slot.from_time and slot.to_time:
        start, end = slot.from_time, slot.to_time
        text += f", {start.hour}:{start:%M}–{end.hour}:{end:%M}"
    elif slot.from_time:
        preposition = "od" if language is Language.CS else "from"
        text += f" {preposition} {slot.from_time.hour}:{slot.from_time:%M}"
    return f"{text} ({slot.street_section})" if slot.street_section else text


def fill_template(
    template: LocalizedText,
    street_name: str,
    previous: SlotSnapshot | None,
    current: SlotSnapshot | None,
) -> LocalizedText:
    def render_text(language: Language) -> str:
        return template.render_text(
            language,
            street=street_name,
            previous=format_slot(previous, language),
            current=format_slot(current, language),
        )

    return LocalizedText(en=render_text(Language.EN), cs=render_text(Language.CS))


async def announce_change(
    session: AsyncSession, previous: SlotSnapshot | None, current: SlotSnapshot | None
) -> None:
    """Announce an addition (no `previous`), a cancellation (no `current`) or a change."""
    if previous == current:
        return
    if previous and current and previous.street_name != current.street_name:
        await announce_change(session, previous, None)
        await announce_change(session, None, current)
        return

    slots = [slot for slot in (previous, current) if slot]
    today = await get_current_date(session)
    if not any(today <= slot.date <= today + ANNOUNCEMENT_HORIZON for slot in slots):
        return

    if previous and current:
        title, body = CHANGED_TITLE, CHANGED_BODY
    elif current:
        title, body = ADDED_TITLE, ADDED_BODY
    else:
        title, body = CANCELLED_TITLE, CANCELLED_BODY

    # An import holds one row per section of a street; its residents need one message.
    street_name = slots[0].street_name
    announced_changes = session.info.setdefault("announced_cleaning_changes", set())
    change_key = (title, street_name, slots[-1].date)
    if change_key in announced_changes:
        return
    announced_changes.add(change_key)

    last_day = max(slot.date for slot in slots)
    await notify_topic(
        session,
        Topic.CLEANING,
        path="cleaning",
        title=fill_template(title, street_name, previous, current),
        body=fill_template(body, street_name, previous, current),
        streets=[street_name],
        expires_at=get_day_end(last_day, await get_time_zone(session)),
    )
