"""Settings, read from the environment."""

from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, AnyUrl, Field, PositiveInt, UrlConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]
BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]
    media_directory: Path
    public_base_url: BaseUrl
    smtp_url: SmtpUrl
    mail_from: str

    # The back office's address in mail to staff; defaults to `public_base_url`.
    admin_base_url: BaseUrl | None = None
    # Websites whose scripts may call the public API.
    cors_origins: list[str] = []
    # Feed hosts that may resolve to a private address.
    feed_allowed_hosts: list[str] = []
    # The bearer token of `GET /metrics`, which does not exist without one.
    metrics_token: str | None = None
    database_pool_size: PositiveInt = 10
    address_writes_per_hour: PositiveInt = 600
    address_bookings_per_day: PositiveInt = 30
    retention_days: PositiveInt = 365
    audit_retention_days: PositiveInt = 3 * 365


@cache
def get_settings() -> Settings:
    return Settings()
