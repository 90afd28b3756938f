import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import {AlertDialog} from '../../src/components/ui';
import type {DateTimePickerProps} from '../../src/platform/DateTimePicker';

export function BrowserDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
  confirmLabel,
}: DateTimePickerProps): ReactElement {
  const [texts, setTexts] = useState({
    date: format(value, 'yyyy-MM-dd'),
    time: format(value, 'HH:mm'),
  });
  return (
    <AlertDialog
      title={`System ${mode} picker`}
      confirmLabel={confirmLabel}
      isConfirmDisabled={texts[mode] === ''}
      onConfirm={() => onConfirm(new Date(`${texts.date}T${texts.time}`))}
      onCancel={onCancel}>
      <input
        type={mode}
        aria-label={mode}
        value={texts[mode]}
        onChange={event => setTexts({...texts, [mode]: event.target.value})}
      />
    </AlertDialog>
  );
}
