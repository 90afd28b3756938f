import {CachesDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import deburr from 'lodash/deburr';
import Share from 'react-native-share';
import type {ShareSheet} from '../ShareSheet';
import {deleteIfPresent, writeBytes} from './fileStore';

// The library's file provider on Android covers only the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const shareSheet: ShareSheet = {
  async shareFile({name, mimeType, bytes}) {
    // The receiving app reads the file after the sheet closes, so it stays until the next share.
    await deleteIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    const path = `${SHARE_DIRECTORY}/${deburr(name).replace(/[^\w.-]+/g, '-')}`;
    await writeBytes(path, bytes);
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
