import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, FieldFrame, Surface} from '../../../components/ui';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import {getPointFields, type PointValues} from '../../../domain/pointValues';
import type {Axis, Node, Point} from '../../../domain/records';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {FormSegmentedField, FormTextField} from '../../shared/form/fields';
import {useFormValues} from '../useFormValues';
import {LimitFields} from './LimitFields';
import {VibrationFields} from './VibrationFields';

const AXES: Axis[] = ['H', 'V', 'A', 'none'];

function UnitField({point}: {point: Pick<Point, 'technique' | 'unit'>}) {
  const {t} = useTranslation();
  const {getUnitLabel} = useMeasurementFormat();
  const {technique} = point;
  if (technique === 'process') {
    return (
      <FormTextField
        name="unit"
        isOptional
        label={t('assets.unit')}
        hint={t('assets.processUnitHint')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.unit}
      />
    );
  }
  const isConvertible =
    technique === 'vibration' || technique === 'temperature';
  return (
    <FieldFrame
      label={t('assets.unit')}
      hint={isConvertible ? t('assets.convertibleUnitHint') : undefined}>
      <AppText variant="input">
        {technique === 'visual'
          ? t('assets.conditionScale')
          : getUnitLabel(point)}
      </AppText>
    </FieldFrame>
  );
}

interface Props {
  asset: Node;
  /** Only a new point has one: the technique of a stored point cannot change. */
  techniqueField?: ReactNode;
}

export function PointFormFields({asset, techniqueField}: Props): ReactElement {
  const {t} = useTranslation();
  const point = getPointFields(useFormValues<PointValues>());
  const isVibration = point.technique === 'vibration';
  return (
    <>
      <Surface>
        <FormTextField
          name="name"
          label={t('assets.name')}
          maxLength={MAX_LENGTHS.name}
        />
        {techniqueField}
        {isVibration && (
          <FormSegmentedField
            name="axis"
            label={t('assets.axis')}
            options={AXES.map(value => ({
              value,
              label: t(`assets.axes.${value}`),
            }))}
          />
        )}
        <UnitField point={point} />
        <FormTextField
          name="locationNote"
          isOptional
          label={t('assets.locationNote')}
          hint={t('assets.locationNoteHint')}
          maxLength={MAX_LENGTHS.shortText}
        />
      </Surface>
      <LimitFields point={point} />
      {isVibration && <VibrationFields asset={asset} />}
    </>
  );
}
