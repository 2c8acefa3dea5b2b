"""A device's only credential, and idempotent creation of its rows."""

from hashlib import sha256
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Response
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tilia.core.database import acquire_transaction_lock
from tilia.core.errors import ProblemError
from tilia.core.language import LocalizedText
from tilia.core.models import DeviceEntity
from tilia.core.schemas import Text

DeviceEntityT = TypeVar("DeviceEntityT", bound=DeviceEntity)


class MissingInstallIdError(ProblemError):
    status = 401
    code = "install_id_missing"
    message = LocalizedText(
        en="This device could not be identified.", cs="Toto zařízení se nepodařilo rozpoznat."
    )


def hash_install_id(install_id: UUID) -> str:
    return sha256(str(install_id).encode()).hexdigest()


async def get_install_hash(
    response: Response,
    # Optional in the OpenAPI file: the app's HTTP client adds it to every request.
    x_install_id: Annotated[UUID | None, Header()] = None,
) -> str:
    if x_install_id is None:
        raise MissingInstallIdError("header X-Install-Id is required")
    # A phone's HTTP cache would keep the resident's records after an erase.
    response.headers["Cache-Control"] = "no-store"
    return hash_install_id(x_install_id)


InstallHash = Annotated[str, Depends(get_install_hash)]
IdempotencyKey = Annotated[
    Text | None, Header(alias="Idempotency-Key", min_length=1, max_length=100)
]


async def lock_device(session: AsyncSession, install_hash: str) -> None:
    """Serialize this device's writes until the transaction ends."""
    await acquire_transaction_lock(session, f"install:{install_hash}")


async def find_repeated_request(
    session: AsyncSession,
    model: type[DeviceEntityT],
    install_hash: str,
    idempotency_key: str | None,
) -> DeviceEntityT | None:
    """Lock the device, then return the row that an earlier request with this key created."""
    await lock_device(session, install_hash)
    if idempotency_key is None:
        return None
    return await session.scalar(
        select(model).where(
            model.install_hash == install_hash, model.idempotency_key == idempotency_key
        )
    )
