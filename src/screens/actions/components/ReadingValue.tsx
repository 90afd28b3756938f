import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Row} from '../../../components/ui';
import type {Point, Reading} from '../../../domain/records';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';

interface Props {
  reading: Reading;
  point: Point;
}

/** A reading's value in large type with its unit, or "Pass", "Fail" or "Logged". */
export function ReadingValue({reading, point}: Props): ReactElement {
  const {formatValue, formatReading, getUnitLabel} = useMeasurementFormat();
  if (reading.overall === null || point.technique === 'visual') {
    return <AppText variant="heading">{formatReading(reading, point)}</AppText>;
  }
  return (
    <Row gap="xs" wrap style={styles.value}>
      <AppText variant="heading">{formatValue(reading.overall, point)}</AppText>
      <AppText variant="secondary">{getUnitLabel(point)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({value: {alignItems: 'baseline', rowGap: 0}});
