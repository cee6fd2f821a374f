"""Password hashing. bcrypt runs in a thread, because one hash takes hundreds of milliseconds."""

import asyncio
import base64
import hashlib

import bcrypt


async def hash_password(password: str, rounds: int) -> str:
    salt = bcrypt.gensalt(rounds)
    password_hash = await asyncio.to_thread(bcrypt.hashpw, _digest_password(password), salt)
    return password_hash.decode()


async def verify_password(password: str, password_hash: str) -> bool:
    digest = _digest_password(password)
    return await asyncio.to_thread(bcrypt.checkpw, digest, password_hash.encode())


def _digest_password(password: str) -> bytes:
    # bcrypt rejects input longer than 72 bytes.
    return base64.b64encode(hashlib.sha256(password.encode()).digest())
