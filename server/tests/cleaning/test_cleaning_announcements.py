from datetime import UTC, datetime

import pytest
import time_machine

from tilia.cleaning import service
from tilia.cleaning.models import CleaningSlot
from tilia.cleaning.schemas import CleaningSlotWrite
from tilia.core.database import open_transaction


@pytest.fixture(autouse=True)
async def district_on_first_of_may(create_street):
    await create_street("Lipová")
    await create_street("Školní")
    with time_machine.travel(datetime(2027, 5, 1, 10, tzinfo=UTC)):
        yield


@pytest.fixture
def list_titles(list_logged_notifications):
    async def list_english_titles():
        return [row.title_en for row in await list_logged_notifications()]

    return list_english_titles


async def update_slot(slot, **values):
    values = CleaningSlotWrite(**{"street": "Lipová", "date": slot.date, **values})
    async with open_transaction() as session:
        await service.update_cleaning_slot(
            session, await session.get(CleaningSlot, slot.id), values
        )


async def test_new_date_reaches_only_devices_with_that_street(
    create_client, subscribe_device, create_cleaning_slot
):
    fetch_own = await subscribe_device(create_client(), topics=["cleaning"], street="Lipová")
    fetch_other = await subscribe_device(create_client(), topics=["cleaning"], street="Školní")

    await create_cleaning_slot(date="2027-05-12", from_time="08:00", to_time="14:00")

    expected_body = "12 May, 8:00–14:00. Please move your car."
    assert [message["body"] for message in await fetch_own()] == [expected_body]
    assert await fetch_other() == []


@pytest.mark.parametrize(
    ("date", "expected_count"),
    [("2027-04-30", 0), ("2027-05-01", 1), ("2027-05-15", 1), ("2027-05-16", 0)],
)
async def test_only_dates_within_14_days_notify(
    create_cleaning_slot, list_titles, date, expected_count
):
    await create_cleaning_slot(date=date)

    assert len(await list_titles()) == expected_count


async def test_sections_added_in_one_transaction_notify_once(list_titles):
    async with open_transaction() as session:
        for section in ("odd numbers", "even numbers"):
            values = CleaningSlotWrite(street="Lipová", street_section=section, date="2027-05-12")
            await service.create_cleaning_slot(session, values)

    assert await list_titles() == ["Street cleaning: Lipová"]


async def test_postponing_a_near_date_notifies(create_cleaning_slot, list_logged_notifications):
    slot = await create_cleaning_slot(date="2027-05-12")

    await update_slot(slot, date="2027-07-07")

    last_row = (await list_logged_notifications())[-1]
    assert last_row.body_en == "Now 7 July. It was planned for 12 May."


async def test_saving_without_a_change_does_not_notify(create_cleaning_slot, list_titles):
    slot = await create_cleaning_slot(date="2027-05-12")

    await update_slot(slot)

    assert await list_titles() == ["Street cleaning: Lipová"]


async def test_changing_the_street_notifies_both_streets(create_cleaning_slot, list_titles):
    slot = await create_cleaning_slot(date="2027-05-12")

    await update_slot(slot, street="Školní")

    assert (await list_titles())[1:] == ["Cleaning cancelled: Lipová", "Street cleaning: Školní"]


async def test_deleting_a_near_date_notifies(create_cleaning_slot, list_titles):
    slot = await create_cleaning_slot(date="2027-05-12")

    async with open_transaction() as session:
        await service.delete_cleaning_slot(session, await session.get(CleaningSlot, slot.id))

    assert (await list_titles())[1:] == ["Cleaning cancelled: Lipová"]
