import SystemPicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Modal,
  Platform,
  PlatformColor,
  StyleSheet,
  View,
} from 'react-native';
import type {DateTimePickerProps} from '../DateTimePicker';

/** iOS has only an inline picker, so it gets a modal with the system's own colours. */
function IosPicker({
  value,
  onConfirm,
  onCancel,
  confirmLabel,
  cancelLabel,
  ...props
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <Modal transparent animationType="slide" onRequestClose={onCancel}>
      <View
        style={[
          styles.sheet,
          {backgroundColor: PlatformColor('secondarySystemBackground')},
        ]}>
        <View style={styles.buttons}>
          <Button title={cancelLabel} onPress={onCancel} />
          <Button title={confirmLabel} onPress={() => onConfirm(selection)} />
        </View>
        <SystemPicker
          {...props}
          display="spinner"
          value={selection}
          onValueChange={(_, date) => setSelection(date)}
        />
      </View>
    </Modal>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'ios') {
    return <IosPicker {...props} />;
  }
  const {mode, value, minimumDate, maximumDate, onConfirm, onCancel} = props;
  return (
    <SystemPicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {marginTop: 'auto', alignItems: 'center', paddingBottom: 34},
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 8,
  },
});
