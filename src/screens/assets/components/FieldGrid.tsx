import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row, TEXT_SCALE} from '../../../components/ui';

/** Short fields, two to a row where they fit. */
export function FieldGrid({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wrap style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'flex-start'},
  cell: {
    flexGrow: 1,
    flexBasis: TEXT_SCALE > 1.3 ? '100%' : '40%',
    minWidth: 140,
  },
});
