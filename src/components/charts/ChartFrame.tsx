import {useId, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  Line,
  Rect,
  Text,
  type TextProps,
} from 'react-native-svg';
import {SIZES, SPACING, TEXT_STYLES, useTheme} from '../../theme';
import {createScale, type Axis} from './axes';
import {ChartGestures, type ChartInteraction} from './ChartGestures';
import {estimateTextWidth, layOutTickLabels} from './labels';

const X_AXIS_HEIGHT = 22;
const RIGHT_MARGIN = 6;

export interface Plot {
  /** The width of the whole chart, margins included. */
  width: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** A `clipPath` value that cuts a trace off at the plot's edges. */
  clipPath: string;
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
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

interface Props {
  /** Describes the chart for screen readers. */
  summary: string;
  height: number;
  topMargin?: number;
  xAxis: Axis;
  yAxis: Axis;
  hasGrid?: boolean;
  interaction?: ChartInteraction;
  /** Drawn on a surface of its own, so that a change does not repaint the traces. */
  renderOverlay?: (plot: Plot) => ReactNode;
  children: (plot: Plot) => ReactNode;
}

/** Draws the grid and the tick labels, and gives its children the scales. */
export function ChartFrame({
  summary,
  height,
  topMargin = 8,
  xAxis,
  yAxis,
  hasGrid = true,
  interaction,
  renderOverlay,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  const clipId = useId();
  // The first render assumes a surface between the gutters.
  const [width, setWidth] = useState(
    Math.min(useWindowDimensions().width, SIZES.maxContentWidth) -
      4 * SPACING.lg,
  );
  const left =
    Math.max(...yAxis.ticks.map(({label}) => estimateTextWidth(label))) +
    SPACING.sm;
  const right = width - RIGHT_MARGIN;
  const bottom = height - X_AXIS_HEIGHT;
  const scaleX = createScale(xAxis, [left, right]);
  const scaleY = createScale(yAxis, [bottom, topMargin]);
  const plot = {
    width,
    left,
    right,
    top: topMargin,
    bottom,
    clipPath: `url(#${clipId})`,
    scaleX,
    scaleY,
  };
  const xTicks = layOutTickLabels(
    xAxis.ticks.map(tick => ({...tick, x: scaleX(tick.value)})),
    width,
  );

  const chart = (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{height}}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setWidth(layout.width)
      }>
      <Svg width={width} height={height} style={styles.layer}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect
              x={left}
              y={topMargin - 1}
              width={right - left}
              height={bottom - topMargin + 2}
            />
          </ClipPath>
        </Defs>
        {yAxis.ticks.map(({value, label}) => (
          <G key={value}>
            {hasGrid && (
              <Line
                x1={left}
                x2={right}
                y1={scaleY(value)}
                y2={scaleY(value)}
                stroke={colors.divider}
              />
            )}
            <ChartText x={left - 6} y={scaleY(value) + 4} textAnchor="end">
              {label}
            </ChartText>
          </G>
        ))}
        {xTicks.map(tick => (
          <ChartText
            key={tick.value}
            x={(tick.left + tick.right) / 2}
            y={height - 4}
            textAnchor="middle">
            {tick.label}
          </ChartText>
        ))}
        {children(plot)}
      </Svg>
      {renderOverlay && (
        <Svg width={width} height={height} style={styles.layer}>
          {renderOverlay(plot)}
        </Svg>
      )}
    </View>
  );
  return interaction ? (
    <ChartGestures
      {...interaction}
      domain={xAxis.domain}
      rangePx={[left, right]}>
      {chart}
    </ChartGestures>
  ) : (
    chart
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'none'},
});
