import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ScreenLayout} from '../../../components/ui';
import {listCountedReadings} from '../../../database/readings';
import type {PointContext} from '../../../database/tree';
import type {NewReading} from '../../../domain/reading';
import type {Point} from '../../../domain/records';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {joinParts, useFormat} from '../../../i18n/format';
import type {VibrationDraft} from '../../../operations/prepareVibrationReading';
import {VibrationPanels} from '../../analysis/components/VibrationPanels';
import {QualityBanners} from '../../shared/QualityBanners';
import {ReadingSummary} from '../../shared/ReadingSummary';
import {useCaptureDescription} from '../../shared/useCaptureDescription';
import {useOperation} from '../../shared/useOperation';

function useChangeDescription(point: Point, reading: NewReading) {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const {formatValue} = useMeasurementFormat();
  const latestReadings = useLiveQuery(listCountedReadings, point.id, 2).data;
  const previous = latestReadings?.find(({id}) => id !== reading.id);
  if (!previous?.overall) {
    return latestReadings && !previous ? t('capture.firstReading') : null;
  }
  const percent = Math.round(
    ((reading.overall ?? 0) / previous.overall - 1) * 100,
  );
  const direction = percent > 0 ? 'Up' : 'Down';
  return t(`capture.change${percent === 0 ? 'None' : direction}`, {
    percent: Math.abs(percent),
    value: `${formatValue(previous.overall, point)} (${formatRelativeDay(previous.takenAt)})`,
  });
}

interface Props {
  header: ReactNode;
  pointContext: PointContext;
  draft: VibrationDraft;
  onRetake: () => void;
  onSave: () => Promise<void>;
}

export function CaptureReview({
  header,
  pointContext,
  draft,
  onRetake,
  onSave,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {run, isRunning} = useOperation();
  const [saveError, setSaveError] = useState<string | null>(null);
  const {reading, capture, spectra} = draft;
  const isClean = reading.qualityFlags.length === 0;
  const caption = joinParts([
    useChangeDescription(pointContext.point, reading),
    isClean && t('capture.clean'),
    useCaptureDescription(reading),
  ]);
  return (
    <ScreenLayout
      header={
        <>
          {header}
          {saveError && (
            <Banner
              tone="alarm"
              title={t('capture.saveFailed')}
              message={saveError}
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
            disabled={isRunning}
            onPress={onRetake}
          />
          <Button
            grow={isClean}
            variant={isClean ? 'primary' : 'secondary'}
            label={t(isClean ? 'common.save' : 'capture.saveAnyway')}
            isBusy={isRunning}
            onPress={() => run(onSave, setSaveError)}
          />
        </>
      }>
      <QualityBanners reading={reading} />
      <ReadingSummary
        point={pointContext.point}
        reading={reading}
        caption={caption}
      />
      <VibrationPanels
        pointContext={pointContext}
        reading={reading}
        waveform={capture}
        spectra={spectra}
      />
    </ScreenLayout>
  );
}
