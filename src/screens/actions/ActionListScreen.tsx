import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppBar,
  EmptyPlaceholder,
  FloatingActionButton,
  ScreenLayout,
  useContentStyle,
} from '../../components/ui';
import {listActionsByStatus} from '../../database/actions';
import {createSearchMatcher} from '../../domain/search';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {SPACING} from '../../theme';
import {AsyncContent} from '../shared/AsyncContent';
import {SiteScreen} from '../shared/SiteScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {ActionFilters, type ActionFilter} from './components/ActionFilters';
import {ActionListItem} from './components/ActionListItem';
import {DroppedEditBanners} from './components/DroppedEditBanners';

const DEFAULT_FILTER: ActionFilter = {
  status: 'open',
  priority: null,
  query: '',
};

function SiteActionList({siteId}: {siteId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const contentStyle = useContentStyle(true);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const {status, priority, query} = filter;
  const result = useLiveQuery(listActionsByStatus, siteId, status);
  const isMatch = createSearchMatcher(query);
  const actions = (result.data ?? []).filter(
    action =>
      (priority === null || action.priority === priority) &&
      isMatch([
        action.title,
        action.description,
        action.assetName,
        action.assetTagCode,
      ]),
  );

  const placeholder = result.data?.length ? (
    <EmptyPlaceholder
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatch')}
      message={t('common.noMatchHint')}
      action={{
        label: t('actions.list.clearFilter'),
        onPress: () => setFilter({...DEFAULT_FILTER, status}),
      }}
    />
  ) : (
    <EmptyPlaceholder
      icon={ClipboardCheck}
      title={t(`actions.list.empty.${status}`)}
      message={t(`actions.list.emptyHint.${status}`)}
    />
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          <AppBar title={t('common.tabs.actions')} />
          <ActionFilters siteId={siteId} value={filter} onChange={setFilter} />
        </>
      }
      floatingButton={
        <FloatingActionButton
          label={t('actions.raise')}
          onPress={() => navigation.navigate('ActionForm', {})}
        />
      }>
      <FlashList
        data={actions}
        keyExtractor={action => action.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <DroppedEditBanners siteId={siteId} style={styles.banners} />
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={
          <AsyncContent result={result}>{() => placeholder}</AsyncContent>
        }
        renderItem={({item}) => (
          <View style={styles.item}>
            <ActionListItem action={item} />
          </View>
        )}
      />
    </ScreenLayout>
  );
}

export function ActionListScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SiteScreen header={<AppBar title={t('common.tabs.actions')} />}>
      {site => <SiteActionList key={site.id} siteId={site.id} />}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({
  listHeader: {paddingTop: SPACING.xs},
  banners: {marginBottom: SPACING.md},
  item: {paddingBottom: SPACING.md},
});
