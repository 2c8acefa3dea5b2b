import asyncio
from uuid import uuid4

import pytest

from tests.support import get_item_values, get_problem

ADMIN_REPORTS = "/api/v1/admin/reports"
STEPS_BY_STATUS = {
    "sent": [],
    "accepted": ["accepted"],
    "in_progress": ["accepted", "in_progress"],
    "resolved": ["accepted", "in_progress", "resolved"],
    "rejected": ["accepted", "rejected"],
}


async def post_status(clerk, report_id, status, note=None):
    values = {"status": status, "note": note}
    return await clerk.post(f"{ADMIN_REPORTS}/{report_id}/status", json=values)


async def merge_report(clerk, report_id, original_id):
    values = {"originalId": original_id}
    return await clerk.put(f"{ADMIN_REPORTS}/{report_id}/original", json=values)


async def get_report(client, report_id):
    return (await client.get(f"/api/v1/reports/{report_id}")).json()


def get_history(report):
    return [(change["status"], change["note"]) for change in report["history"]]


@pytest.mark.parametrize(
    ("status", "expected_targets"),
    [
        ("sent", {"accepted", "rejected"}),
        ("accepted", {"in_progress", "rejected"}),
        ("in_progress", {"resolved"}),
        ("resolved", set()),
        ("rejected", set()),
    ],
)
async def test_status_moves_only_to_specified_targets(
    clerk, create_report, set_report_status, status, expected_targets
):
    status_codes = {}
    for target in STEPS_BY_STATUS:
        report_id = await create_report()
        await set_report_status(report_id, *STEPS_BY_STATUS[status])
        status_codes[target] = (await post_status(clerk, report_id, target)).status_code

    assert status_codes == {
        target: 200 if target in expected_targets else 409 for target in STEPS_BY_STATUS
    }


async def test_reporter_sees_history_with_notes(client, clerk, create_report):
    report_id = await create_report(client)

    await post_status(clerk, report_id, "accepted", "Thank you.")

    report = await get_report(client, report_id)
    assert get_history(report) == [("sent", None), ("accepted", "Thank you.")]
    assert report["statusNote"] == "Thank you."


async def test_rejecting_new_report_records_two_steps_and_notifies_once(
    client, clerk, create_report, subscribe_device
):
    report_id = await create_report(client)
    fetch_messages = await subscribe_device(client)

    response = await post_status(clerk, report_id, "rejected", "Private land.")

    assert get_history(response.json())[1:] == [("accepted", None), ("rejected", "Private land.")]
    assert [message["title"] for message in await fetch_messages()] == [
        f"Report {report_id}: rejected"
    ]


async def test_concurrent_status_changes_apply_once(clerk, create_report):
    report_id = await create_report()

    responses = await asyncio.gather(*(post_status(clerk, report_id, "accepted") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_follower_is_notified_without_the_note(
    client, create_client, clerk, create_report, subscribe_device
):
    report_id = await create_report(client)
    follower = create_client()
    await follower.put(f"/api/v1/reports/{report_id}/follow")
    fetch_reporter_messages = await subscribe_device(client)
    fetch_follower_messages = await subscribe_device(follower)

    await post_status(clerk, report_id, "accepted", "Thank you, {Jana}.")

    [reporter_message] = await fetch_reporter_messages()
    [follower_message] = await fetch_follower_messages()
    assert reporter_message["body"] == "Thank you, {Jana}."
    assert (follower_message["path"], follower_message["body"]) == (
        f"reports/{report_id}",
        "Lighting",
    )


async def test_assigned_department_is_shown_to_the_reporter(
    client, clerk, create_report, create_department
):
    report_id = await create_report(client)
    department = await create_department(name="Transport")

    await clerk.put(
        f"{ADMIN_REPORTS}/{report_id}/department", json={"departmentId": str(department.id)}
    )

    assert (await get_report(client, report_id))["departmentName"] == "Transport"


async def test_unknown_department_is_refused(clerk, create_report):
    response = await clerk.put(
        f"{ADMIN_REPORTS}/{await create_report()}/department", json={"departmentId": str(uuid4())}
    )

    assert (response.status_code, list(response.json()["errors"])) == (422, ["departmentId"])


async def test_merged_duplicate_keeps_its_id_and_shows_original_status_without_notes(
    client, clerk, create_report
):
    original_id, duplicate_id = await create_report(), await create_report(client)
    await merge_report(clerk, duplicate_id, original_id)

    await post_status(clerk, original_id, "accepted", "Thank you, Jana.")

    report = await get_report(client, duplicate_id)
    assert (report["id"], report["mergedIntoId"]) == (duplicate_id, original_id)
    assert get_history(report) == [("sent", None), ("accepted", None)]


async def test_reporter_of_duplicate_who_follows_the_original_is_notified_once(
    client, clerk, create_report, subscribe_device
):
    original_id, duplicate_id = await create_report(), await create_report(client)
    await client.put(f"/api/v1/reports/{original_id}/follow")
    await merge_report(clerk, duplicate_id, original_id)
    fetch_messages = await subscribe_device(client)

    await post_status(clerk, original_id, "accepted", "Thank you, Jana.")

    assert [(message["path"], message["body"]) for message in await fetch_messages()] == [
        (f"reports/{duplicate_id}", "Lighting")
    ]


async def test_merge_that_changes_the_shown_status_notifies(
    client, clerk, create_report, set_report_status, subscribe_device
):
    original_id, duplicate_id = await create_report(), await create_report(client)
    await set_report_status(original_id, "accepted", "in_progress")
    fetch_messages = await subscribe_device(client)

    await merge_report(clerk, duplicate_id, original_id)

    assert [message["title"] for message in await fetch_messages()] == [
        f"Report {duplicate_id}: in progress"
    ]


async def test_merging_an_original_moves_its_duplicates(client, clerk, create_report):
    first_id = await create_report(client)
    second_id, third_id = await create_report(), await create_report()
    await merge_report(clerk, first_id, second_id)

    await merge_report(clerk, second_id, third_id)

    assert (await get_report(client, first_id))["mergedIntoId"] == third_id


async def test_two_reports_cannot_merge_into_each_other(clerk, create_report):
    first_id, second_id = await create_report(), await create_report()

    responses = await asyncio.gather(
        merge_report(clerk, first_id, second_id), merge_report(clerk, second_id, first_id)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_report_cannot_merge_into_itself(clerk, create_report):
    report_id = await create_report()

    response = await merge_report(clerk, report_id, report_id)

    assert get_problem(response) == (409, "merge_not_possible")


async def test_duplicate_leaves_the_queue_until_it_is_unmerged(clerk, create_report):
    original_id, duplicate_id = await create_report(), await create_report()

    await merge_report(clerk, duplicate_id, original_id)
    merged_queue = await clerk.get(ADMIN_REPORTS, params={"queue": "new"})
    await clerk.delete(f"{ADMIN_REPORTS}/{duplicate_id}/original")
    unmerged_queue = await clerk.get(ADMIN_REPORTS, params={"queue": "new"})

    assert get_item_values(merged_queue, "id") == [original_id]
    assert get_item_values(unmerged_queue, "id") == [duplicate_id, original_id]


async def test_spam_is_rejected_without_notifications(
    clerk, create_report, list_logged_notifications
):
    report_ids = [await create_report(), await create_report()]

    await clerk.post(f"{ADMIN_REPORTS}/spam", json={"reportIds": report_ids})

    assert get_item_values(await clerk.get(ADMIN_REPORTS), "status") == ["rejected", "rejected"]
    assert await list_logged_notifications() == []


async def test_spam_rejection_changes_nothing_when_one_report_is_in_progress(
    clerk, create_report, set_report_status
):
    report_ids = [await create_report(), await create_report()]
    await set_report_status(report_ids[0], "accepted", "in_progress")

    response = await clerk.post(f"{ADMIN_REPORTS}/spam", json={"reportIds": report_ids})

    assert get_problem(response) == (409, "invalid_status_transition")
    assert get_item_values(await clerk.get(ADMIN_REPORTS), "status") == ["sent", "in_progress"]
