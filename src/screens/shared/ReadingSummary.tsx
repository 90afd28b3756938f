import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LimitGauge} from '../../components/charts/LimitGauge';
import {AppText, Row, StatusBadge, Surface} from '../../components/ui';
import type {Point, Reading, Status} from '../../domain/records';
import {getReadingStatus} from '../../domain/status';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';

interface Props {
  point: Point;
  reading: Pick<Reading, 'overall' | 'fields'>;
  /** The status to show if the limits have changed since the reading was saved. */
  savedStatus?: Status;
  caption: string;
}

/** A reading's main value and its status against the point's current limits. */
export function ReadingSummary({
  point,
  reading,
  savedStatus,
  caption,
}: Props): ReactElement {
  const {formatValue, formatReading, getUnitLabel} = useMeasurementFormat();
  const {t} = useTranslation();
  const {overall} = reading;
  const currentStatus = getReadingStatus(overall, point);
  const status = savedStatus ?? currentStatus;
  const isNumeric = overall !== null && point.technique !== 'visual';
  return (
    <Surface style={styles.surface}>
      <Row wrap gap="xs">
        <Row gap="xs" wrap style={styles.value}>
          <AppText variant="value">
            {isNumeric
              ? formatValue(overall, point)
              : formatReading(reading, point)}
          </AppText>
          {isNumeric && (
            <AppText variant="secondary">{getUnitLabel(point)}</AppText>
          )}
        </Row>
        <StatusBadge status={status} />
      </Row>
      {overall !== null && <LimitGauge value={overall} limits={point} />}
      {status !== currentStatus && (
        <AppText variant="secondary">
          {t('point.currentStatus', {
            status: t(`common.status.${currentStatus}`),
          })}
        </AppText>
      )}
      <AppText variant="secondary">{caption}</AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: {gap: 6, paddingTop: 10},
  value: {flexGrow: 1, maxWidth: '100%', alignItems: 'baseline'},
});
