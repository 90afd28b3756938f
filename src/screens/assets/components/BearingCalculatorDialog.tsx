import type {ReactElement} from 'react';
import {Form} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AlertDialog} from '../../../components/ui';
import {
  computeBearingOrders,
  CONTACT_ANGLE_RANGE,
  DIAMETER_RANGE,
  ELEMENT_COUNT_RANGE,
  isGeometryPossible,
  type BearingGeometry,
} from '../../../domain/bearing';
import type {Bearing} from '../../../domain/records';
import {createPlainUnit} from '../../../domain/units';
import {FormNumberField} from '../../shared/form/NumberField';

const INITIAL_VALUES = {contactAngleDegrees: 0};
const DEGREES = createPlainUnit('°');

interface Props {
  onCalculate: (bearing: Bearing) => void;
  onCancel: () => void;
}

export function BearingCalculatorDialog({
  onCalculate,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();

  function validateGeometry(geometry: BearingGeometry) {
    const isFilledIn = geometry.elementCount && geometry.pitchDiameter;
    return isFilledIn && !isGeometryPossible(geometry)
      ? {elementDiameter: t('assets.calculator.impossible')}
      : undefined;
  }

  return (
    <Form<BearingGeometry>
      initialValues={INITIAL_VALUES}
      validate={validateGeometry}
      onSubmit={geometry => onCalculate(computeBearingOrders(geometry))}
      subscription={{}}>
      {({form}) => (
        <AlertDialog
          title={t('assets.calculator.title')}
          message={t('assets.calculator.hint')}
          confirmLabel={t('assets.calculator.calculate')}
          onConfirm={form.submit}
          onCancel={onCancel}>
          <FormNumberField
            name="elementCount"
            isInteger
            label={t('assets.calculator.elementCount')}
            range={ELEMENT_COUNT_RANGE}
          />
          <FormNumberField
            name="elementDiameter"
            label={t('assets.calculator.elementDiameter')}
            range={DIAMETER_RANGE}
          />
          <FormNumberField
            name="pitchDiameter"
            label={t('assets.calculator.pitchDiameter')}
            range={DIAMETER_RANGE}
          />
          <FormNumberField
            name="contactAngleDegrees"
            label={t('assets.calculator.contactAngle')}
            unit={DEGREES}
            range={CONTACT_ANGLE_RANGE}
          />
        </AlertDialog>
      )}
    </Form>
  );
}
