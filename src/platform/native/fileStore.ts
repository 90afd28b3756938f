import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import {v4 as createUuid} from 'uuid';
import type {FileStore} from '../FileStore';

/** Returns the path of a directory that is kept out of iCloud backups. */
export async function createDataDirectory(name: string): Promise<string> {
  const path = `${DocumentDirectoryPath}/${name}`;
  await mkdir(path, {NSURLIsExcludedFromBackupKey: true});
  return path;
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, fromByteArray(bytes), 'base64');
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function openFileStore(directoryName: string): Promise<FileStore> {
  const directory = await createDataDirectory(directoryName);
  const getPath = (name: string) => `${directory}/${name}`;
  return {
    async writeFile(name, bytes) {
      const temporaryPath = getPath(`${createUuid()}.tmp`);
      try {
        await writeBytes(temporaryPath, bytes);
        // Files are immutable, and iOS refuses to move onto an existing one.
        if (!(await exists(getPath(name)))) {
          await moveFile(temporaryPath, getPath(name));
        }
      } finally {
        await deleteIfPresent(temporaryPath);
      }
    },
    readFile: name => readBytes(getPath(name)),
    hasFile: name => exists(getPath(name)),
    deleteFile: name => deleteIfPresent(getPath(name)),
    listFiles: () => readdir(directory),
    getUri: async name => `file://${getPath(name)}`,
    getUploadPart: async (name, type) => ({
      uri: `file://${getPath(name)}`,
      name,
      type,
    }),
  };
}
