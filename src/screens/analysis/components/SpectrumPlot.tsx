import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plot} from '../../../components/charts/ChartFrame';
import {CursorMark} from '../../../components/charts/ChartMarkers';
import {useCursor} from '../../../components/charts/cursorStore';
import {SpectrumChart} from '../../../components/charts/SpectrumChart';
import {isInInterval} from '../../../components/charts/viewport';
import type {Spectra} from '../../../signal/spectrum';
import {listMarkers} from '../faultFrequencies';
import {listSecondaryCursors, snapCursor} from '../spectrumCursor';
import {getSeries} from '../spectrumModel';
import type {SpectrumView} from '../useSpectrumView';

const TAP_SNAP_RADIUS_PX = 20;
const DRAG_SNAP_RADIUS_PX = 10;

function SpectrumCursorMarks({view, plot}: {view: SpectrumView; plot: Plot}) {
  const cursor = useCursor(view.cursorStore);
  return (
    cursor && (
      <>
        {listSecondaryCursors(
          view.model,
          cursor.frequencyHz,
          view.settings.cursorMode,
        ).map(({frequencyHz, amplitude}, index) => (
          <CursorMark
            key={index}
            isSecondary
            plot={plot}
            value={frequencyHz}
            amplitude={amplitude}
          />
        ))}
        <CursorMark
          plot={plot}
          value={cursor.frequencyHz}
          amplitude={cursor.amplitude}
        />
      </>
    )
  );
}

interface Props {
  view: SpectrumView;
  baseline?: Spectra;
  height: number;
  isZoomable?: boolean;
}

/** The spectrum's chart with its markers, cursor and gestures. */
export function SpectrumPlot({
  view,
  baseline,
  height,
  isZoomable = true,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {model, settings, viewport, cursorStore, format} = view;
  const markers = listMarkers(view.faultFrequencies, settings.families).filter(
    marker => isInInterval(marker.value, viewport.interval),
  );
  const markerNames = view.faultFrequencies
    .filter(({frequencyHz}) => markers.some(({value}) => value === frequencyHz))
    .map(
      ({name, frequencyHz}) => `${name} ${format.formatFrequency(frequencyHz)}`,
    );
  const summary = [
    t('point.spectrumSummary', {
      start: format.formatFrequency(viewport.interval[0]),
      end: format.formatFrequency(viewport.interval[1]),
    }),
    markerNames.length > 0 &&
      t('point.markerSummary', {markers: markerNames.join(', ')}),
  ];
  const createPointerHandler =
    (snapRadiusPx: number) => (frequencyHz: number, hertzPerPx: number) =>
      cursorStore.setCursor(
        snapCursor(model, frequencyHz, snapRadiusPx * hertzPerPx),
      );
  return (
    <SpectrumChart
      summary={summary.filter(Boolean).join(' ')}
      height={height}
      series={model.series}
      baseline={
        baseline && settings.isBaselineShown
          ? getSeries(baseline, settings.kind)
          : null
      }
      intervalHz={viewport.interval}
      noiseEdgeHz={model.noiseEdgeHz}
      peaks={model.peaks}
      highlights={settings.evidence.filter(
        peak => peak.spectrum === settings.kind,
      )}
      markers={markers}
      frequencyUnit={format.frequencyAxisUnit}
      amplitudeFactor={format.amplitudeFactor}
      isLogarithmic={settings.isLogarithmic}
      interaction={{
        name: 'spectrum',
        onTap: createPointerHandler(TAP_SNAP_RADIUS_PX),
        onDrag: createPointerHandler(DRAG_SNAP_RADIUS_PX),
        viewport: isZoomable ? viewport : undefined,
      }}
      renderOverlay={plot => <SpectrumCursorMarks view={view} plot={plot} />}
    />
  );
}
