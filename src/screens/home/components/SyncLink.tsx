import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../theme';
import {SyncBadge} from '../../sync/components/SyncBadge';

/** It has no label of its own, so that screen readers read the badge's text. */
export function SyncLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('home.openSync')}
      onPress={() => navigation.navigate('Sync')}
      style={({pressed}) => [styles.link, pressed && styles.pressed]}>
      <SyncBadge />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends below the text, into the gap above the content.
  link: {minHeight: SIZES.touchTarget, marginBottom: -SPACING.xxl},
  pressed: {opacity: 0.65},
});
