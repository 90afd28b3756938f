import {CaptureScreen} from '../../screens/capture/CaptureScreen';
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

export const ROUTE_SCREENS: ScreenGroup<RouteParams> = {Capture: CaptureScreen};
