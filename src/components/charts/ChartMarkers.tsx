import type {ReactElement} from 'react';
import {Circle, Line} from 'react-native-svg';
import {useTheme, type ColorName} from '../../theme';
import {ChartText, type Plot} from './ChartFrame';
import {layOutMarkerLabels} from './labels';

/** The `topMargin` of a chart with markers. */
export const MARKER_MARGIN = 24;

export interface ChartMarker {
  value: number;
  label: string;
  color: ColorName;
}

function isInPlot(x: number, {left, right}: Plot): boolean {
  return x >= left - 0.5 && x <= right + 0.5;
}

/** Labelled vertical lines. Where labels compete for space, an earlier marker wins. */
export function ChartMarkers({
  markers,
  plot,
}: {
  markers: ChartMarker[];
  plot: Plot;
}): ReactElement {
  const {colors} = useTheme();
  const visibleMarkers = markers
    .map((marker, key) => ({...marker, key, x: plot.scaleX(marker.value)}))
    .filter(({x}) => isInPlot(x, plot));
  return (
    <>
      {visibleMarkers.map(({key, x, color}) => (
        <Line
          key={key}
          x1={x}
          x2={x}
          y1={16}
          y2={plot.bottom}
          stroke={colors[color]}
          strokeDasharray="2 3"
          opacity={0.8}
        />
      ))}
      {layOutMarkerLabels(visibleMarkers, plot.width).map(
        ({key, left, right, label, color}) => (
          <ChartText
            key={key}
            x={(left + right) / 2}
            y={11}
            textAnchor="middle"
            fill={colors[color]}>
            {label}
          </ChartText>
        ),
      )}
    </>
  );
}

interface CursorMarkProps {
  plot: Plot;
  value: number;
  amplitude: number;
  /** A harmonic or a sideband of the cursor. */
  isSecondary?: boolean;
}

export function CursorMark({
  plot,
  value,
  amplitude,
  isSecondary,
}: CursorMarkProps): ReactElement | null {
  const {colors} = useTheme();
  const x = plot.scaleX(value);
  if (!isInPlot(x, plot)) {
    return null;
  }
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={plot.top}
        y2={plot.bottom}
        stroke={colors.text}
        opacity={isSecondary ? 0.18 : 0.35}
      />
      <Circle
        cx={x}
        cy={Math.max(plot.top, plot.scaleY(amplitude))}
        r={isSecondary ? 3.5 : 5}
        fill={isSecondary ? colors.text : colors.surface}
        stroke={isSecondary ? colors.surface : colors.text}
        strokeWidth={isSecondary ? 1 : 2}
      />
    </>
  );
}
