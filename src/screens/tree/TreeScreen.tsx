import {FlashList} from '@shopify/flash-list';
import xor from 'lodash/xor';
import Factory from 'lucide-react-native/icons/factory';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  ChipGroup,
  EmptyPlaceholder,
  Icon,
  ListGroupSegment,
  ListRow,
  ScreenLayout,
  SearchField,
  StatusBadge,
  useContentStyle,
} from '../../components/ui';
import {getSiteTree} from '../../database/tree';
import type {Site} from '../../domain/records';
import type {ConditionStatus} from '../../domain/status';
import {countPointsByStatus} from '../../domain/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {TabScreenProps} from '../../navigation/types';
import {AsyncContent} from '../shared/AsyncContent';
import {NoAssetsPlaceholder} from '../shared/NoAssetsPlaceholder';
import {SiteScreen} from '../shared/SiteScreen';
import {useSyncRefresh} from '../shared/useSyncRefresh';
import {TreeRowItem} from './components/TreeRowItem';
import {listTreeRows} from './treeRows';

const FILTER_STATUSES = ['alarm', 'warning', 'noData'] as const;

interface Props {
  site: Site;
  status: ConditionStatus | null;
  onChangeStatus: (status: ConditionStatus | null) => void;
}

function SiteTreeList({site, status, onChangeStatus}: Props) {
  const {t} = useTranslation();
  const result = useLiveQuery(getSiteTree, site.id);
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const [toggled, setToggled] = useState({filterKey: '', ids: [] as string[]});
  const filterKey = `${status}:${query}`;
  const toggledIds = toggled.filterKey === filterKey ? toggled.ids : [];
  const tree = result.data;
  const title = <AppBar title={t('common.tabs.tree')} />;

  if (!tree || tree.roots.length === 0) {
    return (
      <ScreenLayout header={title}>
        <AsyncContent result={result}>
          {() => <NoAssetsPlaceholder />}
        </AsyncContent>
      </ScreenLayout>
    );
  }

  const counts = countPointsByStatus(tree.points);
  const rows = listTreeRows(tree.roots, {query, status}, new Set(toggledIds));
  const statusOptions = [
    {value: null, label: `${t('tree.all')} ${tree.points.length}`},
    ...FILTER_STATUSES.map(value => ({
      value,
      label: `${t(`common.status.${value}`)} ${counts[value]}`,
    })),
  ];
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          {title}
          <SearchField
            placeholder={t('tree.search')}
            value={query}
            onChange={setQuery}
          />
          <ChipGroup
            label={t('tree.filter')}
            options={statusOptions}
            value={status}
            onChange={onChangeStatus}
          />
        </>
      }>
      <FlashList
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => row.kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <ListRow
            leading={<Icon icon={Factory} />}
            title={site.name}
            trailing={<StatusBadge status={tree.status} />}
          />
        }
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={SearchX}
            tone="neutral"
            title={t('common.noMatch')}
            message={t('common.noMatchHint')}
          />
        }
        renderItem={({item, index}) => (
          <ListGroupSegment
            isFirst={item.depth === 0}
            isLast={(rows[index + 1]?.depth ?? 0) === 0}>
            <TreeRowItem
              row={item}
              onToggle={id =>
                setToggled({filterKey, ids: xor(toggledIds, [id])})
              }
            />
          </ListGroupSegment>
        )}
      />
    </ScreenLayout>
  );
}

export function TreeScreen({
  route,
  navigation,
}: TabScreenProps<'Tree'>): ReactElement {
  const {t} = useTranslation();
  return (
    <SiteScreen header={<AppBar title={t('common.tabs.tree')} />}>
      {site => (
        <SiteTreeList
          key={site.id}
          site={site}
          status={route.params?.status ?? null}
          onChangeStatus={status => navigation.setParams({status})}
        />
      )}
    </SiteScreen>
  );
}
