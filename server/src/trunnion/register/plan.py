"""The writes that an import needs, and their summary."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Any

from trunnion.records.models import AuthoredRecord
from trunnion.register.parser import Register, format_value
from trunnion.register.rows import Values
from trunnion.register.schemas import (
    ChangeCounts,
    Entity,
    ImportSummary,
    RecordChange,
    RegisterProblem,
    ValueChange,
)

MAX_LISTED_COUNT = 200
# Records are written in this order, so that each one's references exist.
ENTITIES: list[Entity] = ["area", "asset", "point", "route"]


@dataclass
class PlannedWrite:
    """`attributes` is what an update sets. A new `record` is complete and not yet stored."""

    entity: Entity
    record: AuthoredRecord
    is_new: bool
    name: str
    parent_name: str = ""
    attributes: dict[str, Any] = field(default_factory=dict)
    old_values: Values = field(default_factory=dict)
    changed_values: Values = field(default_factory=dict)
    added_point_count: int = 0


@dataclass
class ImportPlan:
    writes: list[PlannedWrite] = field(default_factory=list)
    unchanged_counts: Counter[Entity] = field(default_factory=Counter)
    problems: list[RegisterProblem] = field(default_factory=list)


def describe_value(value: Any) -> Any:
    return format_value(value) if isinstance(value, tuple) else value


def describe_write(write: PlannedWrite) -> RecordChange:
    return RecordChange(
        entity=write.entity,
        is_new=write.is_new,
        name=write.name,
        parent_name=write.parent_name,
        added_point_count=write.added_point_count,
        values=[
            ValueChange(
                column=column,
                old_value=describe_value(write.old_values.get(column)),
                new_value=describe_value(value),
            )
            for column, value in write.changed_values.items()
        ],
    )


def summarize_plan(register: Register, plan: ImportPlan) -> ImportSummary:
    problems = sorted(register.problems + plan.problems, key=lambda problem: problem.row or 0)
    write_counts = Counter((write.entity, write.is_new) for write in plan.writes)
    # Updates come first, because they overwrite something.
    writes = sorted(plan.writes, key=lambda write: (write.is_new, ENTITIES.index(write.entity)))
    return ImportSummary(
        row_count=len(register.rows),
        ignored_columns=register.ignored_columns,
        counts=[
            ChangeCounts(
                entity=entity,
                created=write_counts[entity, True],
                updated=write_counts[entity, False],
                unchanged=plan.unchanged_counts[entity],
            )
            for entity in ENTITIES
        ],
        changes=[describe_write(write) for write in writes[:MAX_LISTED_COUNT]],
        problem_count=len(problems),
        problems=problems[:MAX_LISTED_COUNT],
    )
