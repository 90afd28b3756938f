import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from './AppText';
import {TextButton} from './Button';
import {Row} from './Stack';

interface Props {
  title: string;
  detail?: string;
  action?: {label: string; onPress: () => void};
}

export function SectionHeader({title, detail, action}: Props): ReactElement {
  return (
    <Row style={action ? styles.withAction : styles.plain}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  plain: {marginTop: SPACING.sm},
  // The button's touch target overlaps the gaps, so both variants have the same height.
  withAction: {marginTop: -SPACING.xs, marginBottom: -SPACING.md, zIndex: 1},
  title: {flex: 1},
});
