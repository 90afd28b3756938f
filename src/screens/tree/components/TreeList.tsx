import {FlashList, type FlashListRef} from '@shopify/flash-list';
import Factory from 'lucide-react-native/icons/factory';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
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
  type TreeRow,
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
  const list = useRef<FlashListRef<TreeRow>>(null);
  const currentDate = new Date().toDateString();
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

  const setExpanded = useCallback(
    (nodeId: string, isExpanded: boolean) =>
      setOverridesByFilter(current => ({
        ...current,
        [filterKey]: {...current[filterKey], [nodeId]: isExpanded},
      })),
    [filterKey],
  );

  // The previous filter's scroll offset would hide the first matches.
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  return (
    <FlashList
      ref={list}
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
          <TreeRowItem
            row={item}
            currentDate={currentDate}
            menus={menus}
            onExpand={setExpanded}
          />
        </ListGroupSegment>
      )}
    />
  );
}
