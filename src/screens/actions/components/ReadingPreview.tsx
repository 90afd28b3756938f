import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {ApiError} from '../../../api/ApiError';
import {
  AppText,
  Icon,
  IconTile,
  Row,
  StatusBadge,
  TECHNIQUE_ICONS,
  Touchable,
} from '../../../components/ui';
import type {EvidenceEntry} from '../../../database/evidence';
import {getReadingStatus} from '../../../domain/status';
import {useSessionLoad} from '../../../hooks/useLiveQuery';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {useRetryAfterSync} from '../../../hooks/useRetryAfterSync';
import {ensureReading} from '../../../sync/olderReadings';
import {SPACING, useTheme} from '../../../theme';
import {ReadingValue} from './ReadingValue';

interface Props {
  readingId: string;
  entry: EvidenceEntry;
  name: string;
  style: StyleProp<ViewStyle>;
}

/** The value of an attached reading, which is downloaded if it is older than the offline data. */
export function ReadingPreview({
  readingId,
  entry: {reading, point},
  name,
  style,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatReading} = useMeasurementFormat();
  const navigation = useNavigation();
  const download = useSessionLoad(ensureReading, readingId);
  useRetryAfterSync(download);

  const isDeleted = reading
    ? reading.deletedAt !== null
    : download.error instanceof ApiError && download.error.status === 404;
  if (isDeleted || (!reading && download.error)) {
    return (
      <View style={[style, styles.notice]}>
        <Icon icon={isDeleted ? SearchX : CloudOff} color="textSecondary" />
        <AppText variant="label" color="textSecondary" align="center">
          {t(
            isDeleted
              ? 'actions.evidence.readingDeleted'
              : 'actions.photo.notDownloaded',
          )}
        </AppText>
      </View>
    );
  }
  if (!reading || !point) {
    return (
      <View style={[style, styles.notice]}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      </View>
    );
  }
  const status = getReadingStatus(reading.overall, point);
  return (
    <Touchable
      label={`${name}, ${formatReading(reading, point)}, ${t(`common.status.${status}`)}`}
      style={[style, styles.preview]}
      onPress={() => navigation.navigate('ReadingDetail', {readingId})}>
      <Row gap="xs" wrap style={styles.header}>
        <IconTile icon={TECHNIQUE_ICONS[point.technique]} size={36} />
        <StatusBadge status={status} />
      </Row>
      <ReadingValue reading={reading} point={point} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {justifyContent: 'space-between', gap: SPACING.sm},
  header: {justifyContent: 'space-between'},
  notice: {alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
});
