import type {ReactElement} from 'react';
import {createThemedStyles, RADII, SHADOWS, type ColorName} from '../../theme';
import {Icon, type LucideIcon} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `raised` stands on the page, `filled` and `plain` on a surface. */
  variant?: 'raised' | 'filled' | 'plain';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'raised',
  color,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[variant]]} {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {backgroundColor: colors.surface, boxShadow: SHADOWS.surface},
  filled: {backgroundColor: colors.neutralFill},
  plain: {},
}));
