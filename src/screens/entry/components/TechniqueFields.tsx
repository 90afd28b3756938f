import Bluetooth from 'lucide-react-native/icons/bluetooth';
import {useState, type ComponentType, type ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/ui';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import {
  CONDITIONS,
  NON_NEGATIVE_RANGE,
  TEMPERATURE_RANGE,
} from '../../../domain/manualReading';
import type {Point, Technique} from '../../../domain/records';
import {createPlainUnit} from '../../../domain/units';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import type {ManualEntry} from '../../../operations/saveManualReading';
import {FormSegmentedField, FormTextField} from '../../shared/form/fields';
import {FormNumberField} from '../../shared/form/NumberField';
import {ThermometerSheet} from './ThermometerSheet';

interface Props {
  point: Point;
}

function TemperatureFields({point}: Props) {
  const {t} = useTranslation();
  const form = useForm<ManualEntry>();
  const unit = useMeasurementFormat().getUnit(point);
  const [isReading, setIsReading] = useState(false);
  return (
    <>
      <FormNumberField
        name="value"
        label={t('common.technique.temperature')}
        unit={unit}
        range={TEMPERATURE_RANGE}
      />
      <Button
        variant="tinted"
        icon={Bluetooth}
        label={t('entry.readThermometer')}
        onPress={() => setIsReading(true)}
      />
      <FormNumberField
        isOptional
        name="referenceTemperature"
        label={t('entry.reference')}
        hint={t('entry.referenceHint')}
        unit={unit}
        range={TEMPERATURE_RANGE}
      />
      {isReading && (
        <ThermometerSheet
          onClose={() => setIsReading(false)}
          onRead={probe => {
            form.change('value', probe.value);
            form.change('probe', probe);
          }}
        />
      )}
    </>
  );
}

function VisualFields() {
  const {t} = useTranslation();
  return (
    <>
      <FormSegmentedField
        name="passed"
        label={t('entry.result')}
        options={[
          {value: true, label: t('common.pass')},
          {value: false, label: t('common.fail')},
        ]}
      />
      <FormSegmentedField
        name="condition"
        label={t('entry.condition')}
        hint={t('entry.conditionHint')}
        options={CONDITIONS.map(value => ({value, label: String(value)}))}
      />
    </>
  );
}

function ProcessFields({point}: Props) {
  const {t} = useTranslation();
  return (
    <FormNumberField
      name="value"
      label={t('entry.value')}
      unit={createPlainUnit(point.unit)}
    />
  );
}

function LubricationFields() {
  const {t} = useTranslation();
  return (
    <>
      <FormNumberField
        isOptional
        name="greaseGrams"
        label={t('entry.grease')}
        unit={createPlainUnit('g')}
        range={NON_NEGATIVE_RANGE}
      />
      <FormTextField
        isOptional
        name="oilType"
        label={t('entry.oilType')}
        maxLength={MAX_LENGTHS.name}
      />
    </>
  );
}

function OilFields({point}: Props) {
  const {t} = useTranslation();
  // The limits apply to water, so an entry without it would clear an alarm.
  const hasLimits = point.warn !== null || point.alarm !== null;
  return (
    <>
      <FormNumberField
        isOptional={!hasLimits}
        name="waterPpm"
        label={t('entry.water')}
        unit={createPlainUnit('ppm')}
        range={NON_NEGATIVE_RANGE}
      />
      <FormNumberField
        isOptional
        name="viscosityCst"
        label={t('entry.viscosity')}
        unit={createPlainUnit('cSt')}
        range={NON_NEGATIVE_RANGE}
      />
      <FormTextField
        isOptional
        name="isoCode"
        label={t('entry.isoCode')}
        hint={t('entry.isoCodeHint')}
        autoCorrect={false}
        maxLength={MAX_LENGTHS.code}
      />
    </>
  );
}

const FIELDS_BY_TECHNIQUE: Record<Technique, ComponentType<Props> | null> = {
  vibration: null,
  temperature: TemperatureFields,
  visual: VisualFields,
  process: ProcessFields,
  lubrication: LubricationFields,
  oil: OilFields,
};

export function TechniqueFields({point}: Props): ReactElement | null {
  const Fields = FIELDS_BY_TECHNIQUE[point.technique];
  return Fields && <Fields point={point} />;
}
