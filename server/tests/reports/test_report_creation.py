import asyncio
from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from PIL import ExifTags, Image

from tests.support import get_item_values, get_problem
from tilia.core.settings import get_settings

REPEATED_KEY = {"Idempotency-Key": "key-1"}


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def list_media_files():
    return {path for path in get_settings().media_directory.rglob("*") if path.is_file()}


async def test_create_report_returns_sent_report(client, post_report):
    response = await post_report(client, address="Lipová 14", contact="Jana@Example.com")

    report = response.json()
    assert response.status_code == 201
    assert (report["status"], report["address"]) == ("sent", "Lipová 14")
    assert report["contact"] == "jana@example.com"
    assert [change["status"] for change in report["history"]] == ["sent"]


async def test_report_ids_restart_with_the_district_year(create_report):
    with time_machine.travel(datetime(2027, 12, 31, 22, 30, tzinfo=UTC)):
        report_ids = [await create_report(), await create_report()]
    with time_machine.travel(datetime(2027, 12, 31, 23, 30, tzinfo=UTC)):
        report_ids.append(await create_report())

    assert report_ids == ["2027-0001", "2027-0002", "2028-0001"]


async def test_concurrent_reports_get_distinct_ids(create_report):
    report_ids = await asyncio.gather(*(create_report() for _ in range(8)))

    assert len(set(report_ids)) == 8


async def test_address_alone_is_enough(client, post_report):
    response = await post_report(client, lat=None, lng=None, address="Lipová 14")

    assert (response.status_code, response.json()["lat"]) == (201, None)


async def test_empty_optional_fields_are_absent(client, post_report):
    response = await post_report(client, contact="", address="")

    assert (response.status_code, response.json()["contact"]) == (201, None)


async def test_same_key_sent_three_times_at_once_stores_one_report(
    client, post_report, report_photo
):
    earlier_files = list_media_files()

    responses = await asyncio.gather(
        *(post_report(client, [report_photo], REPEATED_KEY) for _ in range(3))
    )

    stored_ids = get_item_values(await client.get("/api/v1/reports"), "id")
    assert [response.json()["id"] for response in responses] == stored_ids * 3
    assert len(list_media_files() - earlier_files) == 2  # One photo and its thumbnail.


async def test_same_key_from_two_devices_stores_two_reports(create_report):
    assert await create_report(headers=REPEATED_KEY) != await create_report(headers=REPEATED_KEY)


async def test_photo_is_stored_upright_and_without_metadata(client, post_report):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 5.0, 0.0)}
    image = Image.new("L", (4000, 3000))
    # Orientation 6 displays the stored left edge at the top.
    image.paste(255, (0, 0, 2000, 3000))

    response = await post_report(client, [encode_image(image, "JPEG", exif=exif)])

    download = await client.get(response.json()["photoUrls"][0])
    stored_image = Image.open(BytesIO(download.content))
    assert stored_image.size == (1200, 1600)
    assert stored_image.getpixel((600, 100)) == (255, 255, 255)
    assert dict(stored_image.getexif()) == {}


async def test_photo_has_a_thumbnail(client, post_report):
    response = await post_report(client, [encode_image(Image.new("L", (1600, 800)), "WEBP")])

    download = await client.get(response.json()["thumbnailUrls"][0])

    assert Image.open(BytesIO(download.content)).size == (480, 240)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("create_photos", "expected_problem"),
    [
        (lambda _: [b"This is a text file."], (422, "image_format_unsupported")),
        (lambda photo: [photo[: len(photo) // 2]], (422, "image_damaged")),
        (
            lambda _: [encode_image(Image.new("1", (13_000, 13_000)), "PNG")],
            (422, "image_resolution_too_high"),
        ),
        (lambda photo: [photo] * 3, (422, "too_many_photos")),
        (lambda _: [bytes(15 * 2**20 + 1)], (413, "image_file_too_large")),
    ],
    ids=["text file", "truncated JPEG", "169 megapixels", "fourth photo", "over 15 MB"],
)
async def test_invalid_photo_leaves_no_row_or_file(
    client, post_report, report_photo, create_photos, expected_problem
):
    earlier_files = list_media_files()

    response = await post_report(client, [report_photo, *create_photos(report_photo)])

    assert get_problem(response) == expected_problem
    assert (await client.get("/api/v1/reports")).json()["items"] == []
    assert list_media_files() == earlier_files


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"description": "Broken\x00 lamp post"}, "description"),
        ({"description": "123456789"}, "description"),
        ({"description": "x" * 1001}, "description"),
        ({"lat": 91}, "lat"),
        ({"lat": "NaN"}, "lat"),
        ({"category": "weather"}, "category"),
        ({"contact": "call me"}, "contact"),
        ({"lng": None}, "address"),
        ({"lat": None, "lng": None, "address": "  "}, "address"),
    ],
)
async def test_invalid_field_is_named_and_leaves_no_row_or_file(
    client, post_report, report_photo, fields, expected_field
):
    earlier_files = list_media_files()

    response = await post_report(client, [report_photo], **fields)

    assert (response.status_code, list(response.json()["errors"])) == (422, [expected_field])
    assert (await client.get("/api/v1/reports")).json()["items"] == []
    assert list_media_files() == earlier_files


async def test_31st_report_of_a_day_gets_429_but_a_repeat_does_not(client, post_report):
    for index in range(30):
        await post_report(client, headers={"Idempotency-Key": f"key-{index}"})

    refusal = await post_report(client)
    repeat = await post_report(client, headers=REPEATED_KEY)

    assert get_problem(refusal) == (429, "report_limit_reached")
    assert int(refusal.headers["Retry-After"]) > 0
    assert repeat.status_code == 201


async def test_list_reports_holds_only_own_reports_newest_first(client, create_report):
    older_id = await create_report(client)
    await create_report()
    newer_id = await create_report(client)

    response = await client.get(
        "/api/v1/reports", params={"installId": client.headers["X-Install-Id"]}
    )

    assert get_item_values(response, "id") == [newer_id, older_id]


async def test_list_reports_refuses_another_install_id(client):
    response = await client.get("/api/v1/reports", params={"installId": str(uuid4())})

    assert get_problem(response) == (403, "forbidden")


async def test_report_of_another_device_is_404_even_for_a_follower(client, create_report):
    report_id = await create_report()
    await client.put(f"/api/v1/reports/{report_id}/follow")

    response = await client.get(f"/api/v1/reports/{report_id}")

    assert get_problem(response) == (404, "not_found")
