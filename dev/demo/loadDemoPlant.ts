import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {format} from 'date-fns/format';
import {setHours} from 'date-fns/setHours';
import range from 'lodash/range';
import type {Api} from '../../src/api/Api';
import type {CreateBodies} from '../../src/domain/records';
import {
  buildAction,
  buildArea,
  buildAsset,
  buildEvidence,
  buildPoint,
  buildRoute,
  buildRouteRun,
  buildSite,
} from '../builders';
import {DEFAULT_BEARING} from '../sensor/signals';
import {createSignedInApi, insertAccount, postRecord} from '../stack/accounts';
import type {Backend} from '../stack/backend';
import {runSql} from '../stack/postgres';
import {DEMO_USERS} from './logins';
import {
  DEMO_ACTIONS,
  DEMO_AREAS,
  DEMO_POINTS,
  type DemoArea,
  type DemoPoint,
} from './plant';
import {createDemoReading, type MeasuredPoint} from './readings';

const HISTORY_DAYS = 182;
const FAULT_DEVELOPMENT_DAYS = 112;

interface Loader {
  admin: Api;
  technician: Api;
  site: CreateBodies['site'];
}

function getPastDate(ageDays: number): Date {
  return setHours(addDays(new Date(), -ageDays), 9);
}

async function createAssets({admin, site}: Loader, area: DemoArea) {
  const areaNode = await postRecord(
    admin,
    'node',
    buildArea(site, {name: area.name}),
  );
  const assets = [];
  const measuredPoints: MeasuredPoint[] = [];
  for (const asset of area.assets) {
    const {name, tagCode, criticality, rpm = null} = asset;
    const machine =
      rpm === null
        ? {assetType: 'static' as const}
        : {bearing: DEFAULT_BEARING};
    const node = buildAsset(site, {
      parentId: areaNode.id,
      name,
      tagCode,
      criticality,
      rpm,
      ...machine,
    });
    assets.push(await postRecord(admin, 'node', node));
    const demoPoints: DemoPoint[] = DEMO_POINTS[asset.kind];
    for (const [
      sortIndex,
      {normalValue = 0, ...fields},
    ] of demoPoints.entries()) {
      const point = await postRecord(
        admin,
        'point',
        buildPoint(node, {...fields, sortIndex}),
      );
      if (!asset.isUnmeasured) {
        measuredPoints.push({point, asset, normalValue, readings: []});
      }
    }
  }
  return {assets, measuredPoints};
}

/** Returns the readings of the latest run. */
async function createRuns(
  {admin, technician}: Loader,
  area: DemoArea,
  measuredPoints: MeasuredPoint[],
) {
  const {routeName: name, intervalDays, daysSinceLastRun} = area;
  const createdAt = getPastDate(HISTORY_DAYS).toISOString();
  const route = buildRoute(
    measuredPoints.map(({point}) => point),
    {name, intervalDays, createdAt},
  );
  await postRecord(admin, 'route', route);
  let readings: CreateBodies['reading'][] = [];
  for (const ageDays of range(
    daysSinceLastRun,
    HISTORY_DAYS,
    intervalDays,
  ).reverse()) {
    const startedAt = getPastDate(ageDays);
    const getTimestamp = (index: number) =>
      addMinutes(startedAt, 2 * index).toISOString();
    const run = buildRouteRun(route, {
      startedAt: getTimestamp(0),
      finishedAt: getTimestamp(measuredPoints.length),
    });
    await postRecord(technician, 'routeRun', run);
    const progress =
      Math.max(0, 1 - (ageDays - daysSinceLastRun) / FAULT_DEVELOPMENT_DAYS) **
      1.5;
    readings = await Promise.all(
      measuredPoints.map(async (measuredPoint, index) => {
        const visit = {
          takenAt: getTimestamp(index),
          routeRunId: run.id,
          progress,
        };
        const reading = await createDemoReading(
          technician,
          measuredPoint,
          visit,
        );
        measuredPoint.readings.unshift(reading);
        return postRecord(technician, 'reading', reading);
      }),
    );
  }
  return readings;
}

async function loadArea(loader: Loader, area: DemoArea) {
  const {assets, measuredPoints} = await createAssets(loader, area);
  const readings = await createRuns(loader, area, measuredPoints);
  for (const {tagCode, ageDays, ...fields} of DEMO_ACTIONS) {
    const asset = assets.find(node => node.tagCode === tagCode);
    const reading =
      readings[
        measuredPoints.findIndex(point => point.asset.tagCode === tagCode)
      ];
    if (asset) {
      const action = buildAction(asset, {
        ...fields,
        pointId: reading.pointId,
        createdAt: getPastDate(ageDays).toISOString(),
        dueDate:
          fields.priority === 'low'
            ? null
            : format(getPastDate(ageDays - 14), 'yyyy-MM-dd'),
      });
      await postRecord(loader.technician, 'action', action);
      await postRecord(
        loader.technician,
        'evidence',
        buildEvidence(action, {readingId: reading.id}),
      );
    }
  }
}

export async function hasAccounts({databaseName}: Backend): Promise<boolean> {
  return (
    (await runSql(databaseName, 'SELECT 1 FROM user_account LIMIT 1')).length >
    0
  );
}

/** Creates the test logins, and the plant with six months of history through the API. */
export async function loadDemoPlant({
  apiUrl,
  databaseName,
}: Backend): Promise<void> {
  const site = buildSite({diagnosticsEnabled: true});
  for (const user of DEMO_USERS) {
    await insertAccount(databaseName, {
      ...user,
      siteIds: user.role === 'admin' ? [] : [site.id],
    });
  }
  const admin = await createSignedInApi(apiUrl, 'admin@example.com');
  const technician = await createSignedInApi(apiUrl, 'technician@example.com');
  await postRecord(admin, 'site', site);
  for (const area of DEMO_AREAS) {
    await loadArea({admin, technician, site}, area);
  }
}
