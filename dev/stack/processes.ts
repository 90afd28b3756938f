import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {PROJECT_DIRECTORY} from '../../scripts/commands';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 200;

export type Stop = () => Promise<void>;

/** Starts `command` and returns a function that ends it. It also ends with this process. */
export function startProcess(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): Stop {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...env},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const terminate = () => child.kill();
  process.on('exit', terminate);
  return async () => {
    process.off('exit', terminate);
    terminate();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  };
}

export async function waitForUrl(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadline) {
      throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
