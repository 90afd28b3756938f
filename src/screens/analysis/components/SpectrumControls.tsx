import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {AppText, Chip} from '../../../components/ui';
import type {AsyncResult} from '../../../hooks/useLiveQuery';
import {useFormat} from '../../../i18n/format';
import type {ReadingSpectra} from '../../../operations/loadSpectra';
import {SPACING} from '../../../theme';
import type {SpectrumView} from '../useSpectrumView';
import {SpectrumReadout} from './SpectrumReadout';
import {ViewportControls} from './ViewportControls';

export type BaselineResult = AsyncResult<ReadingSpectra | null>;

interface Props {
  view: SpectrumView;
  baseline?: BaselineResult;
}

function BaselineLegend({baseline: {data, error}}: {baseline: BaselineResult}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return error ? (
    <AppText variant="secondary">{t('point.baselineUnavailable')}</AppText>
  ) : (
    <ChartLegend
      entries={
        data
          ? [
              {shape: 'trace', color: 'brand', label: t('point.thisReading')},
              {
                shape: 'band',
                color: 'outline',
                label: t('point.baselineOf', {
                  date: formatDate(data.reading.takenAt),
                }),
              },
            ]
          : []
      }
    />
  );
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
  return (
    <>
      {baseline && view.settings.isBaselineShown && (
        <BaselineLegend baseline={baseline} />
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
