import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Column,
  ListGroupSegment,
  useContentStyle,
  type Refresh,
} from '../../../components/ui';
import {SPACING} from '../../../theme';

export interface ItemGroup<Item> {
  /** A `SectionHeader` above the group's surface. */
  header?: ReactNode;
  items: Item[];
}

type ListEntry<Item> =
  | {kind: 'header'; key: string; header: ReactNode}
  | {kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean};

interface Props<Item> {
  /** Groups without items are left out. */
  groups: ItemGroup<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  placeholder?: ReactElement;
  /** The key of an item to scroll into view. */
  revealedKey?: string;
  hasFloatingButton?: boolean;
  refresh?: Refresh;
}

function listEntries<Item>(
  groups: ItemGroup<Item>[],
  getKey: (item: Item) => string,
): ListEntry<Item>[] {
  return groups.flatMap(({header, items}) => {
    const entries: ListEntry<Item>[] = items.map((item, index) => ({
      kind: 'item',
      key: getKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return header && entries.length > 0
      ? [{kind: 'header', key: `header:${entries[0].key}`, header}, ...entries]
      : entries;
  });
}

/** A virtualised list of surfaces, each with a header and rows. */
export function GroupedList<Item>(props: Props<Item>): ReactElement {
  const contentStyle = useContentStyle(props.hasFloatingButton);
  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  const entries = listEntries(props.groups, props.getKey);
  const revealedIndex = entries.findIndex(({key}) => key === props.revealedKey);

  function revealItem() {
    if (revealedIndex >= 0) {
      void list.current?.scrollToIndex({
        index: revealedIndex,
        viewPosition: 0.6,
      });
    }
  }

  useEffect(revealItem, [revealedIndex]);

  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={contentStyle}
      refreshing={props.refresh?.isRefreshing}
      onRefresh={props.refresh?.onRefresh}
      onLoad={revealItem}
      ListHeaderComponent={
        props.header ? (
          <Column style={styles.listHeader}>{props.header}</Column>
        ) : null
      }
      ListEmptyComponent={props.placeholder}
      renderItem={({item: entry}) =>
        entry.kind === 'header' ? (
          <View style={styles.groupHeader}>{entry.header}</View>
        ) : (
          <ListGroupSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            {props.renderItem(entry.item)}
          </ListGroupSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  groupHeader: {paddingTop: SPACING.xs, paddingBottom: SPACING.md + SPACING.xs},
});
