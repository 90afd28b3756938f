import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, Row} from '../../../components/ui';
import {getQueueSummary} from '../../../database/syncQueue';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {joinParts, useFormat} from '../../../i18n/format';
import {SIZES} from '../../../theme';

function useSyncDescription() {
  const {t} = useTranslation();
  const {formatTime} = useFormat();
  const {isOnline, error} = useSyncStatus();
  const {
    waitingCount = 0,
    failedCount = 0,
    lastSyncedAt,
  } = useLiveQuery(getQueueSummary).data ?? {};
  const waiting = waitingCount > 0 && t('sync.waiting', {count: waitingCount});
  if (failedCount > 0) {
    return {icon: CloudAlert, text: t('sync.failed', {count: failedCount})};
  }
  if (!isOnline || error) {
    return {
      icon: CloudOff,
      text: joinParts([
        t(isOnline ? 'sync.unreachable' : 'sync.offline'),
        waiting,
      ]),
    };
  }
  if (waiting || !lastSyncedAt) {
    return {icon: CloudUpload, text: joinParts([t('sync.syncing'), waiting])};
  }
  return {
    icon: CloudCheck,
    text: t('sync.syncedAt', {time: formatTime(lastSyncedAt)}),
  };
}

export function SyncBadge(): ReactElement {
  const {icon, text} = useSyncDescription();
  return (
    <Row gap="xs">
      <Icon icon={icon} color="textSecondary" size={SIZES.smallIcon} />
      <AppText variant="secondary">{text}</AppText>
    </Row>
  );
}
