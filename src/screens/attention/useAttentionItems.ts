import {useMemo} from 'react';
import {getRecentTrends} from '../../database/trends';
import {
  listAttentionCandidates,
  rankAttentionItems,
  type AttentionItem,
} from '../../domain/attention';
import type {SiteTree} from '../../domain/tree';
import {useLiveQuery} from '../../hooks/useLiveQuery';

/** Returns the ranked items at once. Their trends are empty until they have loaded. */
export function useAttentionItems(tree: SiteTree): AttentionItem[] {
  const candidates = useMemo(() => listAttentionCandidates(tree), [tree]);
  const trends = useLiveQuery(
    getRecentTrends,
    candidates.map(({worstPoint}) => worstPoint.point.id),
  ).data;
  return useMemo(
    () => rankAttentionItems(candidates, trends ?? {}),
    [candidates, trends],
  );
}
