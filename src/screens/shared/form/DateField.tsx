import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  PickerField,
  type FieldFrameProps,
} from '../../../components/ui';
import {useServices} from '../../../hooks/useServices';
import {useFormat} from '../../../i18n/format';

interface Props extends FieldFrameProps {
  /** `date` keeps the value's time of day, and `time` keeps its day. */
  mode: 'date' | 'time';
  value: Date | null;
  onChange: (value: Date) => void;
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateField({
  mode,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...frameProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {locale, formatDate, formatTime} = useFormat();
  const {DateTimePicker, clock} = useServices();
  // Kept while the picker is open, since Android's dialog restarts when its value changes.
  const [initialDate, setInitialDate] = useState<Date | null>(null);
  return (
    <>
      <PickerField
        {...frameProps}
        icon={mode === 'date' ? Calendar : Clock}
        text={
          value && (mode === 'date' ? formatDate(value) : formatTime(value))
        }
        onPress={() => setInitialDate(value ?? clock.getTime())}
        accessory={
          value &&
          onClear && (
            <IconButton
              variant="filled"
              icon={X}
              label={`${t('common.clear')}, ${frameProps.label}`}
              onPress={onClear}
            />
          )
        }
      />
      {initialDate && (
        <DateTimePicker
          mode={mode}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={locale}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setInitialDate(null)}
          onConfirm={date => {
            setInitialDate(null);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
