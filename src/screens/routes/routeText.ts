import type {TFunction} from 'i18next';
import type {RouteEntry} from '../../database/routes';
import type {RunCounts} from '../../domain/routeRuns';
import {joinParts} from '../../i18n/format';

export function formatDueDate(daysUntilDue: number, t: TFunction): string {
  if (daysUntilDue === 0) {
    return t('routes.due.today');
  }
  return daysUntilDue < 0
    ? t('routes.due.late', {count: -daysUntilDue})
    : t('routes.due.upcoming', {count: daysUntilDue});
}

/** Returns "28 points · every 14 days". */
export function describeRoute(
  {route, pointCount}: RouteEntry,
  t: TFunction,
): string {
  return joinParts([
    t('common.pointCount', {count: pointCount}),
    t('routes.interval', {count: route.intervalDays}),
  ]);
}

/** Returns "18 done · 2 skipped · 22 left". */
export function describeRunCounts(
  {done, skipped, pending}: Omit<RunCounts, 'total'>,
  t: TFunction,
): string {
  return joinParts([
    t('routes.counts.done', {count: done}),
    skipped > 0 && t('routes.counts.skipped', {count: skipped}),
    pending > 0 && t('routes.counts.pending', {count: pending}),
  ]);
}
