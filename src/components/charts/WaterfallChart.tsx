import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {createUnitAxis} from './axes';
import {ChartFrame} from './ChartFrame';
import {createAreaPath, createSeriesPath, type Series} from './paths';
import type {Interval} from './viewport';

const FREQUENCY_UNIT = {symbol: 'Hz', factor: 1};
const ROW_HEIGHT = 17;
const PEAK_HEIGHT_ROWS = 4.5;
const FRAME_HEIGHT = 30;
/** How far each trace lies to the right of the one in front, as a share of the frequency range. */
const SKEW_SHARE = 0.022;

export interface WaterfallTrace {
  label: string;
  series: Series;
}

interface Props {
  summary: string;
  /** Oldest first. The oldest is drawn in front, so that growing peaks hide nothing. */
  traces: WaterfallTrace[];
  intervalHz: Interval;
  /** The amplitude that all traces are scaled to. */
  maxAmplitude: number;
}

export function WaterfallChart({
  summary,
  traces,
  intervalHz,
  maxAmplitude,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {formatNumber} = useFormat();
  const [startHz, endHz] = intervalHz;
  const lastRow = traces.length - 1;
  const rowCount = lastRow + PEAK_HEIGHT_ROWS;
  const skewHz = SKEW_SHARE * endHz;
  return (
    <ChartFrame
      summary={summary}
      height={rowCount * ROW_HEIGHT + FRAME_HEIGHT}
      hasGrid={false}
      xAxis={{
        ...createUnitAxis([0, endHz], FREQUENCY_UNIT, formatNumber),
        domain: [0, endHz + lastRow * skewHz],
      }}
      yAxis={{
        domain: [0, rowCount],
        ticks: traces.map(({label}, row) => ({value: row, label})),
      }}>
      {({scaleX, scaleY, left}) =>
        traces
          .map(({series}, row) => {
            const scaleFrequency = (frequencyHz: number) =>
              scaleX(frequencyHz + row * skewHz);
            const scaleAmplitude = (amplitude: number) =>
              scaleY(
                row +
                  PEAK_HEIGHT_ROWS *
                    Math.min(1, amplitude / (maxAmplitude || 1)),
              );
            const path = createSeriesPath(
              series,
              [startHz + series.step, endHz],
              scaleFrequency,
              scaleAmplitude,
            );
            const rangePx: Interval = [
              scaleFrequency(startHz),
              scaleFrequency(endHz),
            ];
            return (
              <G key={row}>
                <Path
                  d={`M${left} ${scaleY(row)}H${rangePx[1]}`}
                  stroke={colors.divider}
                />
                <Path
                  d={createAreaPath(path, rangePx, scaleY(row))}
                  fill={colors.surface}
                />
                <Path
                  d={path}
                  fill="none"
                  stroke={colors.brand}
                  strokeWidth={row === lastRow ? 1.5 : 1.1}
                  strokeLinejoin="round"
                  opacity={0.5 + (0.5 * row) / lastRow}
                />
              </G>
            );
          })
          .reverse()
      }
    </ChartFrame>
  );
}
