import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII} from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** A grey share after `progress`, for skipped items. */
  secondaryProgress?: number;
}

export function ProgressBar({
  label,
  progress,
  secondaryProgress = 0,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((progress + secondaryProgress) * 100)}
      style={styles.track}>
      <View style={[styles.primary, {width: `${progress * 100}%`}]} />
      <View
        style={[styles.secondary, {width: `${secondaryProgress * 100}%`}]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 8,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  primary: {backgroundColor: colors.brand},
  secondary: {backgroundColor: colors.outline},
}));
