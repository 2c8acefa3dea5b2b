import pytest

from tests.imports.support import edit_row, list_rows
from tests.support import get_problem, shift_clock
from tilia.imports.admin_service import delete_expired_uploads
from tilia.imports.models import ImportUpload
from tilia.places.models import Place

IMPORTS_PATH = "/api/v1/admin/imports"
CSV = "Název;Kde;lat;lon\nLinden;Lipová 3;50.08;14.42\n"
OPTIONS = {"source": "office", "mapping": {"address": "Kde"}, "constants": {"type": "sport"}}


async def upload_file(client, content=CSV):
    parameters = {"kind": "places", "fileName": "hřiště.csv"}
    return await client.post(IMPORTS_PATH, params=parameters, content=content)


async def preview_file(client, content=CSV, options=OPTIONS):
    """Return the upload's path and its preview."""
    upload_path = f"{IMPORTS_PATH}/{(await upload_file(client, content)).json()['id']}"
    return upload_path, (await client.post(f"{upload_path}/preview", json=options)).json()


async def confirm_preview(client, upload_path, preview, options=OPTIONS):
    confirmation = {"options": options, "previewHash": preview["previewHash"]}
    return await client.post(f"{upload_path}/confirmation", json=confirmation)


async def test_upload_is_refused_before_its_body_is_read(client):
    read_chunks = []

    async def stream_chunks():
        read_chunks.append(CSV)
        yield CSV.encode()

    response = await upload_file(client, stream_chunks())

    assert (response.status_code, read_chunks) == (401, [])


async def test_upload_suggests_a_mapping(editor):
    response = await upload_file(editor)

    mapping = response.json()["options"]["mapping"]
    assert {field: column for field, column in mapping.items() if column} == {
        "name": "Název",
        "lat": "lat",
        "lng": "lon",
    }


async def test_upload_explains_an_unusable_file_in_the_request_language(editor):
    editor.headers["Accept-Language"] = "cs"

    response = await upload_file(editor, "")

    assert response.json()["message"] == "Soubor neobsahuje žádné záznamy."


async def test_preview_lists_problems_first_and_writes_nothing(editor):
    _path, preview = await preview_file(editor, CSV + "Mill;;north;14.43\n")

    assert [(row["action"], row["rowNumber"]) for row in preview["rows"]] == [
        ("rejected", 3),
        ("created", 2),
    ]
    assert await list_rows(Place) == []


async def test_preview_has_a_pin_for_each_position(editor):
    _path, preview = await preview_file(editor)

    assert [(pin["title"], pin["lat"], pin["lng"]) for pin in preview["pins"]] == [
        ("Linden", 50.08, 14.42)
    ]


async def test_a_confirmed_import_enters_the_history(editor):
    await confirm_preview(editor, *await preview_file(editor))

    [run] = (await editor.get(IMPORTS_PATH)).json()["items"]
    assert (run["fileName"], run["staffName"], run["summary"]["createdCount"]) == (
        "hřiště.csv",
        editor.staff_member.name,
        1,
    )


async def test_a_confirmed_import_clears_the_response_cache(editor):
    await editor.get("/api/v1/places")

    await confirm_preview(editor, *await preview_file(editor))

    assert len((await editor.get("/api/v1/places")).json()["items"]) == 1


async def test_upload_remembers_the_mapping_of_the_same_columns(editor):
    await confirm_preview(editor, *await preview_file(editor))

    options = (await upload_file(editor)).json()["options"]

    assert (options["mapping"]["address"], options["constants"]) == ("Kde", {"type": "sport"})


async def test_confirmation_is_refused_with_rejected_rows(editor):
    response = await confirm_preview(editor, *await preview_file(editor, CSV + "Mill;;;\n"))

    assert get_problem(response) == (422, "rejected_rows")


async def test_confirmation_is_refused_when_a_record_changed_after_the_preview(editor):
    await confirm_preview(editor, *await preview_file(editor))
    options = OPTIONS | {"overwriteEdited": True}
    upload_path, preview = await preview_file(editor, CSV.replace("3", "5"), options)
    await edit_row((await list_rows(Place))[0], address="Lipová 7")

    response = await confirm_preview(editor, upload_path, preview, options)

    assert get_problem(response) == (409, "outdated_preview")


@pytest.mark.parametrize(
    "options",
    [{"mapping": {"name": "Absent"}}, {"constants": {"colour": "red"}}, {"filters": {"Kde": "x"}}],
)
async def test_preview_refuses_options_that_do_not_fit_the_file(editor, options):
    _path, problem = await preview_file(editor, options=OPTIONS | options)

    assert (problem["status"], problem["code"]) == (422, "unusable_file")


async def test_a_template_is_accepted_as_an_upload(editor):
    template = await editor.get(f"{IMPORTS_PATH}/templates/places", params={"language": "cs"})

    response = await upload_file(editor, template.content)

    assert response.json()["options"]["mapping"]["lat"] == "Zeměpisná šířka"


async def test_an_abandoned_upload_is_deleted_after_a_day(editor):
    await upload_file(editor)

    with shift_clock(hours=25):
        await delete_expired_uploads()

    assert await list_rows(ImportUpload) == []
