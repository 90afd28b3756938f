import {useId, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientStops} from '../../theme';

interface Props {
  stops: GradientStops;
  direction?: 'vertical' | 'diagonal';
  radius?: number;
}

/** Fills its parent, behind the parent's other children. */
export function GradientFill({
  stops,
  direction = 'diagonal',
  radius = 0,
}: Props): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%" style={styles.fill}>
      <Defs>
        <LinearGradient
          id={id}
          x1="0"
          y1="0"
          x2={direction === 'diagonal' ? '1' : '0'}
          y2="1">
          {stops.map(([offset, color]) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={radius} fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', top: 0, left: 0},
});
