import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSeriesMax} from '../../../components/charts/paths';
import type {Interval} from '../../../components/charts/viewport';
import {WaterfallChart} from '../../../components/charts/WaterfallChart';
import {
  AppText,
  LoadingPlaceholder,
  Surface,
  TextButton,
} from '../../../components/ui';
import type {Reading, SpectrumKind} from '../../../domain/records';
import {useSessionLoad} from '../../../hooks/useLiveQuery';
import {useFormat} from '../../../i18n/format';
import {
  loadAvailableSpectra,
  type ReadingSpectra,
} from '../../../operations/loadSpectra';
import {createSpectrumModel, getSeries} from '../spectrumModel';
import {useSpectrumFormat} from '../useSpectrumFormat';
import {SpectrumKindControl} from './SpectrumKindControl';

const MIN_TRACE_COUNT = 2;
const MAX_TRACE_COUNT = 8;

/** `entries` is newest first. The newest spectrum sets the frequency range. */
function Waterfall({entries}: {entries: ReadingSpectra[]}) {
  const {t} = useTranslation();
  const {locale} = useFormat();
  const [kind, setKind] = useState<SpectrumKind>('velocity');
  const {formatAmplitude} = useSpectrumFormat(kind, 'hertz', null);
  const chartProps = useMemo(() => {
    const [{reading, spectra}] = entries;
    const {noiseEdgeHz, contentEndHz, peaks} = createSpectrumModel(
      spectra,
      kind,
      reading.metrics?.rpm ?? null,
    );
    const intervalHz: Interval = [noiseEdgeHz, contentEndHz];
    // Without the year, which would take a quarter of the chart's width.
    const dayFormat = new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'short',
    });
    const traces = entries
      .map(entry => ({
        label: dayFormat.format(new Date(entry.reading.takenAt)),
        series: getSeries(entry.spectra, kind),
      }))
      .reverse();
    return {
      traces,
      intervalHz,
      maxAmplitude: Math.max(
        ...peaks.map(peak => peak.amplitude),
        ...traces.map(({series}) => getSeriesMax(series, intervalHz)),
      ),
    };
  }, [entries, kind, locale]);
  const {traces, maxAmplitude} = chartProps;
  return (
    <Surface
      title={t('point.waterfall')}
      detail={t('point.tallestLine', {
        amplitude: t('common.rms', {unit: formatAmplitude(maxAmplitude)}),
      })}>
      <WaterfallChart
        {...chartProps}
        summary={t('point.waterfallSummary', {
          total: traces.length,
          first: traces[0].label,
          last: traces[traces.length - 1].label,
        })}
      />
      <SpectrumKindControl
        label={t('point.waterfall')}
        value={kind}
        onChange={setKind}
      />
    </Surface>
  );
}

function StoredWaterfall({readingIds}: {readingIds: string[]}) {
  const {t} = useTranslation();
  const {data: entries, retry} = useSessionLoad(
    loadAvailableSpectra,
    readingIds,
  );
  if (entries === undefined) {
    return <LoadingPlaceholder rowCount={3} />;
  }
  const missingCount = readingIds.length - entries.length;
  const hasChart = entries.length >= MIN_TRACE_COUNT;
  return (
    <>
      {hasChart && <Waterfall entries={entries} />}
      {missingCount > 0 && (
        <Surface title={hasChart ? undefined : t('point.waterfall')}>
          <AppText variant="secondary">
            {t('point.spectraMissing', {count: missingCount})}
          </AppText>
          <TextButton label={t('point.downloadSpectra')} onPress={retry} />
        </Surface>
      )}
    </>
  );
}

/** The spectra of the latest of `readings`, which is newest first. Nothing for fewer than two. */
export function WaterfallPanel({
  readings,
}: {
  readings: Reading[];
}): ReactElement | null {
  const readingIds = readings
    .filter(reading => reading.spectrumKey !== null)
    .slice(0, MAX_TRACE_COUNT)
    .map(reading => reading.id);
  return readingIds.length < MIN_TRACE_COUNT ? null : (
    <StoredWaterfall readingIds={readingIds} />
  );
}
