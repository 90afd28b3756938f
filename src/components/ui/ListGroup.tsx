import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '../../theme';
import {Divider, Surface} from './Surface';

/** A surface of a few rows with dividers between them. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <Surface style={styles.group}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Surface>
  );
}

interface SegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn as its part of a `ListGroup`. */
export function ListGroupSegment({
  isFirst,
  isLast,
  children,
}: SegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {paddingVertical: 0, gap: 0},
  segment: {backgroundColor: colors.surface, paddingHorizontal: SPACING.lg},
  first: {
    borderTopLeftRadius: RADII.surface,
    borderTopRightRadius: RADII.surface,
  },
  last: {
    borderBottomLeftRadius: RADII.surface,
    borderBottomRightRadius: RADII.surface,
    marginBottom: SPACING.md,
  },
}));
