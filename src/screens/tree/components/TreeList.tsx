import {FlashList} from '@shopify/flash-list';
import Factory from 'lucide-react-native/icons/factory';
import {useMemo, useState, type ReactElement} from 'react';
import {
  Icon,
  ListGroupSegment,
  ListRow,
  StatusBadge,
  useContentStyle,
} from '../../../components/ui';
import type {SiteTree} from '../../../domain/tree';
import {usePermission} from '../../../hooks/useSession';
import {NoMatchPlaceholder} from '../../shared/NoMatchPlaceholder';
import {useSyncRefresh} from '../../shared/useSyncRefresh';
import {
  listTreeRows,
  type ExpansionOverrides,
  type TreeFilter,
} from '../treeRows';
import type {TreeMenus} from '../useTreeMenus';
import {TreeRowItem} from './TreeRowItem';

interface Props {
  siteName: string;
  tree: SiteTree;
  filter: TreeFilter;
  /** Set while the user edits the tree. */
  menus: TreeMenus | undefined;
}

export function TreeList({siteName, tree, filter, menus}: Props): ReactElement {
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const contentStyle = useContentStyle(usePermission('editTree'));
  // Each filter has its own expansion, so clearing a search restores the earlier view.
  const [overridesByFilter, setOverridesByFilter] = useState<
    Partial<Record<string, ExpansionOverrides>>
  >({});
  const filterKey = `${filter.status}:${filter.query}`;
  const overrides = overridesByFilter[filterKey];
  const rows = useMemo(
    () => listTreeRows(tree.roots, filter, overrides ?? {}),
    [tree, filter, overrides],
  );

  function setExpanded(nodeId: string, isExpanded: boolean) {
    setOverridesByFilter({
      ...overridesByFilter,
      [filterKey]: {...overrides, [nodeId]: isExpanded},
    });
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={contentStyle}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <ListRow
          leading={<Icon icon={Factory} />}
          title={siteName}
          trailing={<StatusBadge status={tree.status} />}
        />
      }
      ListEmptyComponent={NoMatchPlaceholder}
      renderItem={({item, index}) => (
        <ListGroupSegment
          isFirst={item.depth === 0}
          isLast={(rows[index + 1]?.depth ?? 0) === 0}>
          <TreeRowItem row={item} menus={menus} onExpand={setExpanded} />
        </ListGroupSegment>
      )}
    />
  );
}
