import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppModal, AppBar} from '../../../components/ui';
import {joinParts} from '../../../i18n/format';
import {createThemedStyles, SIZES, SPACING} from '../../../theme';
import type {SpectrumView} from '../useSpectrumView';
import {PeakList} from './PeakList';
import {SpectrumControls, type BaselineResult} from './SpectrumControls';
import {SpectrumKindControl} from './SpectrumKindControl';
import {SpectrumOptions} from './SpectrumOptions';
import {SpectrumPlot} from './SpectrumPlot';

const PORTRAIT_CHART_SHARE = 0.48;
const SIDE_PANEL_WIDTH = 304;
const APP_BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

interface Props {
  pointName: string;
  view: SpectrumView;
  baseline?: BaselineResult;
  onClose: () => void;
}

/** The chart stays in place while the controls scroll: below it, or beside it in landscape. */
export function FullScreenSpectrum({
  pointName,
  view,
  baseline,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const bodyHeight = height - insets.top - insets.bottom - APP_BAR_HEIGHT;
  return (
    <AppModal onRequestClose={onClose}>
      {/* On Android a modal has a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.root,
          isLandscape && styles.landscape,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <View style={[styles.chart, isLandscape && styles.landscapeChart]}>
          <AppBar
            title={pointName}
            subtitle={joinParts([
              t(`point.spectrumKind.${view.settings.kind}`),
              view.format.amplitudeLabel,
            ])}
            onClose={onClose}
          />
          <SpectrumPlot
            view={view}
            baseline={baseline?.data?.spectra}
            height={
              isLandscape
                ? bodyHeight - SPACING.lg
                : PORTRAIT_CHART_SHARE * bodyHeight
            }
          />
        </View>
        <ScrollView
          style={isLandscape && styles.sidePanel}
          contentContainerStyle={[
            styles.controls,
            {paddingBottom: insets.bottom + SPACING.xxl},
          ]}>
          <SpectrumControls view={view} baseline={baseline} />
          <SpectrumKindControl
            label={t('point.spectrum')}
            value={view.settings.kind}
            onChange={view.selectKind}
          />
          <PeakList view={view} />
          <SpectrumOptions view={view} />
        </ScrollView>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.surface},
  landscape: {flexDirection: 'row'},
  chart: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  landscapeChart: {flex: 1, paddingRight: 0},
  sidePanel: {flexGrow: 0, width: SIDE_PANEL_WIDTH},
  controls: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
