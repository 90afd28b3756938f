import maxBy from 'lodash/maxBy';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SpectrumChart} from '../../../components/charts/SpectrumChart';
import {WaveformChart} from '../../../components/charts/WaveformChart';
import {
  AppText,
  Column,
  IconButton,
  Row,
  Surface,
} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import {getMachineData} from '../../../domain/capture';
import type {NewReading} from '../../../domain/reading';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {joinParts, useFormat} from '../../../i18n/format';
import type {VibrationData} from '../../../operations/loadVibrationData';
import {findPeaks} from '../../../signal/peaks';
import {getAcceleration} from '../../../signal/spectrum';
import {getContentMaxHz, listMarkers} from '../spectrumView';

const MATCH_TOLERANCE = 0.02;

interface Props extends VibrationData {
  pointContext: PointContext;
  reading: NewReading;
}

function SpectrumPanel({
  pointContext: {point, asset},
  reading,
  spectra,
}: Props) {
  const {t} = useTranslation();
  const {formatNumber, formatSignificant} = useFormat();
  const {getUnit, getUnitLabel} = useMeasurementFormat();
  const unit = getUnit(point);
  const rpm = reading.metrics?.rpm ?? null;
  const markers = listMarkers(rpm, getMachineData(point, asset).bearing);
  const maxHz = getContentMaxHz(spectra.velocity, spectra.resolutionHz, rpm);
  const peaks = useMemo(
    () => findPeaks(spectra, 'velocity', 0, maxHz),
    [spectra, maxHz],
  );
  const [peak, setPeak] = useState(maxBy(peaks, 'amplitude'));
  const peakIndex = peak ? peaks.indexOf(peak) : -1;
  const match =
    peak &&
    markers.find(
      marker =>
        Math.abs(peak.frequencyHz / marker.frequencyHz - 1) <= MATCH_TOLERANCE,
    );
  return (
    <Surface title={t('point.spectrum')} detail={getUnitLabel(point)}>
      <SpectrumChart
        amplitudes={spectra.velocity.map(unit.toDisplay)}
        resolutionHz={spectra.resolutionHz}
        maxHz={maxHz}
        markers={markers}
        cursor={peak && {...peak, amplitude: unit.toDisplay(peak.amplitude)}}
      />
      {peak ? (
        <Row>
          <IconButton
            variant="filled"
            icon={ChevronLeft}
            label={t('point.previousPeak')}
            disabled={peakIndex === 0}
            onPress={() => setPeak(peaks[peakIndex - 1])}
          />
          <Column gap="none" grow>
            <AppText variant="rowTitle" align="center">
              {`${formatNumber(peak.frequencyHz, 1)} Hz · ${formatSignificant(unit.toDisplay(peak.amplitude), 3)} ${unit.symbol}`}
            </AppText>
            <AppText variant="secondary" align="center">
              {joinParts([
                rpm !== null &&
                  t('point.order', {
                    order: formatNumber((peak.frequencyHz * 60) / rpm, 2),
                  }),
                match && t('point.matches', {marker: match.label}),
              ])}
            </AppText>
          </Column>
          <IconButton
            variant="filled"
            icon={ChevronRight}
            label={t('point.nextPeak')}
            disabled={peakIndex === peaks.length - 1}
            onPress={() => setPeak(peaks[peakIndex + 1])}
          />
        </Row>
      ) : (
        <AppText variant="secondary" align="center">
          {t('point.noPeaks')}
        </AppText>
      )}
    </Surface>
  );
}

/** The spectrum and the waveform of one reading, saved or not. */
export function VibrationPanels(props: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatSignificant} = useFormat();
  const {
    waveform,
    reading: {id, metrics},
  } = props;
  const acceleration = useMemo(() => getAcceleration(waveform), [waveform]);
  const detail = metrics
    ? t('point.peakAndCrest', {
        peak: formatSignificant(metrics.accelerationPeak, 3),
        crest: formatNumber(metrics.crestFactor, 1),
      })
    : undefined;
  return (
    <>
      <SpectrumPanel key={id} {...props} />
      <Surface title={t('point.waveform')} detail={detail}>
        <WaveformChart
          acceleration={acceleration}
          sampleRate={waveform.sampleRate}
        />
      </Surface>
    </>
  );
}
