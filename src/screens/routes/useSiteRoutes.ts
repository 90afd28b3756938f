import sortBy from 'lodash/sortBy';
import type {RunDetails} from '../../database/routeRuns';
import {getSiteRoutes, type RouteEntry} from '../../database/routes';
import {getDaysUntilDue} from '../../domain/routes';
import {useLiveQuery, type AsyncResult} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';

export interface ScheduledRoute extends RouteEntry {
  /** Null for a route whose points have all been deleted, which is never due. */
  daysUntilDue: number | null;
}

export interface RouteSchedule {
  /** The most overdue first. */
  routes: ScheduledRoute[];
  activeRuns: RunDetails[];
}

export function scheduleRoute(entry: RouteEntry, now: Date): ScheduledRoute {
  return {
    ...entry,
    daysUntilDue:
      entry.pointCount === 0
        ? null
        : getDaysUntilDue(entry.route, entry.lastFinishedAt, now),
  };
}

export function isRouteDue({daysUntilDue}: ScheduledRoute): boolean {
  return daysUntilDue !== null && daysUntilDue <= 0;
}

export function useSiteRoutes(siteId: string): AsyncResult<RouteSchedule> {
  const {userId, clock} = useSession();
  const {data, ...result} = useLiveQuery(getSiteRoutes, siteId, userId);
  return {
    ...result,
    data: data && {
      activeRuns: data.activeRuns,
      routes: sortBy(
        data.entries.map(entry => scheduleRoute(entry, clock.getTime())),
        'daysUntilDue',
      ),
    },
  };
}
