import Maximize from 'lucide-react-native/icons/maximize-2';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  IconButton,
  ModalSheet,
  Row,
  Surface,
} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import {getMachineData} from '../../../domain/capture';
import type {Reading} from '../../../domain/records';
import type {Spectra} from '../../../signal/spectrum';
import {SPACING} from '../../../theme';
import {useSpectrumView, type SpectrumView} from '../useSpectrumView';
import {FullScreenSpectrum} from './FullScreenSpectrum';
import {PeakList} from './PeakList';
import {SpectrumControls, type BaselineResult} from './SpectrumControls';
import {SpectrumKindControl} from './SpectrumKindControl';
import {SpectrumOptions} from './SpectrumOptions';
import {SpectrumPlot} from './SpectrumPlot';
import {SpectrumReadout} from './SpectrumReadout';

const CHART_HEIGHT = 196;

export type SpectrumPanelHandle = Pick<SpectrumView, 'showFinding'>;

interface Props {
  ref?: Ref<SpectrumPanelHandle>;
  pointContext: PointContext;
  reading: Pick<Reading, 'metrics' | 'findings'>;
  spectra: Spectra;
  baseline?: BaselineResult;
  /** Shows only the chart and its readout. The full-screen view has the other controls. */
  isCompact?: boolean;
}

export function SpectrumPanel({
  ref,
  pointContext: {point, asset},
  reading,
  spectra,
  baseline,
  isCompact,
}: Props): ReactElement {
  const {t} = useTranslation();
  const machine = {
    rpm: reading.metrics?.rpm ?? null,
    bearing: getMachineData(point, asset).bearing,
  };
  const view = useSpectrumView(spectra, machine, reading.findings);
  const [modal, setModal] = useState<'options' | 'fullScreen' | null>(null);
  useImperativeHandle(ref, () => ({showFinding: view.showFinding}));
  const closeModal = () => setModal(null);

  return (
    <Surface style={styles.surface}>
      <Row gap="none" style={styles.header}>
        <Row wrap grow gap="sm" style={styles.title}>
          <AppText variant="rowTitle" role="heading">
            {t('point.spectrum')}
          </AppText>
          <AppText variant="secondary">{view.format.amplitudeLabel}</AppText>
        </Row>
        {!isCompact && (
          <IconButton
            variant="plain"
            icon={Sliders}
            label={t('point.spectrumOptions')}
            onPress={() => setModal('options')}
          />
        )}
        <IconButton
          variant="plain"
          icon={Maximize}
          label={t('point.fullScreen')}
          onPress={() => setModal('fullScreen')}
        />
      </Row>
      {!isCompact && (
        <SpectrumKindControl
          label={t('point.spectrum')}
          value={view.settings.kind}
          onChange={view.selectKind}
        />
      )}
      {modal === 'fullScreen' ? (
        <View style={styles.chartPlaceholder}>
          <FullScreenSpectrum
            pointName={point.name}
            view={view}
            baseline={baseline}
            onClose={closeModal}
          />
        </View>
      ) : (
        <SpectrumPlot
          view={view}
          baseline={baseline?.data?.spectra}
          height={CHART_HEIGHT}
          isZoomable={!isCompact}
        />
      )}
      {isCompact ? (
        <SpectrumReadout view={view} />
      ) : (
        <>
          <SpectrumControls view={view} baseline={baseline} />
          <PeakList view={view} />
        </>
      )}
      {modal === 'options' && (
        <ModalSheet title={t('point.spectrumOptions')} onClose={closeModal}>
          {() => <SpectrumOptions view={view} />}
        </ModalSheet>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: {gap: SPACING.sm},
  // The buttons' touch targets reach into the surface's padding.
  header: {
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  title: {alignItems: 'baseline', rowGap: 0},
  chartPlaceholder: {height: CHART_HEIGHT},
});
