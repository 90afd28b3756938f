import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {useCursor} from '../../../components/charts/cursorStore';
import {AppText, Chip} from '../../../components/ui';
import type {AsyncResult} from '../../../hooks/useLiveQuery';
import {joinParts, useFormat} from '../../../i18n/format';
import type {ReadingSpectra} from '../../../operations/loadSpectra';
import {SPACING} from '../../../theme';
import {getSpectrumValue} from '../spectrumCursor';
import {createSpectrumModel} from '../spectrumModel';
import type {SpectrumView} from '../useSpectrumView';
import {SpectrumReadout} from './SpectrumReadout';
import {ViewportControls} from './ViewportControls';

export type BaselineResult = AsyncResult<ReadingSpectra | null>;

interface Props {
  view: SpectrumView;
  baseline?: BaselineResult;
}

/** Gives the baseline's date and its amplitude at the cursor. */
function BaselineLegend({
  view,
  baseline: {reading, spectra},
}: {
  view: SpectrumView;
  baseline: ReadingSpectra;
}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const cursor = useCursor(view.cursorStore);
  const {kind} = view.settings;
  const model = useMemo(
    () => createSpectrumModel(spectra, kind, reading.metrics?.rpm ?? null),
    [spectra, kind, reading],
  );
  const label = joinParts([
    t('point.baselineOf', {date: formatDate(reading.takenAt)}),
    cursor &&
      view.format.formatAmplitude(
        getSpectrumValue(model, cursor.frequencyHz).amplitude,
      ),
  ]);
  return <ChartLegend entries={[{shape: 'band', color: 'outline', label}]} />;
}

function LayerChips({
  view: {settings, faultFrequencies, updateSettings},
  baseline,
}: Props) {
  const {t} = useTranslation();
  const families = uniq(faultFrequencies.map(({family}) => family));
  const hasBaseline = Boolean(baseline?.data ?? baseline?.error);

  function toggleBaseline() {
    updateSettings({isBaselineShown: !settings.isBaselineShown});
    if (baseline?.error && !settings.isBaselineShown) {
      baseline.retry();
    }
  }

  return (
    (hasBaseline || families.length > 0) && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        {hasBaseline && (
          <Chip
            label={t('point.baseline')}
            isSelected={settings.isBaselineShown}
            onPress={toggleBaseline}
          />
        )}
        {families.map(family => (
          <Chip
            key={family}
            label={
              family === 'speed'
                ? t('point.speedMarkers')
                : family.toUpperCase()
            }
            isSelected={settings.families.includes(family)}
            onPress={() =>
              updateSettings({families: xor(settings.families, [family])})
            }
          />
        ))}
      </ScrollView>
    )
  );
}

/** What stands below the spectrum's chart: legend, readout, marker chips and zoom buttons. */
export function SpectrumControls({view, baseline}: Props): ReactElement {
  const {t} = useTranslation();
  const {isBaselineShown} = view.settings;
  return (
    <>
      {isBaselineShown && baseline?.data && (
        <BaselineLegend view={view} baseline={baseline.data} />
      )}
      {isBaselineShown && Boolean(baseline?.error) && (
        <AppText variant="secondary">{t('point.baselineUnavailable')}</AppText>
      )}
      <SpectrumReadout view={view} />
      <LayerChips view={view} baseline={baseline} />
      <ViewportControls
        label={t('point.spectrum')}
        viewport={view.viewport}
        getCursorValue={() => view.cursorStore.getCursor()?.frequencyHz}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  chips: {gap: 6, paddingHorizontal: SPACING.lg},
});
