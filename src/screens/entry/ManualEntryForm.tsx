import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../components/ui';
import type {PointContext} from '../../database/tree';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import {
  EMPTY_MANUAL_VALUES,
  hasMeasurement,
  parseIsoCode,
} from '../../domain/manualReading';
import type {Reading} from '../../domain/records';
import {useSession} from '../../hooks/useSession';
import {joinParts} from '../../i18n/format';
import {
  saveManualReading,
  type ManualEntry,
} from '../../operations/saveManualReading';
import {FormTextField} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {PointFacts} from '../shared/PointFacts';
import {EntryStatus} from './components/EntryStatus';
import {PhotoField} from './components/PhotoField';
import {TakenAtField} from './components/TakenAtField';
import {TechniqueFields} from './components/TechniqueFields';

const EMPTY_ENTRY: ManualEntry = {
  ...EMPTY_MANUAL_VALUES,
  takenAt: null,
  photo: null,
  probe: null,
};

interface Props {
  pointContext: PointContext;
  routeRunId: string | null;
  subtitle?: string;
  submitLabel?: string;
  secondaryButton?: ReactNode;
  onSaved: (reading: Reading) => void;
}

/** The whole entry screen of any technique but vibration. */
export function ManualEntryForm({
  pointContext: {point, asset},
  routeRunId,
  subtitle,
  ...props
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {technique} = point;

  function validateEntry(entry: ManualEntry) {
    if (entry.isoCode.trim() !== '' && parseIsoCode(entry.isoCode) === null) {
      return {isoCode: t('entry.isoCodeInvalid')};
    }
    if (
      (technique === 'oil' || technique === 'lubrication') &&
      !hasMeasurement(technique, entry)
    ) {
      return {
        [technique === 'oil' ? 'waterPpm' : 'greaseGrams']:
          t('entry.valueMissing'),
      };
    }
  }

  return (
    <FormScreen
      key={point.id}
      title={point.name}
      subtitle={
        subtitle ?? joinParts([asset.name, t(`common.technique.${technique}`)])
      }
      initialValues={EMPTY_ENTRY}
      validate={validateEntry}
      onSubmit={entry => saveManualReading(session, point, routeRunId, entry)}
      {...props}>
      <PointFacts point={point} />
      <Surface>
        <TechniqueFields point={point} />
        <EntryStatus point={point} />
      </Surface>
      <Surface>
        <FormTextField
          isOptional
          multiline
          name="notes"
          label={t('entry.notes')}
          maxLength={MAX_LENGTHS.longText}
        />
        <PhotoField
          label={t(
            technique === 'temperature' ? 'entry.thermalImage' : 'entry.photo',
          )}
        />
        <TakenAtField />
      </Surface>
    </FormScreen>
  );
}
