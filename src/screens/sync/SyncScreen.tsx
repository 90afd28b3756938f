import {FlashList} from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppBar,
  Button,
  ListGroupSegment,
  ScreenLayout,
  SectionHeader,
  useContentStyle,
} from '../../components/ui';
import {listQueueEntries} from '../../database/queueEntries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import type {RootScreenProps} from '../../navigation/types';
import {retryAllQueueItems} from '../../operations/queueItems';
import {SPACING} from '../../theme';
import {AsyncContent} from '../shared/AsyncContent';
import {useOperation} from '../shared/useOperation';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {FailedItemCard} from './components/FailedItemCard';
import {OfflineDataSection} from './components/OfflineDataSection';
import {SyncStatusCard} from './components/SyncStatusCard';
import {WaitingItemRow} from './components/WaitingItemRow';
import {buildSyncRows, type SyncRow} from './syncRows';
import {useSyncSummary} from './useSyncSummary';

function SyncListItem({row}: {row: SyncRow}) {
  const {t} = useTranslation();
  switch (row.kind) {
    case 'header':
      return (
        <View style={styles.header}>
          <SectionHeader
            title={t(`sync.section.${row.section}`)}
            detail={String(row.count)}
          />
        </View>
      );
    case 'failed':
      return <FailedItemCard entry={row.entry} />;
    case 'waiting':
      return (
        <ListGroupSegment isFirst={row.isFirst} isLast={row.isLast}>
          <WaitingItemRow entry={row.entry} isBlocked={row.isBlocked} />
        </ListGroupSegment>
      );
  }
}

export function SyncScreen({
  navigation,
}: RootScreenProps<'Sync'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const summary = useSyncSummary();
  const {isOnline} = useSyncStatus();
  const entries = useLiveQuery(listQueueEntries);
  const contentStyle = useContentStyle();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const {run, isRunning} = useOperation();

  return (
    <ScreenLayout
      isScrollable={entries.data === undefined}
      header={<AppBar title={t('sync.title')} onBack={navigation.goBack} />}
      footer={
        summary.failedCount > 0 ? (
          <Button
            grow
            icon={RotateCw}
            label={t('sync.retryAll')}
            onPress={() => run(() => retryAllQueueItems(session))}
          />
        ) : (
          <Button
            grow
            icon={RefreshCw}
            label={t('sync.syncNow')}
            disabled={!isOnline}
            isBusy={isRunning}
            onPress={() => run(session.syncLoop.requestSync)}
          />
        )
      }>
      <AsyncContent result={entries}>
        {data => (
          <FlashList
            data={buildSyncRows(data)}
            keyExtractor={row => row.key}
            getItemType={row => row.kind}
            renderItem={({item}) => <SyncListItem row={item} />}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={contentStyle}
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            ListHeaderComponent={<SyncStatusCard summary={summary} />}
            ListFooterComponent={<OfflineDataSection />}
          />
        )}
      </AsyncContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({header: {marginBottom: SPACING.md}});
