from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# Unlike plain bcrypt, bcrypt_sha256 accepts passwords over 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await run_in_threadpool(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time without a `password_hash`, so that timing discloses no account."""
    return await run_in_threadpool(password_context.verify, password, password_hash)
