/** Create bodies with valid defaults, for the demo plant, tests and benchmarks. */
import {v4 as createUuid} from 'uuid';
import {buildReading, type NewReading} from '../src/domain/reading';
import type {CreateBodies, Entity} from '../src/domain/records';
import {STORED_UNITS} from '../src/domain/units';

type Overrides<E extends Entity> = Partial<CreateBodies[E]>;

function createIdentity() {
  return {id: createUuid(), createdAt: new Date().toISOString()};
}

export function buildSite(
  overrides: Overrides<'site'> = {},
): CreateBodies['site'] {
  return {
    ...createIdentity(),
    name: 'Northgate Mill',
    diagnosticsEnabled: false,
    alarmDefaults: [],
    ...overrides,
  };
}

export function buildAsset(
  site: {id: string},
  overrides: Overrides<'node'> = {},
): CreateBodies['node'] {
  return {
    ...createIdentity(),
    siteId: site.id,
    parentId: null,
    kind: 'asset',
    name: 'Cooling pump',
    assetType: 'rotating',
    criticality: 3,
    rpm: 1480,
    tagCode: null,
    bearing: null,
    ...overrides,
  };
}

export function buildArea(
  site: {id: string},
  overrides: Overrides<'node'> = {},
): CreateBodies['node'] {
  return buildAsset(site, {
    kind: 'area',
    name: 'Pump house',
    assetType: null,
    criticality: null,
    rpm: null,
    ...overrides,
  });
}

export function buildPoint(
  asset: CreateBodies['node'],
  overrides: Overrides<'point'> = {},
): CreateBodies['point'] {
  const {technique = 'vibration'} = overrides;
  const isVibration = technique === 'vibration';
  return {
    ...createIdentity(),
    siteId: asset.siteId,
    assetId: asset.id,
    name: 'Motor DE H',
    technique,
    axis: isVibration ? 'H' : 'none',
    unit: STORED_UNITS[technique],
    warn: isVibration ? 4.5 : null,
    alarm: isVibration ? 7.1 : null,
    lowWarn: null,
    lowAlarm: null,
    adHoc: false,
    fmax: null,
    lines: null,
    rpm: null,
    bearing: null,
    locationNote: null,
    baselineReadingId: null,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildRoute(
  points: CreateBodies['point'][],
  overrides: Overrides<'route'> = {},
): CreateBodies['route'] {
  return {
    ...createIdentity(),
    siteId: points[0].siteId,
    name: 'Pump house weekly',
    pointIds: points.map(point => point.id),
    intervalDays: 7,
    ...overrides,
  };
}

export function buildRouteRun(
  route: CreateBodies['route'],
  overrides: Overrides<'routeRun'> = {},
): CreateBodies['routeRun'] {
  return {
    id: createUuid(),
    siteId: route.siteId,
    routeId: route.id,
    startedAt: new Date().toISOString(),
    finishedAt: null,
    pointIds: route.pointIds,
    skipped: [],
    skipReasons: {},
    ...overrides,
  };
}

export function buildPointReading(
  point: CreateBodies['point'],
  overrides: Overrides<'reading'> = {},
): NewReading {
  const {overall = 2, routeRunId = null} = overrides;
  return {
    ...buildReading(point, {
      id: createUuid(),
      takenAt: new Date().toISOString(),
      overall,
      routeRunId,
    }),
    ...overrides,
  };
}

export function buildAction(
  asset: CreateBodies['node'],
  overrides: Overrides<'action'> = {},
): CreateBodies['action'] {
  const identity = createIdentity();
  return {
    ...identity,
    updatedAt: overrides.createdAt ?? identity.createdAt,
    siteId: asset.siteId,
    assetId: asset.id,
    pointId: null,
    title: 'Replace motor DE bearing',
    description: '',
    priority: 'medium',
    status: 'open',
    assigneeId: null,
    dueDate: null,
    closingNote: null,
    closedAt: null,
    ...overrides,
  };
}

/** Pass either `readingId` or `mediaKey`. */
export function buildEvidence(
  action: CreateBodies['action'],
  overrides: Overrides<'evidence'>,
): CreateBodies['evidence'] {
  return {
    ...createIdentity(),
    siteId: action.siteId,
    actionId: action.id,
    kind: overrides.mediaKey ? 'photo' : 'reading',
    mediaKey: null,
    readingId: null,
    caption: null,
    ...overrides,
  };
}
