import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  Divider,
  IconTile,
  Row,
  Surface,
  TextButton,
  useConfirmation,
} from '../../../components/ui';
import type {QueueEntry} from '../../../database/queueEntries';
import {useServices} from '../../../hooks/useServices';
import {useSession} from '../../../hooks/useSession';
import {joinParts} from '../../../i18n/format';
import {
  discardFailedItem,
  listDependantEntries,
  retryQueueItem,
} from '../../../operations/queueItems';
import {sharePhoto} from '../../../operations/sharePhoto';
import {SPACING} from '../../../theme';
import {StoredPhoto} from '../../photos/StoredPhoto';
import {useOperation} from '../../shared/useOperation';
import {useQueueEntryText} from '../useQueueEntryText';

const MAX_LISTED_DEPENDANTS = 5;

export function FailedItemCard({entry}: {entry: QueueEntry}): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {shareSheet} = useServices();
  const requestConfirmation = useConfirmation();
  const {run} = useOperation();
  const getText = useQueueEntryText();
  const {item} = entry;
  const {icon, title, subtitle, reason} = getText(entry);
  const photoKey = item.media.find(({kind}) => kind === 'photo')?.key;
  const photo = photoKey ? {siteId: item.siteId, mediaKey: photoKey} : null;

  function formatDependants(dependants: QueueEntry[]) {
    const lines = dependants
      .slice(0, MAX_LISTED_DEPENDANTS)
      .map(getText)
      .map(text => `• ${joinParts([text.title, text.names])}`);
    const count = dependants.length - lines.length;
    return [
      t('sync.discard.dependants', {count: dependants.length}),
      ...lines,
      ...(count > 0 ? [t('sync.discard.more', {count})] : []),
    ].join('\n');
  }

  async function confirmDiscard() {
    const dependants = await listDependantEntries(session, item);
    const paragraphs = [
      t(
        item.operation === 'create'
          ? 'sync.discard.create'
          : 'sync.discard.revert',
      ),
      ...(dependants.length > 0 ? [formatDependants(dependants)] : []),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardFailedItem(session, item);
    }
  }

  return (
    <Surface style={styles.card}>
      <Row>
        {photo ? (
          <StoredPhoto {...photo} label={title} style={styles.photo} />
        ) : (
          <IconTile icon={icon} tone="warning" />
        )}
        <Column gap="none" grow>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Column>
      </Row>
      <AppText color="warning">{reason}</AppText>
      <Column gap="xs">
        <Divider />
        <Row gap="none" wrap style={styles.buttons}>
          <TextButton
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => run(() => retryQueueItem(session, item))}
          />
          {photo && (
            <TextButton
              icon={Share2}
              label={t('sync.sharePhoto')}
              onPress={() =>
                run(() =>
                  sharePhoto(session, shareSheet, {
                    ...photo,
                    title: entry.name ?? title,
                  }),
                )
              }
            />
          )}
          <TextButton
            icon={Trash2}
            label={t('sync.discard.confirm')}
            onPress={() => run(confirmDiscard)}
          />
        </Row>
      </Column>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md, paddingBottom: SPACING.xs},
  photo: {width: 56, height: 56},
  buttons: {columnGap: SPACING.xl},
});
