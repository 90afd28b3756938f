import {getTableColumns} from 'drizzle-orm';
import initSqlJs from 'sql.js';
import {buildSite} from '../../dev/builders';
import {
  createMemoryStore,
  createStorageServices,
} from '../../dev/standIns/storage';
import {openDatabase} from './database';
import {selectAsJson} from './jsonRows';
import {findRecord, upsertRecords} from './records';
import {accountState, members, sites} from './schema';

const MEMBER = {
  id: 'id',
  displayName: 'Analyst',
  isActive: true,
  siteIds: ['site'],
};
const SITE = {
  ...buildSite({
    name: '"[1]" \\ Süd',
    alarmDefaults: [{technique: 'oil', warn: 0.1, alarm: null}],
  }),
  siteId: 'id',
  version: 1,
  deletedAt: null,
  createdBy: 'user',
  syncState: 'synced',
};

let database;

beforeEach(async () => {
  const {openSqlDriver} = createStorageServices(
    await initSqlJs(),
    createMemoryStore(),
  );
  database = await openDatabase(await openSqlDriver('user'));
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const insertMember = () =>
  database.write(connection => connection.insert(members).values(MEMBER));

async function observeMembers(durationMs = 0) {
  const onResult = jest.fn();
  const query = jest.fn(connection => {
    jest.setSystemTime(Date.now() + durationMs);
    return connection.select().from(members);
  });
  const liveQuery = database.observe(query, {onResult, onError: jest.fn()});
  await jest.advanceTimersByTimeAsync(0);
  return {onResult, query, liveQuery};
}

it('rolls back a write that throws', async () => {
  const write = database.write(async connection => {
    await connection.insert(members).values(MEMBER);
    throw new Error('failed');
  });

  await expect(write).rejects.toThrow('failed');
  expect(
    await database.read(connection => connection.select().from(members)),
  ).toEqual([]);
});

it('reads back an upserted record', async () => {
  await database.write(connection => upsertRecords(connection, 'site', [SITE]));

  expect(
    await database.read(connection => findRecord(connection, 'site', SITE.id)),
  ).toEqual(SITE);
});

it('reads the same record as one JSON value', async () => {
  await database.write(connection => upsertRecords(connection, 'site', [SITE]));

  const rows = await database.read(connection =>
    connection.select({site: selectAsJson(getTableColumns(sites))}).from(sites),
  );

  expect(rows).toEqual([{site: SITE}]);
});

describe('a live query', () => {
  it('reports the rows after a commit', async () => {
    const {onResult} = await observeMembers();

    await insertMember();
    await jest.runAllTimersAsync();

    expect(onResult.mock.calls).toEqual([[[]], [[MEMBER]]]);
  });

  it('does not run after a commit to another table', async () => {
    const {query} = await observeMembers();

    await database.write(connection => connection.delete(accountState));
    await jest.runAllTimersAsync();

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('does not report unchanged rows', async () => {
    const {onResult} = await observeMembers();

    await database.write(connection => connection.delete(members));
    await jest.runAllTimersAsync();

    expect(onResult).toHaveBeenCalledTimes(1);
  });

  it('defers a commit until it is resumed', async () => {
    const {query, liveQuery} = await observeMembers();
    liveQuery.setPaused(true);

    await insertMember();
    await jest.runAllTimersAsync();
    expect(query).toHaveBeenCalledTimes(1);
    liveQuery.setPaused(false);
    await jest.runAllTimersAsync();
    expect(query).toHaveBeenCalledTimes(2);
  });

  it('waits three times its duration before it runs again', async () => {
    const {query} = await observeMembers(100);

    await insertMember();
    await jest.advanceTimersByTimeAsync(299);
    expect(query).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(query).toHaveBeenCalledTimes(2);
  });
});
