import round from 'lodash/round';
import Diff from 'lucide-react-native/icons/diff';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {
  IconButton,
  TextInputField,
  type FieldFrameProps,
} from '../../../components/ui';
import {
  isInRange,
  QUANTITY_RANGE,
  type NumberRange,
} from '../../../domain/fieldLimits';
import {
  formatNumberInput,
  isAmbiguousNumber,
  parseNumber,
} from '../../../domain/numberInput';
import {createPlainUnit, type DisplayUnit} from '../../../domain/units';
import {useFormat} from '../../../i18n/format';
import {useBoundField} from './fields';

const NO_UNIT = createPlainUnit('');
const MAX_TEXT_LENGTH = 24;
const CONVERTED_DECIMALS = 4;
const MINUS_SIGN_PATTERN = /^\s*[-−]/;

interface NumberRules {
  /** In the stored unit. */
  range?: NumberRange;
  unit?: DisplayUnit;
  isInteger?: boolean;
  isOptional?: boolean;
}

interface SharedProps extends NumberRules, Omit<FieldFrameProps, 'error'> {
  placeholder?: string;
  autoFocus?: boolean;
}

interface Props extends SharedProps {
  /** In the stored unit. Null is an empty field or a sign alone, and NaN is text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  onBlur?: () => void;
  error?: string;
}

export function useNumberValidator({
  range = QUANTITY_RANGE,
  unit = NO_UNIT,
  isInteger,
  isOptional,
}: NumberRules): (value: number | null | undefined) => string | undefined {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  return value => {
    if (value == null) {
      return isOptional ? undefined : t('common.form.required');
    }
    if (Number.isNaN(value)) {
      return t('common.form.notANumber');
    }
    if (!isInRange(value, range)) {
      const [min, max] = [range.min, range.max].map(limit =>
        formatNumber(unit.toDisplay(limit)),
      );
      return t('common.form.outOfRange', {min, max});
    }
    return isInteger && !Number.isInteger(value)
      ? t('common.form.notAnInteger')
      : undefined;
  };
}

/** Shows `value` in `unit`. A value that the user does not edit is never converted back. */
export function NumberField({
  value,
  onChange,
  unit = NO_UNIT,
  range = QUANTITY_RANGE,
  isInteger,
  hint,
  ...props
}: Props): ReactElement {
  const {t} = useTranslation();
  const {language, formatNumber} = useFormat();
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
  } | null>(null);

  function formatValue() {
    if (value === null || Number.isNaN(value)) {
      return '';
    }
    const displayValue = unit.toDisplay(value);
    return formatNumberInput(
      displayValue === value ? value : round(displayValue, CONVERTED_DECIMALS),
      language,
    );
  }

  const isTyped = typed !== null && Object.is(typed.value, value);
  const text = isTyped ? typed.text : formatValue();

  function handleChangeText(nextText: string) {
    const isEmpty = nextText.replace(MINUS_SIGN_PATTERN, '').trim() === '';
    const nextValue = isEmpty
      ? null
      : unit.toStored(parseNumber(nextText, language) ?? NaN);
    setTyped({text: nextText, value: nextValue});
    onChange(nextValue);
  }

  function toggleSign() {
    handleChangeText(
      MINUS_SIGN_PATTERN.test(text)
        ? text.replace(MINUS_SIGN_PATTERN, '')
        : `-${text}`,
    );
    if (value === null) {
      input.current?.focus();
    }
  }

  const understoodValue =
    isTyped && isAmbiguousNumber(text) ? parseNumber(text, language) : null;
  return (
    <TextInputField
      {...props}
      ref={input}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      maxLength={MAX_TEXT_LENGTH}
      suffix={unit.symbol}
      value={text}
      onChangeText={handleChangeText}
      hint={
        understoodValue === null
          ? hint
          : t('common.form.readAs', {value: formatNumber(understoodValue)})
      }
      // Decimal keypads have no minus key.
      accessory={
        range.min < 0 && (
          <IconButton
            variant="plain"
            icon={Diff}
            label={`${t('common.form.toggleSign')}, ${props.label}`}
            onPress={toggleSign}
          />
        )
      }
    />
  );
}

/** The form's value is a number in the stored unit, or null. */
export function FormNumberField({
  name,
  ...props
}: SharedProps & {name: string}): ReactElement {
  const field = useBoundField<number | null>(name, useNumberValidator(props));
  return <NumberField {...props} {...field} value={field.value ?? null} />;
}
