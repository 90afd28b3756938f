import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ConditionStatus} from '../../domain/status';
import {useTheme} from '../../theme';
import {createLinePath} from './paths';
import {STATUS_LINE_COLORS} from './statusColors';

const DOT_RADIUS = 3;
/** The smallest vertical span as a share of the largest value, so that scatter looks flat. */
const MIN_SPAN_SHARE = 0.4;

interface Props {
  /** Oldest first. */
  values: number[];
  status: ConditionStatus;
  width?: number;
  height?: number;
}

/** A small trend without axes for a list row. It draws nothing for fewer than two values. */
export function Sparkline({
  values,
  status,
  width = 56,
  height = 24,
}: Props): ReactElement | null {
  const color = useTheme().colors[STATUS_LINE_COLORS[status]];
  if (values.length < 2) {
    return null;
  }
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, MIN_SPAN_SHARE * Math.max(max, -min)) || 1;
  const vertices = values.map((value, index) => ({
    x: DOT_RADIUS + (index / (values.length - 1)) * (width - 2 * DOT_RADIUS),
    y:
      height / 2 -
      ((value - (min + max) / 2) / span) * (height - 2 * DOT_RADIUS),
  }));
  const {x, y} = vertices[vertices.length - 1];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={createLinePath(vertices)}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={x} cy={y} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
