import pytest

from tests.support import get_problem, shift_clock
from tilia.staff.dependencies import CSRF_HEADER, SESSION_COOKIE
from tilia.staff.passwords import hash_password

ADMIN = "/api/v1/admin"
EMAIL = "eva@office.example"
PASSWORD = "lindens bloom in June"
NEW_PASSWORD = "chestnuts fall in October"


@pytest.fixture
async def editor(create_staff_client):
    return await create_staff_client(email=EMAIL, password_hash=await hash_password(PASSWORD))


@pytest.fixture
async def reset_token(editor, client, get_mailed_token):
    await client.post(f"{ADMIN}/auth/password-reset-requests", json={"email": EMAIL})
    return get_mailed_token()


async def test_sign_in_starts_a_session_and_ignores_email_case(editor, client):
    await client.post(f"{ADMIN}/auth/sign-in", json={"email": EMAIL.upper(), "password": PASSWORD})

    response = await client.get(f"{ADMIN}/account")

    assert response.json()["email"] == EMAIL


async def test_session_cookie_is_http_only_secure_and_same_site(editor, sign_in):
    response = await sign_in(EMAIL, PASSWORD)

    cookies = response.headers.get_list("set-cookie")
    session_cookie = next(cookie for cookie in cookies if cookie.startswith(SESSION_COOKIE))
    assert {"HttpOnly", "Secure", "SameSite=strict"} <= set(session_cookie.split("; "))


async def test_password_is_stored_as_an_argon2id_hash():
    assert (await hash_password(PASSWORD)).startswith("$argon2id$")


async def test_unknown_email_and_wrong_password_get_the_same_answer(editor, sign_in):
    unknown_email = await sign_in("nobody@office.example", PASSWORD)
    wrong_password = await sign_in(EMAIL, "incorrect")

    assert get_problem(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_sign_in_refuses_a_deactivated_account(create_staff_member, sign_in):
    password_hash = await hash_password(PASSWORD)
    await create_staff_member(email=EMAIL, password_hash=password_hash, is_active=False)

    assert get_problem(await sign_in(EMAIL, PASSWORD)) == (401, "invalid_credentials")


async def test_sign_in_refuses_a_body_that_a_cross_site_form_can_send(editor, client):
    body = f'{{"email": "{EMAIL}", "password": "{PASSWORD}"}}'

    response = await client.post(
        f"{ADMIN}/auth/sign-in", content=body, headers={"Content-Type": "text/plain"}
    )

    assert response.status_code == 422


@pytest.mark.parametrize("password", ["\\ud800", "\\u0000", "x" * 201])
async def test_sign_in_refuses_a_malformed_password(editor, client, password):
    body = f'{{"email": "{EMAIL}", "password": "{password}"}}'

    response = await client.post(
        f"{ADMIN}/auth/sign-in", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error


async def test_ten_failures_block_unknown_browsers_for_fifteen_minutes(editor, sign_in):
    for _ in range(10):
        await sign_in(EMAIL, "incorrect")

    assert get_problem(await sign_in(EMAIL, PASSWORD)) == (429, "too_many_attempts")
    with shift_clock(minutes=16):
        assert (await sign_in(EMAIL, PASSWORD)).status_code == 200


async def test_failures_elsewhere_do_not_block_a_browser_that_signed_in_before(
    editor, client, sign_in
):
    await sign_in(EMAIL, PASSWORD, client)
    for _ in range(10):
        await sign_in(EMAIL, "incorrect")

    assert (await sign_in(EMAIL, PASSWORD, client)).status_code == 200


async def test_ten_failures_block_a_browser_that_signed_in_before(editor, client, sign_in):
    await sign_in(EMAIL, PASSWORD, client)
    for _ in range(10):
        await sign_in(EMAIL, "incorrect", client)

    assert get_problem(await sign_in(EMAIL, PASSWORD, client)) == (429, "too_many_attempts")


async def test_browser_of_another_account_gets_no_further_attempts(
    editor, client, sign_in, create_staff_member
):
    await create_staff_member(email="jan@office.example", password_hash=await hash_password("x"))
    await sign_in("jan@office.example", "x", client)
    for _ in range(10):
        await sign_in(EMAIL, "incorrect")

    assert get_problem(await sign_in(EMAIL, PASSWORD, client)) == (429, "too_many_attempts")


async def test_failed_sign_ins_do_not_block_a_password_change(editor, sign_in):
    for _ in range(10):
        await sign_in(EMAIL, "incorrect")
    values = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    assert (await editor.put(f"{ADMIN}/account/password", json=values)).status_code == 204


async def test_successful_sign_ins_do_not_block_the_account(editor, sign_in):
    status_codes = {(await sign_in(EMAIL, PASSWORD)).status_code for _ in range(11)}

    assert status_codes == {200}


async def test_session_expires_after_twelve_hours(editor):
    with shift_clock(hours=12, minutes=1):
        response = await editor.get(f"{ADMIN}/account")

    assert get_problem(response) == (401, "session_required")


async def test_sign_out_revokes_the_session_on_the_server(editor, client):
    cookie = f"{SESSION_COOKIE}={editor.cookies[SESSION_COOKIE]}"

    await editor.post(f"{ADMIN}/account/sign-out")

    response = await client.get(f"{ADMIN}/account", headers={"Cookie": cookie})
    assert get_problem(response) == (401, "session_required")


async def test_csrf_token_of_another_session_is_refused(editor, create_staff_client):
    editor.headers[CSRF_HEADER] = (await create_staff_client()).headers[CSRF_HEADER]

    response = await editor.post(f"{ADMIN}/news", json={"title": "Forged"})

    assert get_problem(response) == (403, "csrf_token_invalid")


async def test_password_change_replaces_the_password(editor, sign_in):
    values = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    await editor.put(f"{ADMIN}/account/password", json=values)

    assert (await sign_in(EMAIL, PASSWORD)).status_code == 401
    assert (await sign_in(EMAIL, NEW_PASSWORD)).status_code == 200


async def test_password_change_ends_only_the_other_sessions(editor, client):
    await client.post(f"{ADMIN}/auth/sign-in", json={"email": EMAIL, "password": PASSWORD})
    values = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    await editor.put(f"{ADMIN}/account/password", json=values)

    assert (await client.get(f"{ADMIN}/account")).status_code == 401
    assert (await editor.get(f"{ADMIN}/account")).status_code == 200


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"currentPassword": "incorrect", "newPassword": NEW_PASSWORD}, "currentPassword"),
        ({"currentPassword": PASSWORD, "newPassword": "too short"}, "newPassword"),
    ],
)
async def test_password_change_names_the_invalid_field(editor, values, expected_field):
    response = await editor.put(f"{ADMIN}/account/password", json=values)

    assert list(response.json()["errors"]) == [expected_field]


async def test_reset_link_sets_the_password(reset_token, reset_password, sign_in):
    await reset_password(reset_token, NEW_PASSWORD)

    assert (await sign_in(EMAIL, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_existing_sessions(editor, reset_token, reset_password):
    await reset_password(reset_token, NEW_PASSWORD)

    assert (await editor.get(f"{ADMIN}/account")).status_code == 401


async def test_reset_link_works_once(reset_token, reset_password):
    await reset_password(reset_token, NEW_PASSWORD)

    response = await reset_password(reset_token, PASSWORD)

    assert get_problem(response) == (410, "password_token_invalid")


async def test_reset_link_expires_after_an_hour(reset_token, reset_password):
    with shift_clock(minutes=61):
        response = await reset_password(reset_token, NEW_PASSWORD)

    assert get_problem(response) == (410, "password_token_invalid")


async def test_reset_request_for_an_unknown_email_succeeds_without_mail(client, smtp_server):
    response = await client.post(f"{ADMIN}/auth/password-reset-requests", json={"email": EMAIL})

    assert (response.status_code, smtp_server.messages) == (204, [])


async def test_reset_requests_are_throttled(editor, client, smtp_server):
    for _ in range(5):
        await client.post(f"{ADMIN}/auth/password-reset-requests", json={"email": EMAIL})

    assert len(smtp_server.messages) == 3
