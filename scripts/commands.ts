import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs `command` in the project's root and returns its standard output. */
export function runCommand(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): string {
  return execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: {...process.env, ...env},
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Returns the path of an executable in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return path.join(PROJECT_DIRECTORY, 'server', '.venv', 'bin', name);
}
