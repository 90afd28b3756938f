import initSqlJs from 'sql.js';
import {
  createMemoryStore,
  createStorageServices,
} from '../../dev/standIns/storage';
import {openDatabase} from './database';
import {getHistory} from './history';
import {listMissingReadingIds, listMissingRouteFiles} from './offlineData';
import {getPointHistory} from './pointHistory';
import {listCountedReadings} from './readings';
import {listRunReadings} from './routeRuns';
import {getSiteTree} from './tree';
import {getRecentTrends} from './trends';

/** Returns the tables and aliases that the statements of `query` read in full. */
async function listScannedTables(query) {
  const driver = await createStorageServices(
    await initSqlJs(),
    createMemoryStore(),
  ).openSqlDriver('user');
  const planSteps = [];
  const database = await openDatabase({
    ...driver,
    async query(sql, params) {
      if (sql.startsWith('select')) {
        planSteps.push(
          ...(await driver.query(`explain query plan ${sql}`, params)),
        );
      }
      return driver.query(sql, params);
    },
  });
  await database.read(query);
  return planSteps.flatMap(step => step.at(-1).match(/^SCAN (\w+)/)?.[1] ?? []);
}

it.each([
  ['getSiteTree', connection => getSiteTree(connection, 'site'), []],
  [
    'getPointHistory',
    connection => getPointHistory(connection, 'point', 'asset'),
    [],
  ],
  [
    'listCountedReadings',
    connection => listCountedReadings(connection, 'point', 1),
    [],
  ],
  ['getRecentTrends', connection => getRecentTrends(connection, ['point']), []],
  [
    'getHistory',
    connection =>
      getHistory(connection, {id: 'point', baselineReadingId: 'id'}, '2027'),
    [],
  ],
  ['listRunReadings', connection => listRunReadings(connection, 'run'), []],
  ['listMissingRouteFiles', listMissingRouteFiles, ['route', 'json_each']],
  [
    'listMissingReadingIds',
    listMissingReadingIds,
    ['point', 'evidence', 'linked'],
  ],
])('%s scans no readings', async (_name, query, expectedTables) => {
  expect(await listScannedTables(query)).toEqual(expectedTables);
});
