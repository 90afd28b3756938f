"""Rate limits. A subject is counted whether or not an account exists for it."""

import math
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.tokens import hash_token
from trunnion.errors import RateLimitedError
from trunnion.rate_limits.models import AttemptCounter

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int

    def get_key(self, subject: str) -> str:
        # Hashed, because users sometimes type their password into the e-mail field.
        return f"{self.name}:{hash_token(subject)}"

    async def count_attempt(self, session: AsyncSession, subject: str) -> None:
        """Count an attempt and commit, so that the count outlasts a refusal of the request."""
        is_expired = AttemptCounter.expires_at <= func.now()
        window_end = func.now() + WINDOW
        result = await session.execute(
            insert(AttemptCounter)
            .values(key=self.get_key(subject), attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key],
                set_={
                    "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
                },
            )
            .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at, func.now())
        )
        attempt_count, expires_at, current_time = result.one()
        await session.commit()
        if attempt_count > self.max_attempt_count:
            raise RateLimitedError(math.ceil((expires_at - current_time).total_seconds()))

    async def refund_attempt(self, session: AsyncSession, subject: str) -> None:
        """Undo `count_attempt` after a success. Counting first also limits concurrent attempts."""
        await session.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key == self.get_key(subject), AttemptCounter.attempt_count > 0)
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )


# A whole plant can share one IP address, so the limits per address are high.
FAILED_SIGN_INS_PER_ADDRESS = RateLimit("failed-sign-ins-per-address", 100)
FAILED_PASSWORDS_PER_EMAIL = RateLimit("failed-passwords-per-email", 10)
MAGIC_LINKS_PER_ADDRESS = RateLimit("magic-links-per-address", 100)
MAGIC_LINKS_PER_EMAIL = RateLimit("magic-links-per-email", 5)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
