import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DetailGrid,
  Divider,
  FieldFrame,
  SegmentedControl,
  Surface,
} from '../../../components/ui';
import {
  FMAX_OPTIONS,
  LINE_OPTIONS,
  type CaptureSettings,
} from '../../../domain/capture';
import {RPM_RANGE} from '../../../domain/fieldLimits';
import {createPlainUnit} from '../../../domain/units';
import {useFormat} from '../../../i18n/format';
import {NumberField} from '../../shared/form/NumberField';

export interface CaptureOptions extends CaptureSettings {
  typedRpm: number | null;
}

interface Props {
  options: CaptureOptions;
  onChange: (options: CaptureOptions) => void;
  nominalRpm: number | null;
  rpmError: string | undefined;
}

export function CaptureSettingsPanel({
  options,
  onChange,
  nominalRpm,
  rpmError,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {fmax, lines, typedRpm} = options;
  return (
    <Surface title={t('capture.settings')}>
      <FieldFrame label={t('capture.fmax')}>
        <SegmentedControl
          label={t('capture.fmax')}
          options={FMAX_OPTIONS.map(value => ({
            value,
            label: t('capture.kilohertz', {value: value / 1000}),
          }))}
          value={fmax}
          onChange={value => onChange({...options, fmax: value})}
        />
      </FieldFrame>
      <FieldFrame label={t('capture.lines')}>
        <SegmentedControl
          label={t('capture.lines')}
          options={LINE_OPTIONS.map(value => ({value, label: String(value)}))}
          value={lines}
          onChange={value => onChange({...options, lines: value})}
        />
      </FieldFrame>
      {nominalRpm !== null && (
        <NumberField
          isOptional
          label={t('capture.todaysRpm')}
          hint={t('capture.todaysRpmHint')}
          error={rpmError}
          range={RPM_RANGE}
          unit={createPlainUnit(t('capture.rpmUnit'))}
          value={typedRpm}
          onChange={value => onChange({...options, typedRpm: value})}
        />
      )}
      <Divider />
      <DetailGrid
        details={[
          {
            label: t('capture.resolution'),
            value: `${formatNumber(fmax / lines)} Hz`,
          },
          {
            label: t('capture.duration'),
            value: `${formatNumber(lines / fmax)} s`,
          },
          nominalRpm !== null && {
            label: t('capture.speed'),
            value: t('common.rpm', {
              value: formatNumber(
                rpmError ? nominalRpm : (typedRpm ?? nominalRpm),
              ),
            }),
          },
        ]}
      />
    </Surface>
  );
}
