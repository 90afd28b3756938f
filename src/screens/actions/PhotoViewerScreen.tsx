import {useIsFocused, useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppBar, IconButton} from '../../components/ui';
import type {ActionDetails} from '../../database/actionDetails';
import {useServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';
import {useFormat} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {sharePhoto} from '../../operations/sharePhoto';
import {DARK_THEME, FIXED_COLORS, SPACING, ThemeContext} from '../../theme';
import {PhotoPager} from '../photos/PhotoPager';
import {useOperation} from '../shared/useOperation';
import {ActionRecordScreen} from './components/ActionRecordScreen';
import {EvidenceMenu} from './components/EvidenceMenu';

interface Props {
  details: ActionDetails;
  initialEvidenceId: string;
}

function PhotoViewer({details: {action, entries}, initialEvidenceId}: Props) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useSession();
  const {shareSheet} = useServices();
  const {run} = useOperation();
  const [evidenceId, setEvidenceId] = useState(initialEvidenceId);
  const photos = entries
    .flatMap(({item}) =>
      item.mediaKey ? {...item, mediaKey: item.mediaKey} : [],
    )
    .map((item, photoIndex) => ({
      ...item,
      label: item.caption ?? t('actions.photo.name', {number: photoIndex + 1}),
    }));
  const index = photos.findIndex(({id}) => id === evidenceId);
  const isRemoved = index === -1;

  useEffect(() => {
    if (isRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isRemoved, isFocused, navigation]);

  if (isRemoved) {
    return <View style={styles.screen} />;
  }
  const photo = photos[index];
  const sharedPhoto = {...photo, title: `${action.title} ${index + 1}`};
  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <AppBar
          title={t('actions.position', {
            number: index + 1,
            total: photos.length,
          })}
          subtitle={formatDateTime(photo.createdAt)}
          onClose={navigation.goBack}>
          <IconButton
            icon={Share}
            label={t('actions.photo.share')}
            onPress={() =>
              run(() => sharePhoto(session, shareSheet, sharedPhoto))
            }
          />
          <EvidenceMenu item={photo} name={photo.label} variant="raised" />
        </AppBar>
      </View>
      <PhotoPager
        photos={photos}
        index={index}
        onChangeIndex={nextIndex => setEvidenceId(photos[nextIndex].id)}
      />
    </SafeAreaView>
  );
}

export function PhotoViewerScreen({
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const {actionId, evidenceId} = route.params;
  return (
    <ThemeContext value={DARK_THEME}>
      <ActionRecordScreen actionId={actionId}>
        {details => (
          <PhotoViewer details={details} initialEvidenceId={evidenceId} />
        )}
      </ActionRecordScreen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.photoBackdrop},
  header: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
