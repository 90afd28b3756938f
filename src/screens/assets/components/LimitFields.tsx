import {useState, type ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AppText, Surface} from '../../../components/ui';
import {
  LIMIT_RANGES,
  supportsLowLimits,
  type IsoPreset,
  type LimitName,
} from '../../../domain/limits';
import type {Point} from '../../../domain/records';
import type {Limits} from '../../../domain/status';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {FormNumberField} from '../../shared/form/NumberField';
import {useFormValues} from '../useFormValues';
import {FieldGrid} from './FieldGrid';
import {IsoPresetField} from './IsoPresetField';

function PresetPicker() {
  const {t} = useTranslation();
  const form = useForm<Limits>();
  const {warn, alarm} = useFormValues<Limits>();
  // Two presets have the same limits, so the choice cannot be derived from the values.
  const [preset, setPreset] = useState<IsoPreset | null>(null);

  function applyPreset(nextPreset: IsoPreset) {
    setPreset(nextPreset);
    form.batch(() => {
      form.change('warn', nextPreset.warn);
      form.change('alarm', nextPreset.alarm);
    });
  }

  return (
    <IsoPresetField
      label={t('assets.isoPreset')}
      placeholder={t('assets.chooseMachineClass')}
      value={preset?.warn === warn && preset.alarm === alarm ? preset : null}
      onChange={applyPreset}
    />
  );
}

interface Props {
  point: Pick<Point, 'technique' | 'unit'>;
  hasLowLimits?: boolean;
}

/** Binds the form's `warn`, `alarm`, `lowWarn` and `lowAlarm`, in the stored unit. */
export function LimitFields({
  point,
  hasLowLimits = supportsLowLimits(point.technique),
}: Props): ReactElement {
  const {t} = useTranslation();
  const {getUnit, getUnitLabel} = useMeasurementFormat();
  const isVibration = point.technique === 'vibration';
  const names: LimitName[] = hasLowLimits
    ? ['warn', 'alarm', 'lowWarn', 'lowAlarm']
    : ['warn', 'alarm'];
  return (
    <Surface
      title={t('assets.limits')}
      detail={isVibration ? getUnitLabel(point) : undefined}>
      {isVibration && <PresetPicker />}
      <FieldGrid>
        {names.map(name => (
          <FormNumberField
            key={name}
            name={name}
            isOptional
            label={t(`common.limit.${name}`)}
            unit={getUnit(point)}
            range={LIMIT_RANGES[point.technique]}
          />
        ))}
      </FieldGrid>
      <AppText variant="secondary">
        {t(`assets.limitHints.${point.technique}`)}{' '}
        {t(hasLowLimits ? 'assets.lowLimitsHint' : 'assets.noLimitsHint')}
      </AppText>
    </Surface>
  );
}
