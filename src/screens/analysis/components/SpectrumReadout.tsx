import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCursor} from '../../../components/charts/cursorStore';
import {AppText} from '../../../components/ui';
import {joinParts} from '../../../i18n/format';
import {findMatch} from '../faultFrequencies';
import {findAdjacentPeaks} from '../spectrumCursor';
import type {SpectrumView} from '../useSpectrumView';
import {CursorReadout} from './CursorReadout';

export function SpectrumReadout({view}: {view: SpectrumView}): ReactElement {
  const {t} = useTranslation();
  const {
    model,
    settings: {cursorMode},
    format,
    moveCursor,
  } = view;
  const cursor = useCursor(view.cursorStore);
  if (cursor === null) {
    return (
      <AppText variant="secondary" align="center">
        {t('point.noPeaks')}
      </AppText>
    );
  }
  const {frequencyHz, amplitude} = cursor;
  const {previous, next} = findAdjacentPeaks(model.peaks, frequencyHz);
  const hasSidebands = cursorMode.kind === 'sidebands';
  // With sidebands it is their spacing that identifies the source.
  const describedHz = hasSidebands
    ? Math.abs(frequencyHz - cursorMode.centerHz)
    : frequencyHz;
  const isOnPeak = model.peaks.some(
    peak => Math.abs(peak.frequencyHz - frequencyHz) <= model.series.step,
  );
  const match = isOnPeak && findMatch(describedHz, view.faultFrequencies);
  return (
    <CursorReadout
      title={joinParts([
        format.formatFrequency(frequencyHz),
        format.formatAmplitude(amplitude),
      ])}
      subtitle={joinParts([
        hasSidebands
          ? t('point.sidebandSpacing', {
              spacing: format.formatFrequency(describedHz),
            })
          : format.formatAlternateFrequency(describedHz),
        match && t('point.matches', {marker: match.name}),
      ])}
      previous={{
        label: t('point.previousPeak'),
        onPress: previous && (() => moveCursor(previous)),
      }}
      next={{
        label: t('point.nextPeak'),
        onPress: next && (() => moveCursor(next)),
      }}
    />
  );
}
