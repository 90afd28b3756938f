import round from 'lodash/round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Line, Rect} from 'react-native-svg';
import type {Limits} from '../../domain/status';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {ChartText, type Plot} from './ChartFrame';
import {layOutLineLabels, LINE_LABEL_HEIGHT_PX} from './labels';
import type {Vertex} from './paths';

const LABEL_INSET = 4;

/** From the highest limit to the lowest. */
export const LIMIT_NAMES = ['alarm', 'warn', 'lowWarn', 'lowAlarm'] as const;

interface Props {
  limits: Limits;
  plot: Plot;
  /** The trend's line, which the labels avoid. */
  trace: Vertex[];
}

/** Shortens a converted limit, and keeps the digits of a large one such as 14825. */
function roundLimit(value: number): number {
  return Math.abs(value) < 100 ? Number(value.toPrecision(4)) : round(value, 2);
}

/** Each limit as a labelled line, with a tint over the zone beyond it. */
export function LimitLines({limits, plot, trace}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber} = useFormat();
  const {left, right, top, bottom, scaleY} = plot;
  const zoneEdges = {
    alarm: top,
    warn: limits.alarm === null ? top : scaleY(limits.alarm),
    lowWarn: limits.lowAlarm === null ? bottom : scaleY(limits.lowAlarm),
    lowAlarm: bottom,
  };
  const lines = LIMIT_NAMES.flatMap(name => {
    const value = limits[name];
    if (value === null) {
      return [];
    }
    const y = scaleY(value);
    const label = `${t(`common.limit.${name}`)} ${formatNumber(roundLimit(value))}`;
    return {
      name,
      y,
      label,
      isAlarm: name === 'alarm' || name === 'lowAlarm',
    };
  });
  // A label goes below its line where the line above would strike it through.
  const labels = lines.map((line, index) =>
    index > 0 && line.y - lines[index - 1].y < LINE_LABEL_HEIGHT_PX
      ? {...line, y: Math.min(bottom, line.y + LINE_LABEL_HEIGHT_PX + 2)}
      : line,
  );
  return (
    <>
      {lines.map(({name, y, isAlarm}) => (
        <G key={name}>
          <Rect
            x={left}
            width={right - left}
            y={Math.min(y, zoneEdges[name])}
            height={Math.abs(y - zoneEdges[name])}
            fill={isAlarm ? colors.alarmFill : colors.warningFill}
            opacity={isAlarm ? 0.85 : 0.5}
          />
          <Line
            x1={left}
            x2={right}
            y1={y}
            y2={y}
            stroke={isAlarm ? colors.alarm : colors.warningLine}
            strokeDasharray="5 4"
          />
        </G>
      ))}
      {layOutLineLabels(labels, [left + LABEL_INSET, right], trace).map(
        ({name, y, label, left: labelX, isAlarm}) => (
          <ChartText
            key={name}
            x={labelX}
            y={y - 4}
            fill={isAlarm ? colors.alarm : colors.warning}>
            {label}
          </ChartText>
        ),
      )}
    </>
  );
}
