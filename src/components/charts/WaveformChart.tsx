import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {createUnitAxis, createValueAxis} from './axes';
import {ChartFrame, type Plot} from './ChartFrame';
import type {ChartInteraction} from './ChartGestures';
import {createSeriesPath, getSeriesMax, type Series} from './paths';
import type {Interval} from './viewport';

const TIME_UNIT = {symbol: 'ms', factor: 1};

interface Props {
  /** Acceleration in g without its mean, over time in ms. */
  series: Series;
  intervalMs: Interval;
  interaction?: ChartInteraction;
  renderOverlay?: (plot: Plot) => ReactNode;
}

export function WaveformChart({
  series,
  intervalMs,
  ...frameProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber, formatSignificant} = useFormat();
  const durationMs = series.values.length * series.step;
  const peak = useMemo(() => getSeriesMax(series, [0, Infinity]), [series]);
  return (
    <ChartFrame
      {...frameProps}
      summary={t('point.waveformSummary', {
        duration: formatNumber(durationMs, 0),
        peak: formatSignificant(peak, 3),
      })}
      height={140}
      xAxis={createUnitAxis(intervalMs, TIME_UNIT, formatNumber)}
      yAxis={createValueAxis(peak > 0 ? [-peak, peak] : [-1, 1], formatNumber)}>
      {({scaleX, scaleY, clipPath}) => (
        <Path
          d={createSeriesPath(series, intervalMs, scaleX, scaleY)}
          clipPath={clipPath}
          fill="none"
          stroke={colors.brand}
          strokeLinejoin="round"
        />
      )}
    </ChartFrame>
  );
}
