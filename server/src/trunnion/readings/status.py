"""The status rule. The app's copy is tested against the same table of cases."""

from dataclasses import dataclass

from trunnion.readings.schemas import Status


@dataclass(frozen=True)
class Limits:
    warn: float | None = None
    alarm: float | None = None
    low_warn: float | None = None
    low_alarm: float | None = None


def is_outside(value: float, low_limit: float | None, high_limit: float | None) -> bool:
    return (high_limit is not None and value >= high_limit) or (
        low_limit is not None and value <= low_limit
    )


def get_reading_status(overall: float | None, limits: Limits) -> Status:
    if overall is None:
        return Status.OK
    if is_outside(overall, limits.low_alarm, limits.alarm):
        return Status.ALARM
    return Status.WARNING if is_outside(overall, limits.low_warn, limits.warn) else Status.OK
