import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Column, Row, Surface, Touchable} from '../../../components/ui';
import type {EvidenceEntry} from '../../../database/evidence';
import {joinParts, useFormat} from '../../../i18n/format';
import {SPACING} from '../../../theme';
import {StoredPhoto} from '../../photos/StoredPhoto';
import {SyncStateLabel} from '../../sync/components/SyncStateLabel';
import {EvidenceMenu} from './EvidenceMenu';
import {ReadingPreview} from './ReadingPreview';

interface Props {
  entry: EvidenceEntry;
  /** The 1-based position among the action's photos, which names a photo without a caption. */
  photoNumber: number;
}

export function EvidenceTile({entry, photoNumber}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const navigation = useNavigation();
  const {item, reading, point} = entry;
  const defaultName =
    item.kind === 'photo'
      ? t('actions.photo.name', {number: photoNumber})
      : (point?.name ?? t('actions.evidence.reading'));
  const name = item.caption ?? defaultName;
  const subtitle =
    reading &&
    joinParts([
      item.caption && defaultName,
      formatRelativeDay(reading.takenAt),
    ]);
  return (
    <Surface style={styles.tile}>
      {item.mediaKey !== null && (
        <Touchable
          label={name}
          style={styles.content}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              actionId: item.actionId,
              evidenceId: item.id,
            })
          }>
          <StoredPhoto
            siteId={item.siteId}
            mediaKey={item.mediaKey}
            label={name}
            style={styles.photo}
          />
        </Touchable>
      )}
      {item.readingId !== null && (
        <ReadingPreview
          readingId={item.readingId}
          entry={entry}
          name={name}
          style={[styles.content, styles.reading]}
        />
      )}
      {item.syncState === 'failed' && (
        <View style={styles.syncState}>
          <SyncStateLabel syncState={item.syncState} />
        </View>
      )}
      <Row gap="none">
        <Column gap="none" grow style={styles.caption}>
          <AppText variant="secondary" color="text" numberOfLines={2}>
            {name}
          </AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </Column>
        <EvidenceMenu item={item} name={name} variant="plain" />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, padding: 0, gap: 0},
  content: {flexGrow: 1, minHeight: 116, padding: SPACING.sm, paddingBottom: 0},
  photo: {flexGrow: 1},
  reading: {padding: SPACING.md},
  syncState: {alignItems: 'flex-start', padding: SPACING.sm, paddingBottom: 0},
  caption: {paddingLeft: SPACING.md, paddingVertical: SPACING.xs},
});
