import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import difference from 'lodash/difference';
import findLastIndex from 'lodash/findLastIndex';
import type {NumberRange} from './fieldLimits';
import type {Node, Route} from './records';
import type {TreePoint} from './tree';

export const INTERVAL_DAYS_RANGE: NumberRange = {min: 1, max: 3650};
export const MAX_ROUTE_POINT_COUNT = 5000;

/** Returns 0 on the due day and a negative count when overdue. A route without a run is due. */
export function getDaysUntilDue(
  {intervalDays}: Pick<Route, 'intervalDays'>,
  lastFinishedAt: string | null,
  now: Date,
): number {
  return lastFinishedAt === null
    ? 0
    : differenceInCalendarDays(addDays(lastFinishedAt, intervalDays), now);
}

/** Consecutive points of one asset. An asset that a route visits twice has two groups. */
export interface AssetGroup<T> {
  asset: Node;
  points: T[];
}

export function groupByAsset<T extends {asset: Node}>(
  points: T[],
): AssetGroup<T>[] {
  const groups: AssetGroup<T>[] = [];
  for (const point of points) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.asset.id === point.asset.id) {
      lastGroup.points.push(point);
    } else {
      groups.push({asset: point.asset, points: [point]});
    }
  }
  return groups;
}

/** Returns the `points` that `pointIds` names, in the order of `pointIds`. */
export function selectPoints<T extends {point: {id: string}}>(
  points: T[],
  pointIds: string[],
): T[] {
  const pointsById = new Map(points.map(entry => [entry.point.id, entry]));
  return pointIds.flatMap(id => pointsById.get(id) ?? []);
}

export function swapItems<T>(
  items: T[],
  firstIndex: number,
  secondIndex: number,
): T[] {
  const result = [...items];
  result[firstIndex] = items[secondIndex];
  result[secondIndex] = items[firstIndex];
  return result;
}

export function getPointIds(points: TreePoint[]): string[] {
  return points.map(({point}) => point.id);
}

/** Inserts each new point after its asset's last point, or at the end for a new asset. */
export function addRoutePoints(
  points: TreePoint[],
  addedPoints: TreePoint[],
): TreePoint[] {
  const result = [...points];
  for (const added of difference(addedPoints, points)) {
    const siblingIndex = findLastIndex(
      result,
      ({asset}) => asset.id === added.asset.id,
    );
    result.splice(
      siblingIndex < 0 ? result.length : siblingIndex + 1,
      0,
      added,
    );
  }
  return result;
}
