import type {SqlDriver} from '../platform/SqlDriver';
import migrations from './migrations/statements.json';

export async function runInTransaction<T>(
  driver: SqlDriver,
  work: () => Promise<T>,
): Promise<T> {
  await driver.query('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await driver.query('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails.
    await driver.query('ROLLBACK', []).catch(() => {});
    throw error;
  }
}

/** Applies the missing migrations. `PRAGMA user_version` holds the number applied. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [[storedVersion]] = await driver.query('PRAGMA user_version', []);
  const version = Number(storedVersion);
  if (version > migrations.length) {
    throw new Error(
      `database version ${version} is newer than the supported ${migrations.length}`,
    );
  }
  for (let index = version; index < migrations.length; index++) {
    await runInTransaction(driver, async () => {
      for (const statement of migrations[index]) {
        await driver.query(statement, []);
      }
      await driver.query(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
