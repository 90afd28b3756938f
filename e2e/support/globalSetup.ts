import {readFileSync} from 'node:fs';
import {loadDemoPlant} from '../../dev/demo/loadDemoPlant';
import {startTemporaryBackend} from '../../dev/stack/backend';
import {
  buildPreviewBundle,
  DEV_ADDRESSES_PATH,
  startPreviewServer,
} from '../../dev/stack/previewServer';

function publishAddresses({previewUrl, apiUrl, databaseName}) {
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_DATABASE_NAME = databaseName;
}

/** Starts servers of its own, or with USE_DEV_SERVER=1 uses those of a running `npm run dev`. */
export default async function startServers(config) {
  if (process.env.USE_DEV_SERVER) {
    publishAddresses(JSON.parse(readFileSync(DEV_ADDRESSES_PATH, 'utf8')));
    return;
  }
  const bundle = {path: buildPreviewBundle()};
  const backend = await startTemporaryBackend();
  if (config.metadata.needsDemoPlant) {
    await loadDemoPlant(backend);
  }
  const preview = await startPreviewServer({backend, bundle});
  publishAddresses({...backend, previewUrl: preview.url});
  return async () => {
    await preview.stop();
    await backend.stop();
  };
}
