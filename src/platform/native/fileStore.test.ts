import * as nativeFs from '@dr.pogodin/react-native-fs';
import {openFileStore} from './fileStore';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  exists: async path => mockFiles.has(path),
  readFile: async path => mockFiles.get(path),
  writeFile: jest.fn(
    async (path, content) => void mockFiles.set(path, content),
  ),
  unlink: async path => {
    if (!mockFiles.delete(path)) {
      throw new Error('ENOENT');
    }
  },
  moveFile: async (source, target) => {
    if (mockFiles.has(target)) {
      throw new Error('EEXIST');
    }
    mockFiles.set(target, mockFiles.get(source));
    mockFiles.delete(source);
  },
}));

const BYTES = Uint8Array.of(0, 255, 128);

beforeEach(() => mockFiles.clear());

it('reads back the bytes that it wrote', async () => {
  const store = await openFileStore('user');
  await store.writeFile('a.jpg', BYTES);

  expect(await store.readFile('a.jpg')).toEqual(BYTES);
});

it('accepts a second write of the same file', async () => {
  const store = await openFileStore('user');
  await store.writeFile('a.jpg', BYTES);

  await store.writeFile('a.jpg', BYTES);

  expect([...mockFiles.keys()]).toEqual(['/documents/user/a.jpg']);
});

it('leaves no partial file when the disk is full', async () => {
  const store = await openFileStore('user');
  nativeFs.writeFile.mockImplementationOnce(async path => {
    mockFiles.set(path, 'AA');
    throw new Error('ENOSPC');
  });

  await expect(store.writeFile('a.jpg', BYTES)).rejects.toThrow('ENOSPC');

  expect(mockFiles.size).toBe(0);
});

it('keeps its directory out of backups', async () => {
  await openFileStore('user');

  expect(nativeFs.mkdir).toHaveBeenCalledWith('/documents/user', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
