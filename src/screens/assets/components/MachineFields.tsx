import Calculator from 'lucide-react-native/icons/calculator';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {AppText, Button} from '../../../components/ui';
import {BEARING_ORDER_NAMES, ORDER_RANGE} from '../../../domain/bearing';
import {RPM_RANGE} from '../../../domain/fieldLimits';
import {createPlainUnit} from '../../../domain/units';
import {FormNumberField} from '../../shared/form/NumberField';
import {BearingCalculatorDialog} from './BearingCalculatorDialog';
import {FieldGrid} from './FieldGrid';

/** Binds the form's `rpm`. */
export function SpeedField(props: {
  isOptional?: boolean;
  hint?: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <FormNumberField
      {...props}
      name="rpm"
      label={t('assets.runningSpeed')}
      unit={createPlainUnit(t('capture.rpmUnit'))}
      range={RPM_RANGE}
    />
  );
}

/** Binds the form's `bearing`, typed in or calculated from the geometry. */
export function BearingFields(): ReactElement {
  const {t} = useTranslation();
  const form = useForm();
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  return (
    <>
      <AppText variant="secondary">{t('assets.bearingHint')}</AppText>
      <FieldGrid>
        {BEARING_ORDER_NAMES.map(name => (
          <FormNumberField
            key={name}
            name={`bearing.${name}`}
            isOptional
            label={name.toUpperCase()}
            hint={t(`assets.orders.${name}`)}
            unit={createPlainUnit(`× ${t('capture.rpmUnit')}`)}
            range={ORDER_RANGE}
          />
        ))}
      </FieldGrid>
      <Button
        variant="tinted"
        icon={Calculator}
        label={t('assets.calculator.open')}
        onPress={() => setIsCalculatorOpen(true)}
      />
      {isCalculatorOpen && (
        <BearingCalculatorDialog
          onCancel={() => setIsCalculatorOpen(false)}
          onCalculate={bearing => {
            setIsCalculatorOpen(false);
            form.change('bearing', bearing);
          }}
        />
      )}
    </>
  );
}
