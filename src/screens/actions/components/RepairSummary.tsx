import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Row,
  StatusBadge,
  Surface,
  Touchable,
} from '../../../components/ui';
import type {RepairResult} from '../../../database/actionDetails';
import type {Action, Point, Reading} from '../../../domain/records';
import {getReadingStatus} from '../../../domain/status';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {joinParts, useFormat} from '../../../i18n/format';
import {SPACING} from '../../../theme';
import {ReadingValue} from './ReadingValue';

interface ColumnProps {
  label: string;
  point: Point;
  reading: Reading | null;
}

function ReadingColumn({label, point, reading}: ColumnProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {formatReading} = useMeasurementFormat();
  const navigation = useNavigation();
  if (reading === null) {
    return (
      <View style={styles.column}>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="rowTitle" color="textSecondary">
          {t('actions.repair.notMeasured')}
        </AppText>
      </View>
    );
  }
  const status = getReadingStatus(reading.overall, point);
  return (
    <Touchable
      label={`${label}, ${formatReading(reading, point)}, ${t(`common.status.${status}`)}`}
      style={styles.column}
      onPress={() =>
        navigation.navigate('ReadingDetail', {readingId: reading.id})
      }>
      <AppText variant="secondary">
        {joinParts([label, formatDate(reading.takenAt)])}
      </AppText>
      <ReadingValue reading={reading} point={point} />
      <StatusBadge status={status} />
    </Touchable>
  );
}

interface Props {
  action: Action;
  repairResult: RepairResult | null;
}

/** The point's value before and after the repair, and the closing note. */
export function RepairSummary({
  action: {closingNote},
  repairResult,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (!repairResult && !closingNote) {
    return null;
  }
  return (
    <Surface
      title={t('actions.repair.title')}
      detail={repairResult?.point.name}>
      {repairResult && (
        <Row>
          <ReadingColumn
            label={t('actions.repair.before')}
            point={repairResult.point}
            reading={repairResult.before}
          />
          <Icon icon={ArrowRight} color="textSecondary" />
          <ReadingColumn
            label={t('actions.repair.after')}
            point={repairResult.point}
            reading={repairResult.after}
          />
        </Row>
      )}
      {closingNote ? (
        <Column gap="none">
          <AppText variant="secondary">
            {t('actions.field.closingNote')}
          </AppText>
          <AppText selectable>{closingNote}</AppText>
        </Column>
      ) : null}
    </Surface>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
});
