import {useTranslation} from 'react-i18next';
import type {Reading} from '../../domain/records';
import {joinParts, useFormat} from '../../i18n/format';

/** Returns "2 kHz, 1600 lines · 1480 RPM measured", or empty text for a manual reading. */
export function useCaptureDescription({
  fmax,
  lines,
  metrics,
}: Pick<Reading, 'fmax' | 'lines' | 'metrics'>): string {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  return joinParts([
    fmax !== null && t('point.captureSettings', {fmax: fmax / 1000, lines}),
    metrics?.rpmSource &&
      t(`point.rpmSource.${metrics.rpmSource}`, {
        rpm: formatNumber(metrics.rpm ?? 0, 0),
      }),
  ]);
}
