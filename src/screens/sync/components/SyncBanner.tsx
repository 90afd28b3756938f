import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, TextButton} from '../../../components/ui';
import {CONDITION_STYLES, useSyncSummary} from '../useSyncSummary';

/** Leads to the Sync screen while work has failed or cannot be sent. */
export function SyncBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {condition, waitingCount, failedCount} = useSyncSummary();
  const hasFailed = condition === 'failed';
  if (!hasFailed && (waitingCount === 0 || condition === 'syncing')) {
    return null;
  }
  return (
    <Banner
      {...CONDITION_STYLES[condition]}
      title={
        hasFailed
          ? t('sync.banner.failed', {count: failedCount})
          : t('sync.banner.waiting', {count: waitingCount})
      }
      message={t(
        hasFailed ? 'sync.banner.failedHint' : 'sync.banner.waitingHint',
      )}>
      <TextButton
        label={t('sync.banner.review')}
        onPress={() => navigation.navigate('Sync')}
      />
    </Banner>
  );
}
