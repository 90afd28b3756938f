import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADII} from '../../theme';
import type {LucideIcon} from './Icon';
import {ListRow} from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be hit with a glove. */
export function SwitchRow({value, onChange, ...props}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  trackOn: {backgroundColor: colors.brand, alignItems: 'flex-end'},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
