import isEqual from 'lodash/isEqual';
import {useSyncExternalStore} from 'react';

/** Holds a cursor outside React state, so that a drag renders only the store's subscribers. */
export interface CursorStore<T> {
  getCursor: () => T;
  setCursor: (cursor: T) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createCursorStore<T>(initialCursor: T): CursorStore<T> {
  let cursor = initialCursor;
  const listeners = new Set<() => void>();
  return {
    getCursor: () => cursor,
    setCursor(nextCursor) {
      if (!isEqual(cursor, nextCursor)) {
        cursor = nextCursor;
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useCursor<T>(store: CursorStore<T>): T {
  return useSyncExternalStore(store.subscribe, store.getCursor);
}
