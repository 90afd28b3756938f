import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Banner, Button, ScreenLayout} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import type {VibrationDraft} from '../../../operations/prepareVibrationReading';
import {VibrationPanels} from '../../analysis/components/VibrationPanels';
import {DraftFindings} from '../../findings/components/DraftFindings';
import {QualityBanners} from '../../shared/QualityBanners';
import {ReadingSummary} from '../../shared/ReadingSummary';
import {useCaptureDescription} from '../../shared/useCaptureDescription';
import type {DraftSaving} from '../useDraftSaving';
import {useReviewCaption} from '../useReviewCaption';

interface Props {
  header: ReactNode;
  pointContext: PointContext;
  draft: VibrationDraft;
  saving: DraftSaving;
  submitLabel: string;
  onRetake: () => void;
}

export function CaptureReview({
  header,
  pointContext,
  draft: {reading, capture, spectra},
  saving,
  submitLabel,
  onRetake,
}: Props): ReactElement {
  const {t} = useTranslation();
  const caption = useReviewCaption(pointContext.point, reading);
  const captureDescription = useCaptureDescription(reading);
  const isClean = reading.qualityFlags.length === 0;
  return (
    <ScreenLayout
      header={
        <>
          {header}
          {saving.errorMessage && (
            <Banner
              tone="alarm"
              title={t('capture.saveFailed')}
              message={saving.errorMessage}
            />
          )}
        </>
      }
      footer={
        <>
          <Button
            grow={!isClean}
            variant={isClean ? 'secondary' : 'primary'}
            icon={RotateCcw}
            label={t('capture.retake')}
            disabled={saving.isSaving}
            onPress={onRetake}
          />
          <Button
            grow
            variant={isClean ? 'primary' : 'secondary'}
            label={isClean ? submitLabel : t('capture.saveAnyway')}
            isBusy={saving.isSaving}
            onPress={saving.save}
          />
        </>
      }>
      <QualityBanners reading={reading} />
      <ReadingSummary
        point={pointContext.point}
        reading={reading}
        caption={caption}
      />
      <DraftFindings reading={reading} />
      <VibrationPanels
        pointContext={pointContext}
        reading={reading}
        waveform={capture}
        spectra={spectra}
      />
      <AppText variant="secondary" align="center">
        {captureDescription}
      </AppText>
    </ScreenLayout>
  );
}
