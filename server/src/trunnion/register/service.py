"""Previews and applies a register that has already been parsed."""

from uuid import UUID

from sqlalchemy import insert, inspect
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.records.models import AuthoredRecord
from trunnion.records.writer import increment_site_version
from trunnion.register.parser import Register
from trunnion.register.plan import ENTITIES, ImportPlan, summarize_plan
from trunnion.register.planner import ImportPlanner
from trunnion.register.schemas import ImportSummary
from trunnion.schemas import get_current_time
from trunnion.sites.tree import load_site_tree


async def plan_import(session: AsyncSession, site_id: UUID, register: Register) -> ImportPlan:
    if register.problems:
        return ImportPlan()
    return ImportPlanner(register, await load_site_tree(session, site_id)).create_plan()


async def preview_import(session: AsyncSession, site_id: UUID, register: Register) -> ImportSummary:
    return summarize_plan(register, await plan_import(session, site_id, register))


async def insert_records(
    session: AsyncSession, records: list[AuthoredRecord], shared_attributes: dict[str, object]
) -> None:
    """Insert `records` of one model in bulk, which is several times faster than `Session.add`."""
    if records:
        model = type(records[0])
        names = inspect(model).column_attrs.keys()
        rows = [
            {name: vars(record).get(name) for name in names} | shared_attributes
            for record in records
        ]
        await session.execute(insert(model).execution_options(render_nulls=True), rows)


async def apply_import(
    session: AsyncSession, site_id: UUID, user_id: UUID, register: Register
) -> ImportSummary:
    """Write all changes under one site version, or none if there is a problem."""
    async with session.begin_nested() as savepoint:
        version = await increment_site_version(session, site_id)
        plan = await plan_import(session, site_id, register)
        summary = summarize_plan(register, plan)
        if summary.problem_count or not plan.writes:
            await savepoint.rollback()
            return summary
        shared_attributes = {
            "site_id": site_id,
            "version": version,
            "created_by": user_id,
            "created_at": get_current_time(),
        }
        for entity in ENTITIES:
            new_records = [
                write.record for write in plan.writes if write.is_new and write.entity == entity
            ]
            await insert_records(session, new_records, shared_attributes)
        for write in plan.writes:
            if not write.is_new:
                for name, value in (write.attributes | {"version": version}).items():
                    setattr(write.record, name, value)
    return summary
