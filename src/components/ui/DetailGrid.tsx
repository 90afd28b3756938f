import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme';
import {AppText} from './AppText';
import {Row} from './Stack';

export interface Detail {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled values, three to a row where they fit. Falsy entries are left out. */
export function DetailGrid({
  details,
}: {
  details: (Detail | false | null | undefined)[];
}): ReactElement {
  return (
    <Row wrap style={styles.grid}>
      {details.map(
        detail =>
          detail && (
            <View key={detail.label} accessible style={styles.cell}>
              <AppText variant="secondary">{detail.label}</AppText>
              <AppText variant="rowTitle" color={detail.color}>
                {detail.value}
              </AppText>
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'flex-start'},
  cell: {minWidth: '30%', maxWidth: '100%'},
});
