import pytest

from tests.support import call_service, shift_clock
from tilia.media.cleanup import delete_unreferenced_files
from tilia.media.images import ProcessedImage, get_thumbnail_path, store_image
from tilia.media.schemas import build_media_url
from tilia.media.storage import resolve_media_path

pytestmark = pytest.mark.usefixtures("database")


async def create_image():
    return await call_service(store_image, ProcessedImage(b"image", b"thumbnail"))


def count_files(image_path):
    paths = (image_path, get_thumbnail_path(image_path))
    return sum(resolve_media_path(path).exists() for path in paths)


async def run_cleanup_after(**duration):
    with shift_clock(**duration):
        await delete_unreferenced_files()


@pytest.fixture
async def referenced_image(create_news_item):
    return (await create_news_item(image_url=await create_image())).image_url


async def test_referenced_image_keeps_its_thumbnail(referenced_image):
    await run_cleanup_after(days=2)

    assert count_files(referenced_image) == 2


@pytest.mark.usefixtures("referenced_image")
@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 2), (25, 0)])
async def test_unreferenced_image_is_deleted_after_a_day(hour_count, expected_count):
    image_path = await create_image()

    await run_cleanup_after(hours=hour_count)

    assert count_files(image_path) == expected_count


@pytest.mark.usefixtures("referenced_image")
async def test_every_image_in_an_html_body_is_kept(create_news_item):
    image_paths = [await create_image(), await create_image()]
    body = "".join(f'<img src="{build_media_url(path)}">' for path in image_paths)
    await create_news_item(body=body, is_draft=True)

    await run_cleanup_after(days=2)

    assert [count_files(path) for path in image_paths] == [2, 2]


@pytest.mark.usefixtures("referenced_image")
async def test_file_of_a_stored_document_is_kept(create_document):
    document = await create_document()

    await run_cleanup_after(days=2)

    assert resolve_media_path(document.file_path).exists()


async def test_nothing_is_deleted_beside_a_database_without_references():
    image_path = await create_image()

    await run_cleanup_after(days=2)

    assert count_files(image_path) == 2
