import {useState, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {G, Line, Text, type TextProps} from 'react-native-svg';
import {SPACING, TEXT_STYLES, useTheme} from '../../theme';

export const TICK_CHARACTER_WIDTH = 6.6;

const X_AXIS_HEIGHT = 22;
const RIGHT_MARGIN = 6;

export interface Tick {
  value: number;
  label: string;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Plot extends PlotArea {
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
}

export interface Axis {
  domain: [number, number];
  ticks: Tick[];
}

export function ChartText(props: TextProps): ReactElement {
  return (
    <Text
      {...TEXT_STYLES.tick}
      fill={useTheme().colors.textSecondary}
      {...props}
    />
  );
}

function createScale([min, max]: [number, number], start: number, end: number) {
  return (value: number) =>
    start + ((value - min) / (max - min)) * (end - start);
}

interface Props {
  /** Describes the chart for screen readers. */
  summary: string;
  height: number;
  topMargin?: number;
  xAxis: Axis;
  yAxis: Axis;
  children: (plot: Plot) => ReactNode;
}

/** Draws the grid and the tick labels, and gives its children the scales. */
export function ChartFrame({
  summary,
  height,
  topMargin = 8,
  xAxis,
  yAxis,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  // The first render assumes a surface between the gutters.
  const [width, setWidth] = useState(
    useWindowDimensions().width - 4 * SPACING.lg,
  );
  const labelLength = Math.max(...yAxis.ticks.map(tick => tick.label.length));
  const area = {
    left: labelLength * TICK_CHARACTER_WIDTH + SPACING.sm,
    right: width - RIGHT_MARGIN,
    top: topMargin,
    bottom: height - X_AXIS_HEIGHT,
  };
  const scaleX = createScale(xAxis.domain, area.left, area.right);
  const scaleY = createScale(yAxis.domain, area.bottom, area.top);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{height}}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setWidth(layout.width)
      }>
      <Svg width={width} height={height}>
        {yAxis.ticks.map(({value, label}) => (
          <G key={value}>
            <Line
              x1={area.left}
              x2={area.right}
              y1={scaleY(value)}
              y2={scaleY(value)}
              stroke={colors.divider}
            />
            <ChartText x={area.left - 6} y={scaleY(value) + 4} textAnchor="end">
              {label}
            </ChartText>
          </G>
        ))}
        {xAxis.ticks.map(({value, label}) => (
          <ChartText
            key={value}
            x={Math.min(
              scaleX(value),
              width - (label.length * TICK_CHARACTER_WIDTH) / 2,
            )}
            y={height - 4}
            textAnchor="middle">
            {label}
          </ChartText>
        ))}
        {children({...area, scaleX, scaleY})}
      </Svg>
    </View>
  );
}
