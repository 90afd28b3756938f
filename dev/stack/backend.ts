import {randomBytes} from 'node:crypto';
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {getServerExecutable, runCommand} from '../../scripts/commands';
import {startMailSink, type ReceivedMail} from './mailSink';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  SetupError,
} from './postgres';
import {startProcess, waitForUrl, type Stop} from './processes';

export interface BackendOptions {
  databaseName: string;
  mediaDirectory: string;
  port?: number;
  workerCount?: number;
}

export interface Backend {
  apiUrl: string;
  databaseName: string;
  /** The server's settings, for running other `trunnion` commands. */
  env: Record<string, string>;
  mails: ReceivedMail[];
  stop: Stop;
}

const TRUNNION = getServerExecutable('trunnion');

/** Migrates the database, then starts the mail sink, the API and the Celery worker on loopback. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  if (!existsSync(TRUNNION)) {
    throw new SetupError(
      'The server\'s packages are missing: run "poetry -P server install".',
    );
  }
  const {databaseName, mediaDirectory, workerCount = 1} = options;
  await createDatabaseIfMissing(databaseName);
  const mailSink = await startMailSink();
  const port = await getPort({port: options.port});
  const apiUrl = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIRECTORY: mediaDirectory,
    SECRET_KEY: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'warning',
    PUBLIC_URL: apiUrl,
    MAIL_FROM: 'Trunnion <trunnion@example.com>',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(mailSink.port),
    SMTP_SECURITY: 'none',
  };
  runCommand(TRUNNION, ['migrate'], env);
  const stopApi = startProcess(
    TRUNNION,
    ['serve', `--port=${port}`, `--workers=${workerCount}`],
    env,
  );
  const stopWorker = startProcess(TRUNNION, ['worker', '--concurrency=1'], {
    ...env,
    // In a development container the user is root.
    PYTHONWARNINGS: "ignore:You're running the worker with superuser",
  });
  await waitForUrl(`${apiUrl}/health`);
  return {
    apiUrl,
    databaseName,
    env,
    mails: mailSink.mails,
    async stop() {
      await Promise.all([stopApi(), stopWorker()]);
      await mailSink.stop();
    },
  };
}

/** Starts a backend whose database and media directory are deleted when it stops. */
export async function startTemporaryBackend(
  options: Pick<BackendOptions, 'workerCount'> = {},
): Promise<Backend> {
  const databaseName = `trunnion_test_${randomBytes(8).toString('hex')}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'trunnion-media-'));
  const backend = await startBackend({
    databaseName,
    mediaDirectory,
    ...options,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await dropDatabase(databaseName);
      rmSync(mediaDirectory, {recursive: true});
    },
  };
}
