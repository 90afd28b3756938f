import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {AppText, Icon} from '../../components/ui';
import {createThemedStyles, RADII, SPACING, useTheme} from '../../theme';
import {usePhotoUri} from './usePhotoUri';

interface Props {
  siteId: string;
  mediaKey: string;
  /** Describes the photo for screen readers. */
  label: string;
  /** Must give the frame its size. */
  style?: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
}

/** A photo of the media store, with its loading and not-downloaded states. */
export function StoredPhoto({
  siteId,
  mediaKey,
  label,
  style,
  resizeMode = 'cover',
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {data: uri, error} = usePhotoUri(siteId, mediaKey);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{uri}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : error ? (
        <View style={styles.notice}>
          <Icon icon={CloudOff} color="textSecondary" />
          <AppText variant="label" color="textSecondary" align="center">
            {t('actions.photo.notDownloaded')}
          </AppText>
        </View>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.neutralFill,
    // A press that begins on the spinner would be lost when the image replaces it.
    pointerEvents: 'none',
  },
  notice: {alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm},
}));
