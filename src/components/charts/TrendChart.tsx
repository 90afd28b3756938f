import {scaleTime} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, G, Line, Path} from 'react-native-svg';
import {getReadingStatus, type Limits} from '../../domain/status';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {createValueAxis} from './axes';
import {ChartFrame, ChartText} from './ChartFrame';
import {createLinePath} from './paths';
import {STATUS_LINE_COLORS} from './statusColors';

const DAY_MS = 86_400_000;
const LIMIT_NAMES = ['alarm', 'warn', 'lowWarn', 'lowAlarm'] as const;

export interface TrendSample {
  timeMs: number;
  value: number;
}

interface Props {
  summary: string;
  /** Oldest first, in the same unit as `limits`. */
  samples: TrendSample[];
  limits: Limits;
}

export function TrendChart({summary, samples, limits}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber, formatDate, formatMonth} = useFormat();
  const limitLines = LIMIT_NAMES.flatMap(name => {
    const value = limits[name];
    return value === null
      ? []
      : [{name, value, isAlarm: name === 'alarm' || name === 'lowAlarm'}];
  });
  const values = [...samples, ...limitLines].map(({value}) => value);
  const endMs = samples[samples.length - 1].timeMs;
  const startMs = Math.min(samples[0].timeMs, endMs - 7 * DAY_MS);
  const formatTick = endMs - startMs > 90 * DAY_MS ? formatMonth : formatDate;
  const ticks = scaleTime([startMs, endMs], [0, 1])
    .ticks(4)
    .map(date => ({value: date.getTime(), label: formatTick(date)}));
  return (
    <ChartFrame
      summary={summary}
      height={180}
      xAxis={{domain: [startMs, endMs], ticks}}
      yAxis={createValueAxis(
        Math.min(0, ...values),
        Math.max(...values) * 1.1,
        formatNumber,
      )}>
      {({scaleX, scaleY, left, right}) => (
        <>
          {limitLines.map(({name, value, isAlarm}) => (
            <G key={name}>
              <Line
                x1={left}
                x2={right}
                y1={scaleY(value)}
                y2={scaleY(value)}
                stroke={isAlarm ? colors.alarm : colors.warningLine}
                strokeDasharray="5 4"
              />
              <ChartText
                x={left + 4}
                y={scaleY(value) - 4}
                fill={isAlarm ? colors.alarm : colors.warning}>
                {`${t(`common.limit.${name}`)} ${formatNumber(Number(value.toPrecision(4)))}`}
              </ChartText>
            </G>
          ))}
          <Path
            d={createLinePath(
              samples.map(({timeMs, value}) => ({
                x: scaleX(timeMs),
                y: scaleY(value),
              })),
            )}
            fill="none"
            stroke={colors.brand}
            strokeWidth={2}
          />
          {samples.map(({timeMs, value}, index) => (
            <Circle
              key={index}
              cx={scaleX(timeMs)}
              cy={scaleY(value)}
              r={index === samples.length - 1 ? 5 : 3}
              fill={colors[STATUS_LINE_COLORS[getReadingStatus(value, limits)]]}
              stroke={colors.surface}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
