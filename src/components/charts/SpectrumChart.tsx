import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, G, Line, Path} from 'react-native-svg';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {createUnitAxis, createValueAxis} from './axes';
import {
  ChartFrame,
  ChartText,
  TICK_CHARACTER_WIDTH,
  type Plot,
} from './ChartFrame';
import {createSeriesPath} from './paths';

export interface SpectrumMarker {
  frequencyHz: number;
  label: string;
  kind: 'order' | 'bearing';
}

interface Props {
  amplitudes: Float64Array;
  resolutionHz: number;
  maxHz: number;
  markers: SpectrumMarker[];
  cursor?: {frequencyHz: number; amplitude: number};
}

/** Moves each label right until it is clear of the previous one. */
function layOutMarkers(markers: SpectrumMarker[], plot: Plot) {
  let nextFreeX = 0;
  return [...markers]
    .sort((first, second) => first.frequencyHz - second.frequencyHz)
    .map(marker => {
      const x = plot.scaleX(marker.frequencyHz);
      const width = marker.label.length * TICK_CHARACTER_WIDTH;
      const labelX = Math.max(x - width / 2, nextFreeX);
      nextFreeX = labelX + width + 3;
      return {...marker, x, labelX};
    });
}

export function SpectrumChart({
  amplitudes,
  resolutionHz,
  maxHz,
  markers,
  cursor,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber} = useFormat();
  const lastLine = Math.min(
    amplitudes.length - 1,
    Math.floor(maxHz / resolutionHz),
  );
  const maxAmplitude = Math.max(
    cursor?.amplitude ?? 0,
    ...amplitudes.subarray(0, lastLine + 1),
  );
  const visibleMarkers = markers.filter(marker => marker.frequencyHz <= maxHz);
  const summary = t('point.spectrumSummary', {
    max: formatNumber(maxHz),
    markers: visibleMarkers
      .map(
        marker => `${marker.label} ${formatNumber(marker.frequencyHz, 1)} Hz`,
      )
      .join(', '),
  });
  return (
    <ChartFrame
      summary={summary}
      height={190}
      topMargin={24}
      xAxis={createUnitAxis([0, maxHz], 'Hz', formatNumber)}
      yAxis={createValueAxis(0, maxAmplitude, formatNumber)}>
      {plot => (
        <>
          {layOutMarkers(visibleMarkers, plot).map(
            ({x, labelX, label, kind, frequencyHz}) => (
              <G key={`${label}@${frequencyHz}`}>
                <Line
                  x1={x}
                  x2={x}
                  y1={16}
                  y2={plot.bottom}
                  stroke={colors[`${kind}Marker`]}
                  strokeDasharray="2 3"
                />
                <ChartText x={labelX} y={11} fill={colors[`${kind}Marker`]}>
                  {label}
                </ChartText>
              </G>
            ),
          )}
          <Path
            d={createSeriesPath(
              amplitudes,
              [0, lastLine],
              line => plot.scaleX(line * resolutionHz),
              plot.scaleY,
            )}
            fill="none"
            stroke={colors.brand}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
          {cursor && (
            <Circle
              cx={plot.scaleX(cursor.frequencyHz)}
              cy={plot.scaleY(cursor.amplitude)}
              r={5}
              fill={colors.surface}
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}
