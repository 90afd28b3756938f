import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  SegmentedControl,
  type ChoiceProps,
} from '../../../components/ui';
import type {FrequencyUnit} from '../useSpectrumFormat';
import type {SpectrumView} from '../useSpectrumView';

const CURSOR_MODES = ['single', 'harmonics', 'sidebands'] as const;

function OptionGroup<T>({hint, ...props}: ChoiceProps<T> & {hint?: string}) {
  return (
    <Column gap="xs">
      <AppText variant="control">{props.label}</AppText>
      <SegmentedControl {...props} />
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </Column>
  );
}

export function SpectrumOptions({view}: {view: SpectrumView}): ReactElement {
  const {t} = useTranslation();
  const {settings, updateSettings} = view;
  const hasSpeed = view.faultFrequencies.length > 0;
  const frequencyUnits: FrequencyUnit[] = hasSpeed
    ? ['hertz', 'cpm', 'orders']
    : ['hertz', 'cpm'];
  return (
    <Column gap="lg">
      <OptionGroup
        label={t('point.cursor')}
        hint={t(`point.cursorHint.${settings.cursorMode.kind}`)}
        options={CURSOR_MODES.map(value => ({
          value,
          label: t(`point.cursorMode.${value}`),
        }))}
        value={settings.cursorMode.kind}
        onChange={view.selectCursorMode}
      />
      <OptionGroup
        label={t('point.amplitude')}
        options={[
          {value: false, label: t('point.linear')},
          {value: true, label: t('point.logarithmic')},
        ]}
        value={settings.isLogarithmic}
        onChange={isLogarithmic => updateSettings({isLogarithmic})}
      />
      <OptionGroup
        label={t('point.frequency')}
        options={frequencyUnits.map(value => ({
          value,
          label: t(`point.frequencyUnit.${value}`),
        }))}
        value={settings.frequencyUnit}
        onChange={frequencyUnit => updateSettings({frequencyUnit})}
      />
    </Column>
  );
}
