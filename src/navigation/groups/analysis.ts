import {PointDetailScreen} from '../../screens/point/PointDetailScreen';
import {ReadingDetailScreen} from '../../screens/point/ReadingDetailScreen';
import type {ScreenGroup} from '../types';

export type AnalysisParams = {
  PointDetail: {pointId: string};
  ReadingDetail: {readingId: string};
};

export const ANALYSIS_SCREENS: ScreenGroup<AnalysisParams> = {
  PointDetail: PointDetailScreen,
  ReadingDetail: ReadingDetailScreen,
};
