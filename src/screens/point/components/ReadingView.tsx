import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PointContext} from '../../../database/tree';
import type {Reading} from '../../../domain/records';
import {useSessionLoad} from '../../../hooks/useLiveQuery';
import {joinParts, useFormat} from '../../../i18n/format';
import {loadVibrationData} from '../../../operations/loadVibrationData';
import {VibrationPanels} from '../../analysis/components/VibrationPanels';
import {AsyncContent} from '../../shared/AsyncContent';
import {QualityBanners} from '../../shared/QualityBanners';
import {ReadingSummary} from '../../shared/ReadingSummary';
import {useCaptureDescription} from '../../shared/useCaptureDescription';

interface Props {
  pointContext: PointContext;
  reading: Reading;
}

function StoredVibration({pointContext, reading}: Props) {
  const {t} = useTranslation();
  const {siteId, waveformKey, spectrumKey} = reading;
  const result = useSessionLoad(loadVibrationData, {
    siteId,
    waveformKey,
    spectrumKey,
  });
  return (
    <AsyncContent result={result} errorTitle={t('point.filesUnavailable')}>
      {data =>
        data && (
          <VibrationPanels
            pointContext={pointContext}
            reading={reading}
            {...data}
          />
        )
      }
    </AsyncContent>
  );
}

/** One saved reading in full. */
export function ReadingView({pointContext, reading}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const caption = joinParts([
    formatDateTime(reading.takenAt),
    useCaptureDescription(reading),
    t(`common.syncState.${reading.syncState}`),
  ]);
  return (
    <>
      <ReadingSummary
        point={pointContext.point}
        reading={reading}
        caption={caption}
      />
      <QualityBanners reading={reading} />
      {reading.technique === 'vibration' && (
        <StoredVibration pointContext={pointContext} reading={reading} />
      )}
    </>
  );
}
