import {CaptureScreen} from '../../screens/capture/CaptureScreen';
import type {ScreenGroup} from '../types';

export type RouteParams = {
  Capture: {pointId: string};
};

export const ROUTE_SCREENS: ScreenGroup<RouteParams> = {Capture: CaptureScreen};
