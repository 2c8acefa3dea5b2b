import re

import pytest
from argon2 import PasswordHasher, profiles

from tilia.staff import passwords


@pytest.fixture(autouse=True)
def cheap_password_hasher(monkeypatch):
    """The throttling tests would otherwise spend seconds on hashing."""
    hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
    monkeypatch.setattr(passwords, "password_hasher", hasher)


@pytest.fixture
def sign_in(create_client):
    """Return a function that signs in, by default from a new browser."""

    async def post_credentials(email, password, client=None):
        credentials = {"email": email, "password": password}
        browser = client or create_client()
        return await browser.post("/api/v1/admin/auth/sign-in", json=credentials)

    return post_credentials


@pytest.fixture
def get_mailed_token(smtp_server):
    return lambda: re.search(r"/set-password#(\S+)", smtp_server.messages[-1].get_content())[1]


@pytest.fixture
def reset_password(client):
    async def post_password(token, password):
        values = {"token": token, "newPassword": password}
        return await client.post("/api/v1/admin/auth/password-resets", json=values)

    return post_password
