import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  DetailGrid,
  Icon,
  Row,
  Surface,
} from '../../components/ui';
import {listCountedReadings} from '../../database/readings';
import {ASCENDING_LIMIT_NAMES} from '../../domain/limits';
import type {Point} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {useFormat} from '../../i18n/format';

/** The point's previous reading, its limits and where to find it. */
export function PointFacts({point}: {point: Point}): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const {formatReading, formatValue, getUnit} = useMeasurementFormat();
  const previous = useLiveQuery(listCountedReadings, point.id, 1).data?.[0];
  const limitDetails = ASCENDING_LIMIT_NAMES.map(name => {
    const limit = point[name];
    return (
      limit !== null && {
        label: t(`common.limit.${name}`),
        value: `${formatValue(limit, point)} ${getUnit(point).symbol}`.trim(),
      }
    );
  });
  return (
    <Surface>
      <DetailGrid
        details={[
          previous
            ? {
                label: formatRelativeDay(previous.takenAt),
                value: formatReading(previous, point),
              }
            : {label: t('entry.previous'), value: t('common.status.noData')},
          ...limitDetails,
        ]}
      />
      {point.locationNote ? (
        <Row gap="sm">
          <Icon icon={MapPin} color="textSecondary" size={18} />
          <Column grow>
            <AppText variant="secondary">{point.locationNote}</AppText>
          </Column>
        </Row>
      ) : null}
    </Surface>
  );
}
