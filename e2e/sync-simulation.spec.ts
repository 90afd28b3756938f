import {expect, test} from '@playwright/test';
import {runSimulation} from '../benchmarks/sync/runSimulation';
import {createTeam} from '../benchmarks/sync/team';

let team;

test.beforeAll(async () => {
  team = await createTeam({
    apiUrl: process.env.E2E_API_URL,
    databaseName: process.env.E2E_DATABASE_NAME,
  });
});

for (const seed of [1, 2, 3]) {
  test(`loses, duplicates and strands nothing under the faults of seed ${seed}`, async () => {
    expect((await runSimulation(team, seed)).problems).toEqual([]);
  });
}
