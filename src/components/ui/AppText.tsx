import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {
  TEXT_STYLES,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';
import {MAX_TEXT_SCALE} from './textScale';

// Display sizes are already large, and at 200 % a value would not fit on a line.
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  value: 1.3,
  pageTitle: 1.5,
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  style,
  ...props
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? MAX_TEXT_SCALE}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
