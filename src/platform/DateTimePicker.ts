import type {ComponentType} from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** The system's picker. It is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
