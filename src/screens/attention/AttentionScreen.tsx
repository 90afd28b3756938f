import {FlashList} from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppBar,
  AppText,
  ChipGroup,
  EmptyPlaceholder,
  ScreenLayout,
  SearchField,
  useContentStyle,
} from '../../components/ui';
import {listOpenActions} from '../../database/actions';
import {getSiteTree} from '../../database/tree';
import type {AttentionItem} from '../../domain/attention';
import {createSearchMatcher} from '../../domain/search';
import type {SiteTree} from '../../domain/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme';
import {AsyncContent} from '../shared/AsyncContent';
import {NoMatchPlaceholder} from '../shared/NoMatchPlaceholder';
import {SiteScreen} from '../shared/SiteScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {AttentionCard} from './components/AttentionCard';
import {useAttentionItems} from './useAttentionItems';
import {useEmptyAttention} from './useEmptyAttention';

const FILTERS = [
  {labelKey: 'attention.all', isMatch: () => true},
  {
    labelKey: 'common.status.alarm',
    isMatch: item => item.worstPoint.status === 'alarm',
  },
  {
    labelKey: 'common.status.warning',
    isMatch: item => item.worstPoint.status === 'warning',
  },
  {labelKey: 'attention.withFinding', isMatch: item => item.finding !== null},
] as const satisfies {
  labelKey: string;
  isMatch: (item: AttentionItem) => boolean;
}[];

interface Props {
  siteId: string;
  appBar: ReactElement;
}

function AttentionList({siteId, appBar, tree}: Props & {tree: SiteTree}) {
  const {t} = useTranslation();
  const items = useAttentionItems(tree);
  const empty = useEmptyAttention(tree);
  const openActions = useLiveQuery(listOpenActions, siteId).data;
  const refresh = useSyncRefresh();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const [filterIndex, setFilterIndex] = useState(0);
  if (items.length === 0) {
    return (
      <ScreenLayout header={appBar} refresh={refresh}>
        <EmptyPlaceholder {...empty} />
      </ScreenLayout>
    );
  }

  const matchesQuery = createSearchMatcher(query);
  const visibleItems = items
    .filter(FILTERS[filterIndex].isMatch)
    .filter(({asset}) => matchesQuery([asset.name, asset.tagCode]));
  const actionCounts = countBy(openActions, 'assetId');
  const filterOptions = FILTERS.map(({labelKey, isMatch}, index) => ({
    value: index,
    label: `${t(labelKey)} ${items.filter(isMatch).length}`,
  }));
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          {appBar}
          <SearchField
            placeholder={t('attention.search')}
            value={query}
            onChange={setQuery}
          />
          <ChipGroup
            label={t('attention.filter')}
            options={filterOptions}
            value={filterIndex}
            onChange={setFilterIndex}
          />
        </>
      }>
      <FlashList
        data={visibleItems}
        keyExtractor={item => item.asset.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        ListEmptyComponent={NoMatchPlaceholder}
        ListFooterComponent={
          visibleItems.length > 1 ? (
            <AppText variant="secondary" align="center" style={styles.footer}>
              {t('attention.ranking')}
            </AppText>
          ) : null
        }
        renderItem={({item}) => (
          <AttentionCard
            item={item}
            openActionCount={actionCounts[item.asset.id] ?? 0}
          />
        )}
      />
    </ScreenLayout>
  );
}

function SiteAttention({siteId, appBar}: Props) {
  const result = useLiveQuery(getSiteTree, siteId);
  return result.data ? (
    <AttentionList siteId={siteId} appBar={appBar} tree={result.data} />
  ) : (
    <ScreenLayout header={appBar}>
      <AsyncContent result={result}>{() => null}</AsyncContent>
    </ScreenLayout>
  );
}

export function AttentionScreen({
  navigation,
}: RootScreenProps<'Attention'>): ReactElement {
  const {t} = useTranslation();
  const renderAppBar = (siteName?: string) => (
    <AppBar
      title={t('attention.title')}
      subtitle={siteName}
      onBack={navigation.goBack}
    />
  );
  return (
    <SiteScreen header={renderAppBar()}>
      {site => (
        <SiteAttention siteId={site.id} appBar={renderAppBar(site.name)} />
      )}
    </SiteScreen>
  );
}

const styles = StyleSheet.create({footer: {paddingHorizontal: SPACING.lg}});
