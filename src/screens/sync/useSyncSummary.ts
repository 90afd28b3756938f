import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isToday} from 'date-fns/isToday';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError, UNREACHABLE_CODE} from '../../api/ApiError';
import type {LucideIcon} from '../../components/ui';
import {getQueueSummary} from '../../database/syncQueue';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import {useFormat} from '../../i18n/format';
import type {Tone} from '../../theme';

const TEXT_REFRESH_INTERVAL_MS = 30_000;

export type SyncCondition =
  'failed' | 'offline' | 'unreachable' | 'error' | 'syncing' | 'synced';

export const CONDITION_STYLES: Record<
  SyncCondition,
  {icon: LucideIcon; tone: Tone}
> = {
  failed: {icon: CloudAlert, tone: 'warning'},
  offline: {icon: CloudOff, tone: 'neutral'},
  unreachable: {icon: CloudOff, tone: 'neutral'},
  error: {icon: CloudAlert, tone: 'neutral'},
  syncing: {icon: CloudUpload, tone: 'brand'},
  synced: {icon: CloudCheck, tone: 'ok'},
};

export interface SyncSummary {
  condition: SyncCondition;
  /** The condition in a few words. */
  title: string;
  waitingCount: number;
  failedCount: number;
  /** "Synced 2 min ago", or null before the first sync. */
  lastSyncText: string | null;
}

function useLastSyncText(lastSyncedAt: string | null) {
  const {t} = useTranslation();
  const {clock} = useSession();
  const {formatTime, formatDate} = useFormat();
  const [, refreshText] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshText, TEXT_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (lastSyncedAt === null) {
    return null;
  }
  const count = differenceInMinutes(clock.getTime(), lastSyncedAt);
  if (count < 1) {
    return t('sync.syncedJustNow');
  }
  if (count < 60) {
    return t('sync.syncedMinutesAgo', {count});
  }
  const format = isToday(lastSyncedAt) ? formatTime : formatDate;
  return t('sync.syncedAt', {time: format(lastSyncedAt)});
}

export function useSyncSummary(): SyncSummary {
  const {t} = useTranslation();
  const {isOnline, error} = useSyncStatus();
  const {
    waitingCount = 0,
    failedCount = 0,
    lastSyncedAt = null,
  } = useLiveQuery(getQueueSummary).data ?? {};
  const lastSyncText = useLastSyncText(lastSyncedAt);

  function getCondition(): SyncCondition {
    if (failedCount > 0) {
      return 'failed';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (error) {
      const isUnreachable =
        error instanceof ApiError && error.code === UNREACHABLE_CODE;
      return isUnreachable ? 'unreachable' : 'error';
    }
    return waitingCount > 0 || lastSyncedAt === null ? 'syncing' : 'synced';
  }

  const condition = getCondition();
  const title =
    condition === 'failed'
      ? t('sync.failed', {count: failedCount})
      : t(`sync.${condition}`);
  return {condition, title, waitingCount, failedCount, lastSyncText};
}
