import Languages from 'lucide-react-native/icons/languages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FieldFrame,
  SectionHeader,
  SegmentedControl,
  SelectField,
  Surface,
  type ChoiceProps,
} from '../../../components/ui';
import {LANGUAGES, type Language} from '../../../domain/preferences';
import {updateSettings} from '../../../redux/settings/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/store';

const VELOCITY_UNITS = ['mm/s', 'in/s'] as const;
const TEMPERATURE_UNITS = ['°C', '°F'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

function SegmentedField<T>(props: ChoiceProps<T>) {
  return (
    <FieldFrame label={props.label}>
      <SegmentedControl {...props} />
    </FieldFrame>
  );
}

/** The settings that are stored on the phone and apply at once. */
export function PreferenceSections(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  return (
    <>
      <SectionHeader title={t('settings.units')} />
      <Surface>
        <SegmentedField
          label={t('settings.velocity')}
          options={VELOCITY_UNITS.map(value => ({value, label: value}))}
          value={settings.velocityUnit}
          onChange={velocityUnit => dispatch(updateSettings({velocityUnit}))}
        />
        <SegmentedField
          label={t('common.technique.temperature')}
          options={TEMPERATURE_UNITS.map(value => ({value, label: value}))}
          value={settings.temperatureUnit}
          onChange={temperatureUnit =>
            dispatch(updateSettings({temperatureUnit}))
          }
        />
      </Surface>
      <SectionHeader title={t('settings.display')} />
      <Surface>
        <SelectField<Language | null>
          label={t('settings.language')}
          icon={Languages}
          options={[
            {value: null, label: t('settings.deviceLanguage')},
            ...LANGUAGES.map(value => ({
              value,
              label: t('settings.languageName', {lng: value}),
            })),
          ]}
          value={settings.language}
          onChange={language => dispatch(updateSettings({language}))}
        />
        <SegmentedField
          label={t('settings.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={settings.theme}
          onChange={theme => dispatch(updateSettings({theme}))}
        />
      </Surface>
    </>
  );
}
