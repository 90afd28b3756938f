import {writeFileSync} from 'node:fs';
import {getServerExecutable, runCommand} from './commands';

const OPENAPI_PATH = 'server/openapi.json';

writeFileSync(
  OPENAPI_PATH,
  runCommand(getServerExecutable('trunnion'), ['print-openapi']),
);
runCommand('npx', [
  'openapi-typescript',
  OPENAPI_PATH,
  '--output',
  'src/api/generated/schema.ts',
]);
