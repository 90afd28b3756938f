import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/ui';
import type {Reading} from '../../domain/records';
import {isSpeedOutsideOverallBand} from '../../signal/quality';

interface Props {
  reading: Pick<Reading, 'qualityFlags' | 'metrics' | 'fmax'>;
}

export function QualityBanners({
  reading: {qualityFlags, metrics, fmax},
}: Props): ReactElement {
  const {t} = useTranslation();
  const rpm = metrics?.rpm ?? null;
  return (
    <>
      {qualityFlags.map(flag => (
        <Banner
          key={flag}
          tone="warning"
          title={t(`capture.quality.${flag}.title`)}
          message={t(`capture.quality.${flag}.hint`)}
        />
      ))}
      {rpm !== null &&
        fmax !== null &&
        isSpeedOutsideOverallBand(rpm, fmax) && (
          <Banner
            title={t('capture.speedOutsideBand')}
            message={t('capture.speedOutsideBandHint')}
          />
        )}
    </>
  );
}
