"""Argon2id hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

password_hasher = PasswordHasher()
# One hash takes 64 MB, so the thread count bounds the memory that sign-in attempts can take.
password_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="passwords")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(password_executor, password_hasher.hash, password)


async def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Equal work keeps the response time from revealing whether an account exists.
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(
            password_executor, password_hasher.verify, password_hash, password
        )
    except VerifyMismatchError:
        return False
