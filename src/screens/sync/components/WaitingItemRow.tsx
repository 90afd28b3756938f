import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, TextButton} from '../../../components/ui';
import type {QueueEntry} from '../../../database/queueEntries';
import {useSession} from '../../../hooks/useSession';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {useFormat} from '../../../i18n/format';
import {retryQueueItem} from '../../../operations/queueItems';
import {useOperation} from '../../shared/useOperation';
import {useQueueEntryText} from '../useQueueEntryText';
import {SyncStateLabel} from './SyncStateLabel';

interface Props {
  entry: QueueEntry;
  isBlocked: boolean;
}

export function WaitingItemRow({entry, isBlocked}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {isOnline} = useSyncStatus();
  const {formatTime} = useFormat();
  const {run} = useOperation();
  const {icon, title, subtitle, reason} = useQueueEntryText()(entry);
  const {item} = entry;
  const retryTime =
    isOnline && item.state === 'local' ? item.nextAttemptAt : null;
  const lines = [
    subtitle,
    isBlocked && t('sync.blocked'),
    retryTime &&
      `${reason} ${t('sync.nextTry', {time: formatTime(retryTime)})}`,
  ];
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        retryTime ? (
          <TextButton
            label={t('common.retry')}
            onPress={() => run(() => retryQueueItem(session, item))}
          />
        ) : (
          item.state === 'uploading' && <SyncStateLabel syncState="uploading" />
        )
      }
    />
  );
}
