import {useNavigation} from '@react-navigation/native';
import type {Point} from '../../domain/records';

export function getMeasurementRoute({
  technique,
}: Pick<Point, 'technique'>): 'Capture' | 'ManualEntry' {
  return technique === 'vibration' ? 'Capture' : 'ManualEntry';
}

/** Returns a function that opens the screen for a reading outside a route run. */
export function useStartMeasurement(): (
  point: Pick<Point, 'id' | 'technique'>,
) => void {
  const navigation = useNavigation();
  return point =>
    navigation.navigate(getMeasurementRoute(point), {pointId: point.id});
}
