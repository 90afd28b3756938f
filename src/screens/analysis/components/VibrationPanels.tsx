import {Fragment, type ReactElement} from 'react';
import type {PointContext} from '../../../database/tree';
import type {NewReading} from '../../../domain/reading';
import type {VibrationData} from '../../../operations/loadVibrationData';
import {SpectrumPanel} from './SpectrumPanel';
import {WaveformPanel} from './WaveformPanel';

interface Props extends VibrationData {
  pointContext: PointContext;
  reading: NewReading;
}

/** The spectrum and the waveform of one reading in compact form, for a check before saving. */
export function VibrationPanels({
  pointContext,
  reading,
  spectra,
  waveform,
}: Props): ReactElement {
  return (
    <Fragment key={reading.id}>
      <SpectrumPanel
        isCompact
        pointContext={pointContext}
        reading={reading}
        spectra={spectra}
      />
      <WaveformPanel isCompact waveform={waveform} metrics={reading.metrics} />
    </Fragment>
  );
}
