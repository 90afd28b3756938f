/** `npm run generate:screenshots -- DIRECTORY [PLAYWRIGHT_ARGUMENTS]` */
import {spawnSync} from 'node:child_process';
import path from 'node:path';

const [directory, ...playwrightArguments] = process.argv.slice(2);

if (!directory) {
  console.error('Usage: npm run generate:screenshots -- DIRECTORY [FILTER]');
  process.exit(2);
}

const {status} = spawnSync(
  'npx',
  ['playwright', 'test', '--config=e2e/screenshots', ...playwrightArguments],
  {
    env: {...process.env, SCREENSHOT_DIRECTORY: path.resolve(directory)},
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
