import {useEffect, useRef, useState, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import type {TabScreenProps} from '../../navigation/types';
import type {TreeFilter} from './treeRows';

interface TreeFilterState {
  filter: TreeFilter;
  setFilter: (filter: TreeFilter) => void;
  searchInput: RefObject<TextInput | null>;
}

/** Holds the filter. The route's params are one-time requests that replace it. */
export function useTreeFilter({
  route,
  navigation,
}: TabScreenProps<'Tree'>): TreeFilterState {
  const {status, focusSearch} = route.params ?? {};
  const [filter, setFilter] = useState<TreeFilter>({query: '', status: null});
  const searchInput = useRef<TextInput>(null);

  useEffect(() => {
    if (!status && !focusSearch) {
      return;
    }
    setFilter({query: '', status: status ?? null});
    if (focusSearch) {
      searchInput.current?.focus();
    }
    navigation.setParams({status: undefined, focusSearch: undefined});
  }, [status, focusSearch, navigation]);

  return {filter, setFilter, searchInput};
}
