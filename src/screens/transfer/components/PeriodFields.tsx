import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, SegmentedControl, Surface} from '../../../components/ui';
import {useServices} from '../../../hooks/useServices';
import {DateField} from '../../shared/form/DateField';
import {createPeriod, type Period, type PeriodPreset} from '../period';

interface Props {
  presets: PeriodPreset[];
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFields({presets, period, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useServices().clock.getTime();
  return (
    <Surface title={t('transfer.period.title')}>
      <SegmentedControl
        label={t('transfer.period.title')}
        options={presets.map(preset => ({
          value: preset,
          label: t(`transfer.period.${preset}`),
        }))}
        value={period.preset}
        onChange={preset => onChange(createPeriod(preset, today))}
      />
      {period.preset !== 'all' && (
        <Row wrap>
          <View style={styles.date}>
            <DateField
              mode="date"
              label={t('transfer.period.from')}
              value={period.start}
              maximumDate={period.end}
              onChange={start => onChange({...period, preset: null, start})}
            />
          </View>
          <View style={styles.date}>
            <DateField
              mode="date"
              label={t('transfer.period.to')}
              value={period.end}
              minimumDate={period.start}
              maximumDate={today}
              onChange={end => onChange({...period, preset: null, end})}
            />
          </View>
        </Row>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  date: {flexGrow: 1, minWidth: 140},
});
