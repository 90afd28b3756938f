import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space of the parent. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  grow,
  style,
  ...props
}: Props): ReactElement {
  const spacing = gap === 'none' ? undefined : {gap: SPACING[gap]};
  return <View style={[spacing, grow && styles.grow, style]} {...props} />;
}

export function Row({
  wrap,
  style,
  ...props
}: Props & {wrap?: boolean}): ReactElement {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
