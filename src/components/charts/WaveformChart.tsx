import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Path} from 'react-native-svg';
import {useFormat} from '../../i18n/format';
import {useTheme} from '../../theme';
import {createUnitAxis, createValueAxis} from './axes';
import {ChartFrame} from './ChartFrame';
import {createSeriesPath} from './paths';

interface Props {
  /** In g, without its mean. */
  acceleration: Float64Array;
  sampleRate: number;
}

export function WaveformChart({acceleration, sampleRate}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber, formatSignificant} = useFormat();
  const peak = acceleration.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  const durationMs = (acceleration.length / sampleRate) * 1000;
  return (
    <ChartFrame
      summary={t('point.waveformSummary', {
        duration: formatNumber(durationMs, 0),
        peak: formatSignificant(peak, 3),
      })}
      height={130}
      xAxis={createUnitAxis([0, durationMs], 'ms', formatNumber)}
      yAxis={createValueAxis(-peak, peak, formatNumber)}>
      {plot => (
        <Path
          d={createSeriesPath(
            acceleration,
            [0, acceleration.length - 1],
            index => plot.scaleX((index / sampleRate) * 1000),
            plot.scaleY,
          )}
          fill="none"
          stroke={colors.brand}
          strokeLinejoin="round"
        />
      )}
    </ChartFrame>
  );
}
