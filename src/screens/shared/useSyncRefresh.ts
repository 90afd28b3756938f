import {useState} from 'react';
import type {Refresh} from '../../components/ui';
import {useSession} from '../../hooks/useSession';

/** Pull to refresh, which syncs. */
export function useSyncRefresh(): Refresh {
  const {syncLoop} = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function onRefresh() {
    setIsRefreshing(true);
    void syncLoop.requestSync().then(() => setIsRefreshing(false));
  }
  return {isRefreshing, onRefresh};
}
