import type {ReactElement, ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {
  createLogAxis,
  createUnitAxis,
  createValueAxis,
  type AxisUnit,
} from './axes';
import {ChartFrame, type Plot} from './ChartFrame';
import type {ChartInteraction} from './ChartGestures';
import {ChartMarkers, MARKER_MARGIN, type ChartMarker} from './ChartMarkers';
import {createSeriesPath, getSeriesMax, type Series} from './paths';
import {isInInterval, type Interval} from './viewport';

export interface SpectrumValue {
  frequencyHz: number;
  amplitude: number;
}

interface Props {
  summary: string;
  height: number;
  series: Series;
  baseline: Series | null;
  intervalHz: Interval;
  /** Lines below it are drawn faintly and do not set the amplitude scale. */
  noiseEdgeHz: number;
  /** An interpolated peak can be taller than its lines, so the scale includes it. */
  peaks: SpectrumValue[];
  highlights: SpectrumValue[];
  markers: ChartMarker[];
  frequencyUnit: AxisUnit;
  amplitudeFactor: number;
  isLogarithmic: boolean;
  interaction: ChartInteraction;
  renderOverlay: (plot: Plot) => ReactNode;
}

export function SpectrumChart({
  series,
  baseline,
  intervalHz,
  noiseEdgeHz,
  peaks,
  highlights,
  markers,
  frequencyUnit,
  amplitudeFactor,
  isLogarithmic,
  ...frameProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const {formatNumber} = useFormat();
  const [startHz, endHz] = intervalHz;
  const edgeLineHz = Math.ceil(noiseEdgeHz / series.step) * series.step;
  const hasNoiseBand = edgeLineHz > startHz && edgeLineHz < endHz;
  const signalHz: Interval = hasNoiseBand ? [edgeLineHz, endHz] : intervalHz;
  const maxAmplitude = Math.max(
    getSeriesMax(series, signalHz),
    baseline ? getSeriesMax(baseline, signalHz) : 0,
    ...peaks
      .filter(peak => isInInterval(peak.frequencyHz, signalHz))
      .map(peak => peak.amplitude),
  );
  const yAxis = isLogarithmic
    ? createLogAxis(maxAmplitude, formatNumber, amplitudeFactor)
    : createValueAxis([0, maxAmplitude], formatNumber, amplitudeFactor);
  return (
    <ChartFrame
      {...frameProps}
      topMargin={MARKER_MARGIN}
      xAxis={createUnitAxis(intervalHz, frequencyUnit, formatNumber)}
      yAxis={yAxis}>
      {plot => {
        const {scaleX, scaleY} = plot;
        return (
          <>
            <ChartMarkers markers={markers} plot={plot} />
            <G clipPath={plot.clipPath} fill="none" strokeLinejoin="round">
              {baseline && (
                <Path
                  d={createSeriesPath(baseline, signalHz, scaleX, scaleY)}
                  stroke={colors.outline}
                  strokeWidth={4}
                  opacity={0.45}
                />
              )}
              {hasNoiseBand && (
                <Path
                  d={createSeriesPath(
                    series,
                    [startHz, edgeLineHz],
                    scaleX,
                    scaleY,
                  )}
                  stroke={colors.brand}
                  opacity={0.3}
                />
              )}
              <Path
                d={createSeriesPath(series, signalHz, scaleX, scaleY)}
                stroke={colors.brand}
                strokeWidth={1.4}
              />
            </G>
            {highlights
              .filter(peak => isInInterval(peak.frequencyHz, intervalHz))
              .map(({frequencyHz, amplitude}, index) => (
                <Circle
                  key={index}
                  cx={scaleX(frequencyHz)}
                  cy={Math.max(plot.top, scaleY(amplitude))}
                  r={9}
                  fill={colors.bearingMarker}
                  opacity={0.28}
                />
              ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
