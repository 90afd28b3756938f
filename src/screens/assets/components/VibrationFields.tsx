import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../../components/ui';
import {
  FMAX_OPTIONS,
  getCaptureSettings,
  getMachineData,
  LINE_OPTIONS,
} from '../../../domain/capture';
import {getPointFields, type PointValues} from '../../../domain/pointValues';
import type {Node} from '../../../domain/records';
import {useFormat} from '../../../i18n/format';
import {FormSegmentedField} from '../../shared/form/fields';
import {useFormValues} from '../useFormValues';
import {FormSwitchRow} from './FormSwitchRow';
import {BearingFields, SpeedField} from './MachineFields';

/** The capture settings of a vibration point, and its own speed and bearing. */
export function VibrationFields({asset}: {asset: Node}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const values = useFormValues<PointValues>();
  const {rpm} = getMachineData(getPointFields(values), asset);
  const defaults = getCaptureSettings({fmax: null, lines: null}, rpm);
  const automaticOption = {value: null, label: t('assets.automatic')};
  const formatFmax = (fmax: number) =>
    t('capture.kilohertz', {value: fmax / 1000});
  return (
    <>
      <Surface title={t('assets.captureSettings')}>
        <FormSegmentedField<number | null>
          name="fmax"
          label={t('assets.fmax')}
          hint={t('assets.automaticHint', {value: formatFmax(defaults.fmax)})}
          options={[
            automaticOption,
            ...FMAX_OPTIONS.map(value => ({value, label: formatFmax(value)})),
          ]}
        />
        <FormSegmentedField<number | null>
          name="lines"
          label={t('assets.lines')}
          hint={t('assets.automaticHint', {value: defaults.lines})}
          options={[
            automaticOption,
            ...LINE_OPTIONS.map(value => ({value, label: String(value)})),
          ]}
        />
      </Surface>
      {asset.rpm !== null && (
        <Surface>
          <FormSwitchRow
            name="hasOwnMachineData"
            title={t('assets.ownMachineData')}
            subtitle={t('assets.ownMachineDataHint')}
          />
          {values.hasOwnMachineData && (
            <>
              <SpeedField
                isOptional
                hint={t('assets.ownSpeedHint', {rpm: formatNumber(asset.rpm)})}
              />
              <BearingFields />
            </>
          )}
        </Surface>
      )}
    </>
  );
}
