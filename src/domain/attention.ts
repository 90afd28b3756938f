import orderBy from 'lodash/orderBy';
import {listActiveFindings} from './findings';
import type {Finding, Node} from './records';
import {STATUS_SEVERITY} from './status';
import type {SiteTree, TreeNode, TreePoint} from './tree';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

// Between bearing stages 2 and 3: a shaft fault needs work, but no part is failing yet.
const SHAFT_FAULT_SEVERITY = 2.5;

export interface TrendValue {
  takenAt: string;
  overall: number;
}

/** Recent values by point id, oldest first. */
export type Trends = Record<string, TrendValue[]>;

export interface AttentionCandidate {
  asset: Node;
  /** The asset's point with the worst status, and then the most severe finding. */
  worstPoint: TreePoint;
  /** The most severe active finding of any of the asset's points. */
  finding: Finding | null;
}

export interface AttentionItem extends AttentionCandidate {
  trend: TrendValue[];
}

function getFindingSeverity(finding: Finding | null): number {
  return finding ? (finding.stage ?? SHAFT_FAULT_SEVERITY) : 0;
}

function getMostSevereFinding(treePoints: TreePoint[]): Finding | null {
  const findings = listActiveFindings(
    treePoints.flatMap(({latestReading}) => latestReading?.findings ?? []),
  );
  return orderBy(findings, getFindingSeverity, 'desc').at(0) ?? null;
}

function createCandidate({
  node,
  points,
  status,
}: TreeNode): AttentionCandidate[] {
  const finding = getMostSevereFinding(points);
  if (finding === null && STATUS_SEVERITY[status] <= STATUS_SEVERITY.ok) {
    return [];
  }
  const [worstPoint] = orderBy(
    points,
    [
      treePoint => STATUS_SEVERITY[treePoint.status],
      treePoint => getFindingSeverity(getMostSevereFinding([treePoint])),
    ],
    ['desc', 'desc'],
  );
  return [{asset: node, worstPoint, finding}];
}

/** Returns the assets in alarm or warning, and those with a finding whatever their status. */
export function listAttentionCandidates(tree: SiteTree): AttentionCandidate[] {
  return tree.assets.flatMap(createCandidate);
}

/** Returns the change from the first to the last value as a share of the first, if it has one. */
export function getRelativeChange(trend: TrendValue[]): number | null {
  if (trend.length < 2 || trend[0].overall === 0) {
    return null;
  }
  const first = trend[0].overall;
  return (trend[trend.length - 1].overall - first) / Math.abs(first);
}

/** Returns the relative change per day, positive when the point gets worse. */
function getDeteriorationRate({
  trend,
  worstPoint: {point},
}: AttentionItem): number {
  const change = getRelativeChange(trend);
  if (change === null) {
    return 0;
  }
  const last = trend[trend.length - 1];
  const elapsedMs = Date.parse(last.takenAt) - Date.parse(trend[0].takenAt);
  const isTooLow =
    last.overall <= (point.lowWarn ?? point.lowAlarm ?? -Infinity);
  return (isTooLow ? -change : change) / Math.max(1, elapsedMs / MS_PER_DAY);
}

/** Ranks by status, then finding, then criticality, then rate of change. */
export function rankAttentionItems(
  candidates: AttentionCandidate[],
  trends: Trends,
): AttentionItem[] {
  return orderBy(
    candidates.map(candidate => ({
      ...candidate,
      trend: trends[candidate.worstPoint.point.id] ?? [],
    })),
    [
      item => STATUS_SEVERITY[item.worstPoint.status],
      item => getFindingSeverity(item.finding),
      item => item.asset.criticality ?? 0,
      getDeteriorationRate,
    ],
    ['desc', 'desc', 'desc', 'desc'],
  );
}
