import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {runCommand} from './commands';

const MIGRATION_DIRECTORY = 'src/database/migrations';

runCommand('npx', [
  'drizzle-kit',
  'generate',
  '--dialect=sqlite',
  '--schema=src/database/schema/index.ts',
  `--out=${MIGRATION_DIRECTORY}`,
  ...process.argv.slice(2),
]);

// Metro cannot import SQL files, so their statements are embedded as JSON.
const migrations = readdirSync(MIGRATION_DIRECTORY)
  .filter(name => name.endsWith('.sql'))
  .sort()
  .map(name =>
    readFileSync(`${MIGRATION_DIRECTORY}/${name}`, 'utf8')
      .split('--> statement-breakpoint')
      .map(statement => statement.trim()),
  );
writeFileSync(
  `${MIGRATION_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
