import type {ReactElement} from 'react';
import {useFormState} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Row, StatusBadge} from '../../../components/ui';
import {getManualMeasurement} from '../../../domain/manualReading';
import type {Point} from '../../../domain/records';
import {getReadingStatus} from '../../../domain/status';
import type {ManualEntry} from '../../../operations/saveManualReading';

/** The status that the entered values would get. Nothing is shown until there is a value. */
export function EntryStatus({point}: {point: Point}): ReactElement | null {
  const {t} = useTranslation();
  const {values} = useFormState<ManualEntry>({subscription: {values: true}});
  const {overall} = getManualMeasurement(
    point.technique,
    values as ManualEntry,
  );
  if (
    overall === null ||
    Number.isNaN(overall) ||
    (point.technique === 'visual' && values?.passed === null)
  ) {
    return null;
  }
  return (
    <Row>
      <Column grow>
        <AppText variant="secondary">{t('entry.statusPreview')}</AppText>
      </Column>
      <StatusBadge status={getReadingStatus(overall, point)} />
    </Row>
  );
}
