/** Controls of the UI kit, bound to a field of the enclosing react-final-form form. */
import identity from 'lodash/identity';
import {useLayoutEffect, type ReactElement} from 'react';
import {useField, useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {
  FieldFrame,
  SegmentedControl,
  SelectField,
  TextInputField,
  type SelectFieldProps,
  type TextInputFieldProps,
} from '../../../components/ui';

export interface BoundField<T> {
  value: T;
  onChange: (value: T) => void;
  onBlur: () => void;
  /** Set once the user has left the field or tried to save. */
  error: string | undefined;
}

/** Unlike `useField`, this keeps empty text and null as they are. */
export function useBoundField<T>(
  name: string,
  validate?: (value: T) => string | undefined,
): BoundField<T> {
  const form = useForm();
  // `useField` resets a field that is not registered yet, which loses the value of a remounted one.
  useLayoutEffect(() => form.registerField(name, () => {}, {}), [form, name]);
  const {input, meta} = useField(name, {
    validate,
    parse: identity,
    format: identity,
    allowNull: true,
  });
  return {
    value: input.value,
    onChange: input.onChange,
    onBlur: () => input.onBlur(),
    error: meta.touched || meta.submitFailed ? meta.error : undefined,
  };
}

interface TextProps extends Omit<TextInputFieldProps, 'value' | 'error'> {
  name: string;
  maxLength: number;
}

/** Longer text gets an error and is not cut, so that pasted text is not lost. */
export function FormTextField({
  name,
  maxLength,
  ...props
}: TextProps): ReactElement {
  const {t} = useTranslation();
  const {onChange, ...field} = useBoundField<string>(name, (text = '') => {
    if (!props.isOptional && text.trim() === '') {
      return t('common.form.required');
    }
    return [...text].length > maxLength
      ? t('common.form.tooLong', {max: maxLength})
      : undefined;
  });
  return (
    <TextInputField
      {...props}
      {...field}
      value={field.value ?? ''}
      onChangeText={onChange}
    />
  );
}

type ChoiceProps<T> = Omit<
  SelectFieldProps<T>,
  'value' | 'onChange' | 'error'
> & {name: string};

function useChoiceField<T>({name, isOptional, options}: ChoiceProps<T>) {
  const {t} = useTranslation();
  return useBoundField<T>(name, value =>
    isOptional ||
    value != null ||
    options.some(option => option.value === value)
      ? undefined
      : t('common.form.required'),
  );
}

export function FormSegmentedField<T>(props: ChoiceProps<T>): ReactElement {
  const {value, onChange, error} = useChoiceField(props);
  return (
    <FieldFrame
      label={props.label}
      hint={props.hint}
      isOptional={props.isOptional}
      error={error}>
      <SegmentedControl
        label={props.label}
        options={props.options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

export function FormSelectField<T>(props: ChoiceProps<T>): ReactElement {
  const {value, onChange, error} = useChoiceField(props);
  return (
    <SelectField {...props} value={value} onChange={onChange} error={error} />
  );
}
