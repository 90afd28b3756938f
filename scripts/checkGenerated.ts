import {readFileSync} from 'node:fs';
import {runCommand} from './commands';

const GENERATED_PATHS = {
  'generate:api': ['server/openapi.json', 'src/api/generated/schema.ts'],
  'generate:migrations': ['src/database/migrations/statements.json'],
};

for (const [script, paths] of Object.entries(GENERATED_PATHS)) {
  const previousContents = paths.map(path => readFileSync(path, 'utf8'));
  runCommand('npm', ['run', '--silent', script]);
  paths.forEach((path, index) => {
    if (readFileSync(path, 'utf8') !== previousContents[index]) {
      console.error(
        `${path} was outdated. "npm run ${script}" has updated it.`,
      );
      process.exitCode = 1;
    }
  });
}
