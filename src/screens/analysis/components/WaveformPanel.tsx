import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plot} from '../../../components/charts/ChartFrame';
import {CursorMark} from '../../../components/charts/ChartMarkers';
import {
  createCursorStore,
  useCursor,
  type CursorStore,
} from '../../../components/charts/cursorStore';
import type {Series} from '../../../components/charts/paths';
import {useViewport} from '../../../components/charts/useViewport';
import {WaveformChart} from '../../../components/charts/WaveformChart';
import {Surface} from '../../../components/ui';
import type {Waveform} from '../../../domain/capture';
import type {VibrationMetrics} from '../../../domain/records';
import {joinParts, useFormat} from '../../../i18n/format';
import {
  createWaveformModel,
  findLargestIndex,
  type WaveformModel,
} from '../waveformModel';
import {CursorReadout} from './CursorReadout';
import {ViewportControls} from './ViewportControls';

const MIN_VISIBLE_SAMPLE_COUNT = 32;
const SNAP_RADIUS_PX = 4;

/** Holds the index of the sample under the cursor. */
type SampleCursorStore = CursorStore<number>;

function WaveformCursorMark({
  store,
  series,
  plot,
}: {
  store: SampleCursorStore;
  series: Series;
  plot: Plot;
}) {
  const index = useCursor(store);
  return (
    <CursorMark
      plot={plot}
      value={index * series.step}
      amplitude={series.values[index]}
    />
  );
}

interface ReadoutProps {
  store: SampleCursorStore;
  model: WaveformModel;
  onStep: (index: number) => void;
}

function WaveformReadout({
  store,
  model: {series, peakIndexes},
  onStep,
}: ReadoutProps) {
  const {t} = useTranslation();
  const {formatNumber, formatSignificant} = useFormat();
  const index = useCursor(store);
  const previousIndex = peakIndexes.findLast(peakIndex => peakIndex < index);
  const nextIndex = peakIndexes.find(peakIndex => peakIndex > index);
  const createStepHandler = (target?: number) =>
    target === undefined ? undefined : () => onStep(target);
  const periodMs = (index - (previousIndex ?? index)) * series.step;
  return (
    <CursorReadout
      title={joinParts([
        `${formatNumber(index * series.step, 1)} ms`,
        `${formatSignificant(series.values[index], 3)} g`,
      ])}
      subtitle={
        periodMs > 0
          ? t('point.sincePreviousPeak', {
              duration: formatNumber(periodMs, 1),
              frequency: formatNumber(1000 / periodMs, 1),
            })
          : ''
      }
      previous={{
        label: t('point.previousWaveformPeak'),
        onPress: createStepHandler(previousIndex),
      }}
      next={{
        label: t('point.nextWaveformPeak'),
        onPress: createStepHandler(nextIndex),
      }}
    />
  );
}

interface Props {
  waveform: Waveform;
  metrics: VibrationMetrics | null;
  /** Shows only the chart. */
  isCompact?: boolean;
}

export function WaveformPanel({
  waveform,
  metrics,
  isCompact,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatSignificant} = useFormat();
  const rpm = metrics?.rpm ?? null;
  const model = useMemo(
    () => createWaveformModel(waveform, rpm),
    [waveform, rpm],
  );
  const {series} = model;
  const [store] = useState(() => createCursorStore(model.largestIndex));
  const viewport = useViewport(model.defaultIntervalMs, {
    bounds: model.boundsMs,
    minSpan: MIN_VISIBLE_SAMPLE_COUNT * series.step,
  });
  const detail = metrics
    ? t('point.peakAndCrest', {
        peak: formatSignificant(metrics.accelerationPeak, 3),
        crest: formatNumber(metrics.crestFactor, 1),
      })
    : undefined;

  function snapCursor(timeMs: number, msPerPx: number) {
    const radiusMs = Math.max(SNAP_RADIUS_PX * msPerPx, series.step / 2);
    store.setCursor(
      findLargestIndex(series, [timeMs - radiusMs, timeMs + radiusMs]),
    );
  }

  function stepCursor(index: number) {
    store.setCursor(index);
    viewport.reveal(index * series.step);
  }

  return (
    <Surface title={t('point.waveform')} detail={detail}>
      {isCompact ? (
        <WaveformChart series={series} intervalMs={viewport.interval} />
      ) : (
        <>
          <WaveformChart
            series={series}
            intervalMs={viewport.interval}
            interaction={{
              name: 'waveform',
              onTap: snapCursor,
              onDrag: snapCursor,
              viewport,
            }}
            renderOverlay={plot => (
              <WaveformCursorMark store={store} series={series} plot={plot} />
            )}
          />
          <WaveformReadout store={store} model={model} onStep={stepCursor} />
          <ViewportControls
            label={t('point.waveform')}
            viewport={viewport}
            getCursorValue={() => store.getCursor() * series.step}
          />
        </>
      )}
    </Surface>
  );
}
