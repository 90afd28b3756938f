import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {
  FieldFrame,
  useFieldBoxStyles,
  type FieldFrameProps,
} from './FieldFrame';
import {Icon, type LucideIcon} from './Icon';
import {OptionSheet, type SheetOption} from './MenuSheet';
import {Row} from './Stack';
import {Touchable} from './Touchable';

interface PickerFieldProps extends FieldFrameProps {
  text: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  /** An icon button beside the field. */
  accessory?: ReactNode;
}

/** A field that shows a choice and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  accessory,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const shownText = text ?? placeholder ?? t('common.notSet');
  return (
    <FieldFrame {...frameProps}>
      <Row gap="sm">
        <Touchable
          label={`${frameProps.label}, ${shownText}`}
          onPress={onPress}
          style={[
            boxStyles.box,
            !!frameProps.error && boxStyles.invalid,
            styles.grow,
          ]}>
          {icon && <Icon icon={icon} />}
          <AppText
            variant="input"
            color={text === null ? 'textSecondary' : 'text'}
            style={styles.grow}>
            {shownText}
          </AppText>
          <Icon icon={ChevronDown} color="textSecondary" />
        </Touchable>
        {accessory}
      </Row>
    </FieldFrame>
  );
}

export interface SelectFieldProps<T> extends FieldFrameProps {
  options: readonly SheetOption<T>[];
  value: T | null;
  onChange: (value: T) => void;
  placeholder?: string;
  icon?: LucideIcon;
}

export function SelectField<T>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find(option => option.value === value)?.label ?? null;
  return (
    <>
      <PickerField text={text} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({grow: {flex: 1}});
