/** `npm run dev [-- CORPUS_DIRECTORY]` */
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';
import {PROJECT_DIRECTORY} from '../../scripts/commands';
import {hasAccounts, loadDemoPlant} from '../demo/loadDemoPlant';
import {DEMO_PASSWORD, DEMO_USERS} from '../demo/logins';
import {startBackend} from '../stack/backend';
import {getDevDatabaseName, SetupError} from '../stack/postgres';
import {
  DEV_ADDRESSES_PATH,
  PREVIEW_ENTRY,
  startPreviewServer,
} from '../stack/previewServer';
import {startProcess, waitForUrl} from '../stack/processes';

async function startDevelopment() {
  const databaseName = getDevDatabaseName();
  const backend = await startBackend({
    databaseName,
    mediaDirectory:
      process.env.MEDIA_DIRECTORY ??
      path.join(PROJECT_DIRECTORY, '.dev', databaseName),
    port: 8000,
  });
  const metroPort = await getPort({port: 8081});
  const metroUrl = `http://127.0.0.1:${metroPort}`;
  startProcess('node_modules/.bin/react-native', [
    'start',
    '--host=127.0.0.1',
    `--port=${metroPort}`,
    '--no-interactive',
  ]);
  if (!(await hasAccounts(backend))) {
    console.log('Loading the demo plant…');
    await loadDemoPlant(backend);
  }
  await waitForUrl(`${metroUrl}/status`);
  const preview = await startPreviewServer({
    backend,
    bundle: {url: `${metroUrl}/${PREVIEW_ENTRY}.bundle?platform=web&dev=true`},
    corpusDirectory: process.argv[2],
    port: 8080,
  });
  mkdirSync(path.dirname(DEV_ADDRESSES_PATH), {recursive: true});
  writeFileSync(
    DEV_ADDRESSES_PATH,
    JSON.stringify({
      previewUrl: preview.url,
      apiUrl: backend.apiUrl,
      databaseName,
    }),
  );
  console.log(`
Preview   ${preview.url}
API       ${backend.apiUrl}
Metro     ${metroUrl}
Logins    ${DEMO_USERS.map(user => user.email).join(', ')}
Password  ${DEMO_PASSWORD}

Ctrl-C stops everything.`);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit());
}

startDevelopment().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
