import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {AppText, Column, IconButton, Row} from '../../components/ui';
import {FIXED_COLORS, SPACING} from '../../theme';
import {StoredPhoto} from './StoredPhoto';
import {usePagerGestures} from './usePagerGestures';

export interface PagerPhoto {
  siteId: string;
  mediaKey: string;
  label: string;
  caption: string | null;
}

interface Props {
  photos: PagerPhoto[];
  index: number;
  onChangeIndex: (index: number) => void;
}

/** Shows one photo at a time. Each gesture also has a button. */
export function PhotoPager({
  photos,
  index,
  onChangeIndex,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const {gesture, stripStyle, zoomStyle, isZoomed, toggleZoom} =
    usePagerGestures({
      index,
      pageCount: photos.length,
      width,
      height,
      onChangeIndex,
    });
  const {caption} = photos[index];

  function renderPage(photo: PagerPhoto, pageIndex: number) {
    const isCurrent = pageIndex === index;
    // A decoded photo takes 12 MB, so only the neighbours are mounted.
    return Math.abs(pageIndex - index) > 1 ? null : (
      <View
        key={photo.mediaKey}
        aria-hidden={!isCurrent}
        style={[styles.page, {left: pageIndex * width, width}]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <StoredPhoto
            siteId={photo.siteId}
            mediaKey={photo.mediaKey}
            label={photo.label}
            resizeMode="contain"
            style={styles.photo}
          />
        </Animated.View>
      </View>
    );
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.viewport}
          onLayout={event => setSize(event.nativeEvent.layout)}>
          <Animated.View
            style={[styles.fill, {width: photos.length * width}, stripStyle]}>
            {photos.map(renderPage)}
          </Animated.View>
        </View>
      </GestureDetector>
      <Column style={styles.controls}>
        {caption !== null && <AppText align="center">{caption}</AppText>}
        <Row style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label={t('actions.photo.previous')}
            disabled={index === 0}
            onPress={() => onChangeIndex(index - 1)}
          />
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={t(
              isZoomed ? 'actions.photo.zoomOut' : 'actions.photo.zoomIn',
            )}
            onPress={toggleZoom}
          />
          <IconButton
            icon={ChevronRight}
            label={t('actions.photo.next')}
            disabled={index === photos.length - 1}
            onPress={() => onChangeIndex(index + 1)}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  viewport: {flex: 1, overflow: 'hidden'},
  page: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
  photo: {
    flex: 1,
    borderRadius: 0,
    backgroundColor: FIXED_COLORS.photoBackdrop,
    pointerEvents: 'none',
  },
  controls: {padding: SPACING.lg},
  buttons: {justifyContent: 'center', gap: SPACING.xxl},
});
