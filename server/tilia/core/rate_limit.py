"""Counters in PostgreSQL, so that limits hold across API processes."""

import ipaddress
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from tilia.core.clock import get_current_time
from tilia.core.database import open_transaction
from tilia.core.errors import RateLimitError
from tilia.core.models import Base
from tilia.core.settings import get_settings


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # An install hash, or the hash of an address or contact.
    subject: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` requests in the `window` that starts with a subject's first request."""

    name: str
    max_count: int
    window: timedelta
    error_type: type[RateLimitError] = RateLimitError


def hash_subject(subject: str) -> str:
    return sha256(subject.encode()).hexdigest()


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one request, or raise `limit.error_type`. A rollback undoes the count."""
    now = get_current_time()
    counter = RateLimitCounter
    is_expired = counter.expires_at <= now
    result = await session.execute(
        insert(counter)
        .values(subject=subject, name=limit.name, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[counter.subject, counter.name],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_count:
        raise limit.error_type(
            f"limit {limit.name} of {limit.max_count} requests is exceeded",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
            max_count=limit.max_count,
        )


async def delete_expired_counters() -> None:
    async with open_transaction() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )


def normalize_client_address(host: str) -> str:
    """Return an IPv4 address as it is, and an IPv6 address as its /64 network."""
    if ":" not in host:
        return host
    address = ipaddress.IPv6Address(host)
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))


async def get_address_hash(request: Request) -> str:
    return hash_subject(normalize_client_address(request.client.host if request.client else ""))


AddressHash = Annotated[str, Depends(get_address_hash)]


async def limit_address_writes(request: Request, address_hash: AddressHash) -> None:
    if request.method in {"GET", "HEAD"}:
        return
    limit = RateLimit("address_writes", get_settings().address_writes_per_hour, timedelta(hours=1))
    # Its own transaction: refused requests count too, and the counter's row lock stays short.
    async with open_transaction() as session:
        await consume_rate_limit(session, limit, address_hash)
