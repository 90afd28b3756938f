from fastapi import APIRouter
from sqlalchemy import select

from trunnion.database import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(session: DatabaseSession) -> None:
    """Succeed when the database answers."""
    await session.execute(select(1))
