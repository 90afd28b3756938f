/** Has a server of its own, since a restore affects every site. */
import {expect, test} from '@playwright/test';
import {applyRandomEdit} from '../benchmarks/sync/edits';
import {
  findDamagedFiles,
  findPhoneDifferences,
} from '../benchmarks/sync/invariants';
import {Ledger} from '../benchmarks/sync/Ledger';
import {createRandom} from '../benchmarks/sync/random';
import {drainQueue} from '../benchmarks/sync/runSimulation';
import {SimulatedPhone} from '../benchmarks/sync/SimulatedPhone';
import {createSite, readServerState} from '../benchmarks/sync/site';
import {createTeam} from '../benchmarks/sync/team';
import {startTemporaryBackend} from '../dev/stack/backend';
import {runSql} from '../dev/stack/postgres';
import {getServerExecutable, runCommand} from '../scripts/commands';

const BACKUP_TABLES = [
  'site',
  'media',
  'node',
  'point',
  'route',
  'route_run',
  'reading',
  'action',
  'evidence',
  'mutation',
];
const EDIT_COUNT = 45;
const SYNC_ROUND_COUNT = 4;

let backend;

test.beforeAll(async () => {
  backend = await startTemporaryBackend();
});

test.afterAll(() => backend.stop());

/** Copies the site data, and returns a function that puts it back and rotates the epoch. */
async function createBackup() {
  const runForTables = buildSql =>
    runSql(backend.databaseName, BACKUP_TABLES.map(buildSql).join(';'));
  await runForTables(name => `CREATE TABLE backup_${name} AS TABLE "${name}"`);
  return async () => {
    await runSql(backend.databaseName, 'TRUNCATE site, mutation CASCADE');
    await runForTables(name => `INSERT INTO "${name}" TABLE backup_${name}`);
    runCommand(getServerExecutable('trunnion'), ['rotate-epoch'], backend.env);
  };
}

test('three phones bring back every record and file that a restore lost', async () => {
  const team = await createTeam(backend);
  const random = createRandom('restore');
  const ledger = new Ledger();
  const siteId = await createSite(team.api, random);
  await team.setSites(
    team.logins.map(({user}) => user.id),
    [siteId],
  );
  const phones = team.logins.map(
    login => new SimulatedPhone({...team, login, random, ledger}),
  );
  const syncPhones = async () => {
    for (let round = 0; round < SYNC_ROUND_COUNT; round++) {
      await Promise.all(phones.map(drainQueue));
    }
  };
  await Promise.all(phones.map(phone => phone.signIn()));
  const restoreBackup = await createBackup();
  for (let index = 0; index < EDIT_COUNT; index++) {
    const phone = random.drawItem(phones);
    await applyRandomEdit(phone.session, {
      user: phone.user,
      siteId,
      random,
      ledger,
    });
    await phone.waitUntilIdle();
  }
  await syncPhones();
  const records = [...(await readServerState(team.api, siteId)).values()];

  await restoreBackup();
  await syncPhones();

  const state = await readServerState(team.api, siteId);
  expect(
    records.filter(({id, deletedAt}) => !deletedAt && !state.has(id)),
  ).toEqual([]);
  expect(await findDamagedFiles(ledger, state, team.api)).toEqual([]);
  for (const phone of phones) {
    expect(await findPhoneDifferences(phone, state)).toEqual([]);
    await phone.dispose();
  }
});
