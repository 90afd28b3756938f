import keyBy from 'lodash/keyBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/ui';
import {ISO_PRESETS, NO_LIMITS, type IsoPreset} from '../../../domain/limits';
import {STORED_UNITS} from '../../../domain/units';
import {useLimitsDescription} from '../useLimitsDescription';

const PRESETS_BY_ID = keyBy(ISO_PRESETS, 'id');

interface Props {
  label: string;
  placeholder: string;
  hint?: string;
  value: IsoPreset | null;
  onChange: (preset: IsoPreset) => void;
}

export function IsoPresetField({
  value,
  onChange,
  ...props
}: Props): ReactElement {
  const {t} = useTranslation();
  const describeLimits = useLimitsDescription();
  const options = ISO_PRESETS.map(preset => ({
    value: preset.id,
    label: t(`assets.isoPresets.${preset.id}`),
    description: describeLimits({
      ...NO_LIMITS,
      ...preset,
      technique: 'vibration',
      unit: STORED_UNITS.vibration,
    }),
  }));
  return (
    <SelectField
      {...props}
      options={options}
      value={value?.id ?? null}
      onChange={id => onChange(PRESETS_BY_ID[id])}
    />
  );
}
