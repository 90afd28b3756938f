import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Column, ListRow, StatusBadge} from '../../../components/ui';
import type {HistoryReading} from '../../../database/pointHistory';
import type {Point} from '../../../domain/records';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {joinParts, useFormat} from '../../../i18n/format';
import {SyncStateLabel} from '../../sync/components/SyncStateLabel';

interface Props {
  point: Point;
  reading: HistoryReading;
}

export function HistoryRow({point, reading}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const value = useMeasurementFormat().formatReading(reading, point);
  const {id, status, syncState} = reading;
  const isExcluded = reading.exclusionReason !== null;
  return (
    <ListRow
      hasChevron
      title={formatDateTime(reading.takenAt)}
      titleColor={isExcluded ? 'textSecondary' : 'text'}
      subtitle={joinParts([
        reading.offRoute
          ? t('point.offRoute')
          : (reading.routeName ?? t('point.onRoute')),
        point.baselineReadingId === id && t('point.baseline'),
        reading.qualityFlags.length > 0 && t('point.flagged'),
        isExcluded && t('point.excluded'),
      ])}
      trailing={
        <Column gap="xs" style={styles.badges}>
          {isExcluded ? (
            <Badge icon={EyeOff} label={value} />
          ) : (
            <StatusBadge status={status} label={value} />
          )}
          <SyncStateLabel syncState={syncState} />
        </Column>
      }
      trailingLabel={joinParts([
        value,
        !isExcluded && t(`common.status.${status}`),
        syncState !== 'synced' && t(`common.syncState.${syncState}`),
      ])}
      onPress={() => navigation.navigate('ReadingDetail', {readingId: id})}
    />
  );
}

const styles = StyleSheet.create({
  badges: {alignItems: 'flex-end', maxWidth: '100%'},
});
