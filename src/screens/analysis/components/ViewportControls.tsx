import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Viewport} from '../../../components/charts/useViewport';
import {getSpan, isInInterval} from '../../../components/charts/viewport';
import {IconButton, Row} from '../../../components/ui';
import {createThemedStyles, RADII} from '../../../theme';

const ZOOM_FACTOR = 2;
const PAN_SHARE = 0.5;
const SPAN_TOLERANCE = 1.001;

interface Props {
  /** Names the group for screen readers. */
  label: string;
  viewport: Viewport;
  /** Zooming keeps the cursor in place if it is visible. */
  getCursorValue: () => number | undefined;
}

/** The buttons that do what pinching and panning do. */
export function ViewportControls({
  label,
  viewport,
  getCursorValue,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {interval, bounds, minSpan} = viewport;
  const isAtStart = interval[0] <= bounds[0];
  const isAtEnd = interval[1] >= bounds[1];

  function zoomAtCursor(factor: number) {
    const value = getCursorValue();
    const isVisible = value !== undefined && isInInterval(value, interval);
    viewport.zoom(factor, isVisible ? value : (interval[0] + interval[1]) / 2);
  }

  return (
    <Row role="toolbar" aria-label={label} gap="none" style={styles.toolbar}>
      <IconButton
        variant="plain"
        icon={ArrowLeft}
        label={t('point.panLeft')}
        disabled={isAtStart}
        onPress={() => viewport.pan(-PAN_SHARE)}
      />
      <IconButton
        variant="plain"
        icon={ZoomOut}
        label={t('point.zoomOut')}
        disabled={isAtStart && isAtEnd}
        onPress={() => zoomAtCursor(1 / ZOOM_FACTOR)}
      />
      <IconButton
        variant="plain"
        icon={RotateCcw}
        label={t('point.resetZoom')}
        disabled={viewport.isDefault}
        onPress={() => viewport.setInterval(null)}
      />
      <IconButton
        variant="plain"
        icon={ZoomIn}
        label={t('point.zoomIn')}
        disabled={getSpan(interval) <= minSpan * SPAN_TOLERANCE}
        onPress={() => zoomAtCursor(ZOOM_FACTOR)}
      />
      <IconButton
        variant="plain"
        icon={ArrowRight}
        label={t('point.panRight')}
        disabled={isAtEnd}
        onPress={() => viewport.pan(PAN_SHARE)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    justifyContent: 'space-around',
    borderRadius: RADII.control,
    backgroundColor: colors.neutralFill,
  },
}));
