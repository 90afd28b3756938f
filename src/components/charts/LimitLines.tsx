import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Line, Rect} from 'react-native-svg';
import type {Limits} from '../../domain/status';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {ChartText, type Plot} from './ChartFrame';
import {estimateTextWidth} from './labels';

const LABEL_HEIGHT = 13;
const LABEL_GAP = 6;

/** From the highest limit to the lowest. */
export const LIMIT_NAMES = ['alarm', 'warn', 'lowWarn', 'lowAlarm'] as const;

/** Each limit as a labelled line, with a tint over the zone beyond it. */
export function LimitLines({
  limits,
  plot,
}: {
  limits: Limits;
  plot: Plot;
}): ReactElement {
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
  let previous = {y: -Infinity, labelRight: left};
  const lines = LIMIT_NAMES.flatMap(name => {
    const value = limits[name];
    if (value === null) {
      return [];
    }
    const y = scaleY(value);
    const label = `${t(`common.limit.${name}`)} ${formatNumber(Number(value.toPrecision(4)))}`;
    // A label that is too close to the one above it goes beside it.
    const labelX =
      (y - previous.y < LABEL_HEIGHT ? previous.labelRight : left) + LABEL_GAP;
    previous = {y, labelRight: labelX + estimateTextWidth(label)};
    return {
      name,
      y,
      label,
      labelX,
      isAlarm: name === 'alarm' || name === 'lowAlarm',
    };
  });
  return (
    <>
      {lines.map(({name, y, isAlarm}) => (
        <G key={name}>
          <Rect
            x={left}
            width={right - left}
            y={Math.min(y, zoneEdges[name])}
            height={Math.abs(y - zoneEdges[name])}
            fill={isAlarm ? colors.alarm : colors.warningLine}
            opacity={0.08}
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
      {lines.map(({name, y, label, labelX, isAlarm}) => (
        <ChartText
          key={name}
          x={labelX}
          y={y - 4}
          fill={isAlarm ? colors.alarm : colors.warning}>
          {label}
        </ChartText>
      ))}
    </>
  );
}
