import orderBy from 'lodash/orderBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCursor} from '../../../components/charts/cursorStore';
import {AppText, Icon, Touchable} from '../../../components/ui';
import {joinParts} from '../../../i18n/format';
import {createThemedStyles, RADII, SPACING} from '../../../theme';
import {findMatch} from '../faultFrequencies';
import type {SpectrumView} from '../useSpectrumView';

const PEAK_COUNT = 8;

function PeakRows({view}: {view: SpectrumView}) {
  const styles = useStyles();
  const {model, format} = view;
  const cursor = useCursor(view.cursorStore);
  return orderBy(model.peaks, 'amplitude', 'desc')
    .slice(0, PEAK_COUNT)
    .map(peak => {
      const frequency = format.formatFrequency(peak.frequencyHz);
      const order = format.formatAlternateFrequency(peak.frequencyHz);
      const amplitude = format.formatAmplitude(peak.amplitude);
      const match = findMatch(peak.frequencyHz, view.faultFrequencies);
      const isSelected = cursor?.frequencyHz === peak.frequencyHz;
      return (
        <Touchable
          key={peak.frequencyHz}
          role="radio"
          aria-checked={isSelected}
          label={joinParts([frequency, order, match?.name, amplitude])}
          onPress={() => view.moveCursor(peak)}
          style={[styles.row, styles.peak, isSelected && styles.selected]}>
          <AppText variant="control" style={styles.wideCell}>
            {frequency}
          </AppText>
          <AppText variant="secondary" style={styles.cell}>
            {order}
          </AppText>
          <AppText
            variant="label"
            color={match?.family === 'speed' ? 'orderMarker' : 'bearingMarker'}
            style={styles.cell}>
            {match?.name}
          </AppText>
          <AppText variant="control" align="right" style={styles.amplitudeCell}>
            {amplitude}
          </AppText>
        </Touchable>
      );
    });
}

/** The largest peaks, collapsed at first. A tap puts the cursor on one. */
export function PeakList({view}: {view: SpectrumView}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (view.model.peaks.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <Touchable
        label={t('point.largestPeaks')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}>
        <AppText variant="control" color="brand" style={styles.cell}>
          {t('point.largestPeaks')}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="brand" />
      </Touchable>
      {isExpanded && <PeakRows view={view} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {marginTop: -SPACING.xs, marginBottom: -SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  peak: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
  },
  selected: {backgroundColor: colors.brandFill},
  cell: {flex: 1},
  wideCell: {flex: 1.5},
  amplitudeCell: {flex: 1.7},
}));
