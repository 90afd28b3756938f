import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Row, Surface} from '../../../components/ui';
import type {Point, Reading} from '../../../domain/records';
import {getMetricValue, listTrendMetrics} from '../../../domain/trend';
import {useMetricFormat} from '../useMetricFormat';

interface Props {
  point: Point;
  reading: Reading;
}

/** The values that a vibration reading stores besides its overall. */
export function VibrationDetails({point, reading}: Props): ReactElement | null {
  const {t} = useTranslation();
  const getMetricFormat = useMetricFormat(point);
  const metrics = listTrendMetrics('vibration', [reading]).filter(
    metric => metric !== 'overall',
  );
  if (metrics.length === 0) {
    return null;
  }
  return (
    <Surface
      title={t('point.measuredValues')}
      detail={reading.sensorId ?? undefined}>
      <Row wrap style={styles.grid}>
        {metrics.map(metric => {
          const {name, formatValue} = getMetricFormat(metric);
          return (
            <Column key={metric} accessible gap="none" style={styles.cell}>
              <AppText variant="secondary">{name}</AppText>
              <AppText variant="rowTitle">
                {formatValue(getMetricValue(reading, metric) ?? 0)}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'flex-end', justifyContent: 'space-between'},
  cell: {width: '47%'},
});
