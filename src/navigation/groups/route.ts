import {CaptureScreen} from '../../screens/capture/CaptureScreen';
import {RouteDetailScreen} from '../../screens/routes/RouteDetailScreen';
import {RouteFormScreen} from '../../screens/routes/RouteFormScreen';
import {RouteRunScreen} from '../../screens/routes/RouteRunScreen';
import {RunPointScreen} from '../../screens/routes/RunPointScreen';
import type {ScreenGroup} from '../types';

export type RouteParams = {
  Capture: {pointId: string};
  RouteDetail: {routeId: string};
  /** Edits `routeId`, or creates a route in `siteId`. */
  RouteForm: {siteId: string; routeId?: string};
  RouteRun: {routeRunId: string};
  /** `startsCapture` is set by a button that itself says Capture. */
  RunPoint: {routeRunId: string; pointId: string; startsCapture: boolean};
};

export const ROUTE_SCREENS: ScreenGroup<RouteParams> = {
  Capture: CaptureScreen,
  RouteDetail: RouteDetailScreen,
  RouteForm: RouteFormScreen,
  RouteRun: RouteRunScreen,
  RunPoint: RunPointScreen,
};
