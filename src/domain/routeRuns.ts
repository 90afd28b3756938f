import {isSameDay} from 'date-fns/isSameDay';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import {getMachineData} from './capture';
import {listActiveFindings} from './findings';
import type {Reading, RouteRun, Schemas, Status} from './records';
import type {TreePoint} from './tree';

export type SkipReason = Schemas['SkipReason'];
export type RunPointState = 'done' | 'skipped' | 'pending';

export interface RunReading extends Reading {
  /** The status of the point's counted reading before this one. */
  previousStatus: Status | null;
}

export interface RunPoint extends TreePoint {
  /** The index in the run's `pointIds`. */
  index: number;
  state: RunPointState;
  /** The run's latest reading of the point, if the phone holds it. */
  reading: RunReading | null;
  skipReason: SkipReason | null;
}

export type RunCounts = Record<RunPointState | 'total', number>;

export interface RunProgress {
  run: RouteRun;
  /** In walking order, without deleted points. */
  points: RunPoint[];
  /** Includes deleted points, as done if they were measured and otherwise as skipped. */
  counts: RunCounts;
}

/** `readings` are the run's own, oldest first. */
export function buildRunProgress(
  run: RouteRun,
  treePoints: TreePoint[],
  readings: RunReading[],
): RunProgress {
  const treePointsById = new Map(
    treePoints.map(treePoint => [treePoint.point.id, treePoint]),
  );
  const readingsByPointId = new Map(
    readings.map(reading => [reading.pointId, reading]),
  );
  const skippedIds = new Set(run.skipped);

  function getPointState(pointId: string): RunPointState {
    // A finished run lists every unmeasured point in `skipped`, so it needs no readings.
    if (run.finishedAt !== null) {
      return skippedIds.has(pointId) ? 'skipped' : 'done';
    }
    if (readingsByPointId.has(pointId)) {
      return 'done';
    }
    const isDeleted = !treePointsById.has(pointId);
    return isDeleted || skippedIds.has(pointId) ? 'skipped' : 'pending';
  }

  const points = run.pointIds.flatMap((pointId, index) => {
    const treePoint = treePointsById.get(pointId);
    return treePoint
      ? {
          ...treePoint,
          index,
          state: getPointState(pointId),
          reading: readingsByPointId.get(pointId) ?? null,
          skipReason: run.skipReasons[pointId] ?? null,
        }
      : [];
  });
  const {
    done = 0,
    skipped = 0,
    pending = 0,
  } = countBy(run.pointIds, getPointState);
  return {
    run,
    points,
    counts: {done, skipped, pending, total: run.pointIds.length},
  };
}

export function listPendingPoints(points: RunPoint[]): RunPoint[] {
  return points.filter(({state}) => state === 'pending');
}

export function listPendingAssetPoints(
  points: RunPoint[],
  assetId: string,
): RunPoint[] {
  return listPendingPoints(points).filter(({asset}) => asset.id === assetId);
}

function findLastMeasuredPoint(points: RunPoint[]): RunPoint | undefined {
  return maxBy(points, ({reading}) =>
    reading ? Date.parse(reading.takenAt) : undefined,
  );
}

/**
 * Returns the first pending point after `afterIndex`, wrapping to the start of the run.
 * By default the search starts at the point that was measured last.
 */
export function findNextPoint(
  points: RunPoint[],
  afterIndex = findLastMeasuredPoint(points)?.index ?? -1,
): RunPoint | null {
  const pendingPoints = listPendingPoints(points);
  return (
    pendingPoints.find(({index}) => index > afterIndex) ??
    pendingPoints[0] ??
    null
  );
}

/** Returns the speed typed today for the last capture on the same asset and nominal speed. */
export function findTypedRpm(
  points: RunPoint[],
  target: Pick<TreePoint, 'point' | 'asset'>,
  now: Date,
): number | null {
  const nominalRpm = getMachineData(target.point, target.asset).rpm;
  const reading = findLastMeasuredPoint(
    points.filter(
      ({point, asset}) =>
        point.technique === 'vibration' &&
        asset.id === target.asset.id &&
        getMachineData(point, asset).rpm === nominalRpm,
    ),
  )?.reading;
  return reading?.metrics?.rpmSource === 'typed' &&
    isSameDay(reading.takenAt, now)
    ? reading.metrics.rpm
    : null;
}

/** True if a run may save the capture without a review. */
export function isGoodCapture(
  reading: Pick<Reading, 'status' | 'qualityFlags' | 'findings'>,
): boolean {
  return (
    reading.status === 'ok' &&
    reading.qualityFlags.length === 0 &&
    listActiveFindings(reading.findings).length === 0
  );
}

/** In the order of a run's summary. */
export const RUN_OUTCOMES = [
  'newAlarm',
  'alarm',
  'warning',
  'skipped',
  'pending',
  'measured',
] as const;
export type RunOutcome = (typeof RUN_OUTCOMES)[number];

export function getRunOutcome({state, reading}: RunPoint): RunOutcome {
  if (state !== 'done') {
    return state;
  }
  if (!reading || reading.exclusionReason || reading.status === 'ok') {
    return 'measured';
  }
  return reading.status === 'alarm' && reading.previousStatus !== 'alarm'
    ? 'newAlarm'
    : reading.status;
}
