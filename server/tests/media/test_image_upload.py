from io import BytesIO

from PIL import Image

from tests.support import get_problem


async def test_uploaded_image_is_served_resized(create_staff_client):
    editor = await create_staff_client("editor")
    file = BytesIO()
    Image.new("RGB", (3200, 800), "green").save(file, "PNG")

    response = await editor.post("/api/v1/admin/images", files={"file": file.getvalue()})

    served_image = await editor.get(response.json()["url"])
    assert Image.open(BytesIO(served_image.content)).size == (1600, 400)


async def test_upload_refuses_a_file_that_is_not_an_image(create_staff_client):
    editor = await create_staff_client("editor")

    response = await editor.post("/api/v1/admin/images", files={"file": b"<svg/>"})

    assert get_problem(response) == (422, "image_format_unsupported")


async def test_upload_without_a_session_is_refused_before_its_body_is_read(client):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--boundary\r\n")
        yield sent_chunks[-1]

    response = await client.post(
        "/api/v1/admin/images",
        content=stream_body(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert (get_problem(response), sent_chunks) == ((401, "session_required"), [])
