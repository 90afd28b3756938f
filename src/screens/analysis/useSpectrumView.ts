import memoize from 'lodash/memoize';
import {useMemo, useState} from 'react';
import {
  createCursorStore,
  type CursorStore,
} from '../../components/charts/cursorStore';
import type {SpectrumValue} from '../../components/charts/SpectrumChart';
import {useViewport, type Viewport} from '../../components/charts/useViewport';
import type {MachineData} from '../../domain/capture';
import {listActiveFindings} from '../../domain/findings';
import type {Finding, SpectrumKind} from '../../domain/records';
import type {Spectra} from '../../signal/spectrum';
import {
  getMarkerFamilies,
  listFaultFrequencies,
  type FaultFrequency,
  type FrequencyFamily,
} from './faultFrequencies';
import {
  findLargestPeak,
  getSpectrumValue,
  snapCursor,
  type CursorMode,
} from './spectrumCursor';
import {
  createSpectrumModel,
  getRangeEndHz,
  type SpectrumModel,
} from './spectrumModel';
import {
  useSpectrumFormat,
  type FrequencyUnit,
  type SpectrumFormat,
} from './useSpectrumFormat';

const MIN_VISIBLE_LINE_COUNT = 16;
const DEFAULT_SIDEBAND_SPACING_LINES = 8;

export interface SpectrumSettings {
  kind: SpectrumKind;
  isLogarithmic: boolean;
  frequencyUnit: FrequencyUnit;
  families: FrequencyFamily[];
  cursorMode: CursorMode;
  isBaselineShown: boolean;
  /** The peaks of the finding that is being shown. */
  evidence: Finding['peaks'];
}

/** The state that the spectrum's panel and its full-screen view share. */
export interface SpectrumView {
  model: SpectrumModel;
  settings: SpectrumSettings;
  viewport: Viewport;
  cursorStore: CursorStore<SpectrumValue | null>;
  faultFrequencies: FaultFrequency[];
  format: SpectrumFormat;
  updateSettings: (changes: Partial<SpectrumSettings>) => void;
  selectKind: (kind: SpectrumKind) => void;
  selectCursorMode: (modeKind: CursorMode['kind']) => void;
  /** Moves the cursor, and the viewport if the cursor would be outside it. */
  moveCursor: (cursor: SpectrumValue) => void;
  showFinding: (finding: Finding) => void;
}

function getInitialSettings(findings: Finding[]): SpectrumSettings {
  return {
    kind: 'velocity',
    isLogarithmic: false,
    frequencyUnit: 'hertz',
    families: getMarkerFamilies(
      listActiveFindings(findings).find(finding => finding.component),
    ),
    cursorMode: {kind: 'single'},
    isBaselineShown: true,
    evidence: [],
  };
}

export function useSpectrumView(
  spectra: Spectra,
  machine: MachineData,
  findings: Finding[],
): SpectrumView {
  const {rpm} = machine;
  const getModel = useMemo(
    () =>
      memoize((kind: SpectrumKind) => createSpectrumModel(spectra, kind, rpm)),
    [spectra, rpm],
  );
  const [settings, setSettings] = useState(() => getInitialSettings(findings));
  const model = getModel(settings.kind);
  const [cursorStore] = useState(() =>
    createCursorStore(findLargestPeak(model.peaks)),
  );
  const viewport = useViewport([0, model.contentEndHz], {
    bounds: [0, model.fmax],
    minSpan: MIN_VISIBLE_LINE_COUNT * spectra.resolutionHz,
  });
  const format = useSpectrumFormat(settings.kind, settings.frequencyUnit, rpm);

  function updateSettings(changes: Partial<SpectrumSettings>) {
    setSettings(previous => ({...previous, ...changes}));
  }

  function moveCursor(cursor: SpectrumValue) {
    cursorStore.setCursor(cursor);
    viewport.reveal(cursor.frequencyHz);
  }

  function selectKind(kind: SpectrumKind) {
    updateSettings({kind, cursorMode: {kind: 'single'}});
    viewport.setInterval(null);
    cursorStore.setCursor(findLargestPeak(getModel(kind).peaks));
  }

  function selectCursorMode(modeKind: CursorMode['kind']) {
    if (modeKind === settings.cursorMode.kind) {
      return;
    }
    const {cursorMode} = settings;
    const centerHz =
      cursorMode.kind === 'sidebands'
        ? cursorMode.centerHz
        : (cursorStore.getCursor()?.frequencyHz ?? model.contentEndHz / 2);
    const spacingHz =
      rpm === null
        ? DEFAULT_SIDEBAND_SPACING_LINES * spectra.resolutionHz
        : rpm / 60;
    const hasSidebands = modeKind === 'sidebands';
    updateSettings({
      cursorMode: hasSidebands ? {kind: modeKind, centerHz} : {kind: modeKind},
    });
    moveCursor(
      hasSidebands
        ? getSpectrumValue(model, centerHz + spacingHz)
        : snapCursor(model, centerHz, 0),
    );
  }

  function showFinding(finding: Finding) {
    // A finding about raised energy has no peaks, and that energy shows in acceleration.
    const kind = finding.peaks.at(0)?.spectrum ?? 'acceleration';
    const peaks = finding.peaks.filter(peak => peak.spectrum === kind);
    const target = getModel(kind);
    const peak = findLargestPeak(peaks);
    const highestHz = peak
      ? Math.max(...peaks.map(({frequencyHz}) => frequencyHz))
      : target.fmax;
    selectKind(kind);
    updateSettings({
      families: getMarkerFamilies(finding),
      evidence: finding.peaks,
    });
    viewport.setInterval([0, getRangeEndHz(highestHz, target.fmax, rpm)]);
    if (peak) {
      cursorStore.setCursor(snapCursor(target, peak.frequencyHz, 0));
    }
  }

  return {
    model,
    settings,
    viewport,
    cursorStore,
    faultFrequencies: listFaultFrequencies(machine),
    format,
    updateSettings,
    selectKind,
    selectCursorMode,
    moveCursor,
    showFinding,
  };
}
