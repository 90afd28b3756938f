import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, RADII} from '../../theme';
import {ListGroup} from './ListGroup';
import {Column, Row} from './Stack';

/** Grey shapes in the layout of a `ListGroup`. */
export function LoadingPlaceholder({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {range(rowCount).map(index => (
          <Row key={index} style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <Column gap="sm" grow>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {height: 62},
  shape: {backgroundColor: colors.neutralFill, borderRadius: RADII.tile},
  tile: {width: 40, height: 40},
  title: {width: '60%', height: 14},
  subtitle: {width: '35%', height: 10},
}));
