import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import type {Status} from '../../domain/records';
import type {Limits} from '../../domain/status';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {createTimeAxis, createValueAxis} from './axes';
import {ChartFrame} from './ChartFrame';
import {ChartMarkers, MARKER_MARGIN, type ChartMarker} from './ChartMarkers';
import {LIMIT_NAMES, LimitLines} from './LimitLines';
import {createLinePath, createSymbolPath, type SymbolShape} from './paths';
import {STATUS_LINE_COLORS} from './statusColors';
import type {Interval} from './viewport';

const MIN_SPAN_MS = 7 * 86_400_000;
const TIME_PADDING_SHARE = 0.02;
const VALUE_PADDING_SHARE = 0.12;
const TAP_RADIUS_PX = 24;
/** With more samples than this, plain dots would merge into the line. */
const MAX_DOT_COUNT = 60;

export interface TrendSample {
  id: string;
  timeMs: number;
  value: number;
  status: Status;
  shape: SymbolShape;
}

interface Props {
  summary: string;
  /** At least one, oldest first, in the same unit as `limits`. */
  samples: TrendSample[];
  limits: Limits | null;
  /** Events, with their time in epoch milliseconds. */
  markers: ChartMarker[];
  /** False for a quantity whose zero is arbitrary or far from its values. */
  includesZero: boolean;
  onPressSample: (id: string) => void;
}

function getTimeDomain(
  samples: TrendSample[],
  markers: ChartMarker[],
): Interval {
  const endMs = Math.max(
    samples[samples.length - 1].timeMs,
    ...markers.map(({value}) => value),
  );
  const startMs = Math.min(samples[0].timeMs, endMs - MIN_SPAN_MS);
  const paddingMs = TIME_PADDING_SHARE * (endMs - startMs);
  return [startMs - paddingMs, endMs + paddingMs];
}

function getValueDomain({samples, limits, includesZero}: Props): Interval {
  const values = [
    minBy(samples, 'value')?.value,
    maxBy(samples, 'value')?.value,
    ...LIMIT_NAMES.map(name => limits?.[name]),
    includesZero ? 0 : null,
  ].flatMap(value => value ?? []);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = VALUE_PADDING_SHARE * (max - min || Math.abs(max) || 1);
  return [min >= 0 ? Math.max(0, min - padding) : min - padding, max + padding];
}

export function TrendChart(props: Props): ReactElement {
  const {summary, samples, limits, markers, onPressSample} = props;
  const {colors} = useTheme();
  const format = useFormat();
  const latest = samples[samples.length - 1];
  // One path per status and shape keeps the number of native views small.
  const symbolGroups = groupBy(
    samples.filter(
      sample =>
        samples.length <= MAX_DOT_COUNT ||
        sample.shape !== 'circle' ||
        sample === latest,
    ),
    ({status, shape}) => `${status}:${shape}`,
  );

  function handleTap(timeMs: number, msPerPx: number) {
    const getDistancePx = (sample: TrendSample) =>
      Math.abs(sample.timeMs - timeMs) / msPerPx;
    const nearest = minBy(samples, getDistancePx);
    if (nearest && getDistancePx(nearest) <= TAP_RADIUS_PX) {
      onPressSample(nearest.id);
    }
  }

  return (
    <ChartFrame
      summary={summary}
      height={190}
      topMargin={markers.length > 0 ? MARKER_MARGIN : undefined}
      xAxis={createTimeAxis(getTimeDomain(samples, markers), format)}
      yAxis={createValueAxis(getValueDomain(props), format.formatNumber)}
      interaction={{name: 'trend', onTap: handleTap}}>
      {plot => {
        const getVertex = ({timeMs, value}: TrendSample) => ({
          x: plot.scaleX(timeMs),
          y: plot.scaleY(value),
        });
        const trace = samples.map(getVertex);
        return (
          <>
            {limits && <LimitLines limits={limits} plot={plot} trace={trace} />}
            <ChartMarkers markers={markers} plot={plot} />
            <Path
              d={createLinePath(trace)}
              fill="none"
              stroke={colors.brand}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {Object.entries(symbolGroups).map(([key, group]) => (
              <Path
                key={key}
                d={group
                  .map(sample =>
                    createSymbolPath(
                      sample.shape,
                      getVertex(sample),
                      sample === latest ? 5 : 3.5,
                    ),
                  )
                  .join('')}
                fill={colors[STATUS_LINE_COLORS[group[0].status]]}
                stroke={colors.surface}
              />
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
