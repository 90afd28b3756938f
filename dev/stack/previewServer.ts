import {once} from 'node:events';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import express from 'express';
import getPort from 'get-port';
import {createProxyMiddleware} from 'http-proxy-middleware';
import {PROJECT_DIRECTORY, runCommand} from '../../scripts/commands';
import {readCorpusCases, readCorpusWaveform} from '../corpus';
import type {Backend} from './backend';
import type {Stop} from './processes';

export const PREVIEW_ENTRY = 'dev/preview/index';

export const DEV_ADDRESSES_PATH = path.join(
  PROJECT_DIRECTORY,
  '.dev',
  'addresses.json',
);

export interface PreviewOptions {
  backend: Backend;
  /** Metro's address for the bundle, or the path of a built one. */
  bundle: {url: string} | {path: string};
  corpusDirectory?: string;
  port?: number;
}

/** Builds the preview as a development bundle, which reports warnings, and returns its path. */
export function buildPreviewBundle(): string {
  const bundlePath = path.join(PROJECT_DIRECTORY, 'build', 'preview.js');
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  runCommand('npx', [
    'react-native',
    'bundle',
    '--platform=web',
    `--entry-file=${PREVIEW_ENTRY}.tsx`,
    `--bundle-output=${bundlePath}`,
  ]);
  return bundlePath;
}

function serveDirectory(directory: string) {
  return express.static(path.join(PROJECT_DIRECTORY, directory));
}

function createRecordingRouter(directory: string | undefined) {
  const cases = directory ? readCorpusCases(directory) : [];
  return express
    .Router()
    .get('/', (_, response) => response.json(cases.map(({id}) => id)))
    .get('/:id', (request, response, next) => {
      const corpusCase = cases.find(({id}) => id === request.params.id);
      if (!directory || !corpusCase) {
        return next();
      }
      const waveform = readCorpusWaveform(directory, corpusCase);
      response.json({
        kind: 'recording',
        ...waveform,
        samples: [...waveform.samples],
      });
    });
}

/** Serves the preview and the API from one origin, so that the API needs no CORS. */
export async function startPreviewServer(
  options: PreviewOptions,
): Promise<{url: string; stop: Stop}> {
  const {backend, bundle} = options;
  const apiProxy = createProxyMiddleware({
    target: backend.apiUrl,
    pathFilter: '/api',
    pathRewrite: {'^/api': ''},
  });
  const app = express()
    .use('/api', (request, _, next) =>
      request.headers.cookie?.includes('isOnline=false')
        ? request.socket.destroy()
        : next(),
    )
    .use(apiProxy)
    .use(serveDirectory('dev/preview/public'))
    .use('/fonts', serveDirectory('src/assets/fonts'))
    .use('/sql.js', serveDirectory('node_modules/sql.js/dist'))
    .use('/recordings', createRecordingRouter(options.corpusDirectory))
    .get('/mail', (_, response) => response.json(backend.mails))
    .get('/preview.js', (_, response) =>
      'url' in bundle
        ? response.redirect(bundle.url)
        : response.sendFile(bundle.path, {dotfiles: 'allow'}),
    );
  const port = await getPort({port: options.port});
  const server = app.listen(port, '127.0.0.1').on('upgrade', apiProxy.upgrade);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
