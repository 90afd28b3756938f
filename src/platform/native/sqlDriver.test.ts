import {open} from '@op-engineering/op-sqlite';
import initSqlJs from 'sql.js';
import {openDatabase} from '../../database/database';
import {members} from '../../database/schema';
import {openSqlDriver} from './sqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({mkdir: jest.fn()}));

it('migrates and queries through raw rows', async () => {
  const sqlite = new (await initSqlJs()).Database();
  open.mockReturnValue({
    execute: async sql => sqlite.exec(sql),
    executeRaw: async (sql, params) => ({
      rawRows: sqlite.exec(sql, params)[0]?.values ?? [],
    }),
  });
  const database = await openDatabase(await openSqlDriver('user'));
  const member = {
    id: 'id',
    displayName: 'Analyst',
    isActive: true,
    siteIds: ['site'],
  };

  await database.write(connection => connection.insert(members).values(member));

  expect(
    await database.read(connection => connection.select().from(members)),
  ).toEqual([member]);
});
