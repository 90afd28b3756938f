"""The periodic deletion of rows that nothing reads any more."""

from sqlalchemy import delete, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.models import AuthSession
from trunnion.database import run_with_session
from trunnion.magic_links.delivery import delete_expired_links
from trunnion.rate_limits.models import AttemptCounter
from trunnion.worker import celery_app


async def delete_consumed_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport never deletes them. With another broker there is no table."""
    if await session.scalar(select(func.to_regclass("kombu_message"))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


@celery_app.task
def delete_expired_rows() -> None:
    async def delete_rows(session: AsyncSession) -> None:
        await delete_expired_links(session)
        await session.execute(delete(AuthSession).where(AuthSession.expires_at <= func.now()))
        await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= func.now()))
        await delete_consumed_messages(session)

    run_with_session(delete_rows)
