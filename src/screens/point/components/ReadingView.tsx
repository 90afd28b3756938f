import EyeOff from 'lucide-react-native/icons/eye-off';
import {useRef, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import type {Finding, Reading} from '../../../domain/records';
import {useSessionLoad} from '../../../hooks/useLiveQuery';
import {useRetryAfterSync} from '../../../hooks/useRetryAfterSync';
import {joinParts, useFormat} from '../../../i18n/format';
import {loadSpectra} from '../../../operations/loadSpectra';
import {loadVibrationData} from '../../../operations/loadVibrationData';
import {SPACING} from '../../../theme';
import {
  SpectrumPanel,
  type SpectrumPanelHandle,
} from '../../analysis/components/SpectrumPanel';
import {WaveformPanel} from '../../analysis/components/WaveformPanel';
import {ManualReadingDetails} from '../../entry/components/ManualReadingDetails';
import {FindingList} from '../../findings/components/FindingList';
import {AsyncContent} from '../../shared/AsyncContent';
import {QualityBanners} from '../../shared/QualityBanners';
import {ReadingSummary} from '../../shared/ReadingSummary';
import {useCaptureDescription} from '../../shared/useCaptureDescription';

interface ReadingProps {
  pointContext: PointContext;
  reading: Reading;
}

function StoredVibration({
  pointContext,
  reading,
  spectrumPanel,
}: ReadingProps & {spectrumPanel: RefObject<SpectrumPanelHandle | null>}) {
  const {t} = useTranslation();
  const {siteId, waveformKey, spectrumKey} = reading;
  const {baselineReadingId} = pointContext.point;
  const result = useSessionLoad(loadVibrationData, {
    siteId,
    waveformKey,
    spectrumKey,
  });
  const baseline = useSessionLoad(
    loadSpectra,
    baselineReadingId === reading.id ? null : baselineReadingId,
  );
  useRetryAfterSync(result);
  useRetryAfterSync(baseline);
  return (
    <AsyncContent result={result} errorTitle={t('point.filesUnavailable')}>
      {data =>
        data && (
          <>
            <SpectrumPanel
              ref={spectrumPanel}
              pointContext={pointContext}
              reading={reading}
              spectra={data.spectra}
              baseline={baseline}
            />
            <WaveformPanel waveform={data.waveform} metrics={reading.metrics} />
          </>
        )
      }
    </AsyncContent>
  );
}

interface Props extends ReadingProps {
  /** Shows the status that the reading was saved with, instead of the one under today's limits. */
  isHistorical?: boolean;
  /** Scrolls the screen to `offsetPx` below the top of this view. */
  onScrollTo: (offsetPx: number) => void;
}

/** One saved reading in full. */
export function ReadingView({
  pointContext,
  reading,
  isHistorical,
  onScrollTo,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const spectrumPanel = useRef<SpectrumPanelHandle>(null);
  const summaryHeight = useRef(0);
  const {point} = pointContext;
  const captionLines = [
    useCaptureDescription(reading),
    joinParts([
      formatDateTime(reading.takenAt),
      point.baselineReadingId === reading.id && t('point.baseline'),
      t(`common.syncState.${reading.syncState}`),
    ]),
  ];

  function showOnSpectrum(finding: Finding) {
    spectrumPanel.current?.showFinding(finding);
    onScrollTo(summaryHeight.current + SPACING.md);
  }

  return (
    <>
      <View
        style={styles.summary}
        onLayout={({nativeEvent}) => {
          summaryHeight.current = nativeEvent.layout.height;
        }}>
        {reading.exclusionReason && (
          <Banner
            tone="neutral"
            icon={EyeOff}
            title={t('point.excludedFor', {
              reason: t(`entry.exclusionReason.${reading.exclusionReason}`),
            })}
            message={t('point.excludedHint')}
          />
        )}
        <ReadingSummary
          point={point}
          reading={reading}
          savedStatus={isHistorical ? reading.status : undefined}
          caption={captionLines.filter(Boolean).join('\n')}
        />
        <QualityBanners reading={reading} />
      </View>
      {reading.technique === 'vibration' ? (
        <>
          <StoredVibration
            key={reading.id}
            pointContext={pointContext}
            reading={reading}
            spectrumPanel={spectrumPanel}
          />
          <FindingList
            pointContext={pointContext}
            reading={reading}
            onShowOnSpectrum={showOnSpectrum}
          />
        </>
      ) : (
        <ManualReadingDetails point={point} reading={reading} />
      )}
    </>
  );
}

const styles = StyleSheet.create({summary: {gap: SPACING.md}});
