import ImageResizer from '@bam.tech/react-native-image-resizer';
import noop from 'lodash/noop';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
  type PhotoSource,
} from '../PhotoPicker';
import {deleteIfPresent, readBytes} from './fileStore';

/** Returns no URIs if the user cancels. The library reports errors in its result. */
async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<string[]> {
  const {errorCode, errorMessage, assets} =
    source === 'camera'
      ? await launchCamera({
          mediaType: 'photo',
          presentationStyle: 'fullScreen',
        })
      : await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maxCount,
        });
  if (errorCode) {
    throw new Error(`${source} failed: ${errorMessage ?? errorCode}`);
  }
  // Android's fallback picker ignores selectionLimit.
  return (assets ?? []).flatMap(asset => asset.uri ?? []).slice(0, maxCount);
}

/** Encoding again bakes in the orientation and drops all EXIF data, including the position. */
async function resizePhoto(uri: string): Promise<Uint8Array> {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepMetadata = false;
  const {path} = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_EDGE_PX,
    MAX_PHOTO_EDGE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY,
    rotationDegrees,
    outputDirectory,
    keepMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
  const bytes = await readBytes(path);
  await deleteTemporaryFile(path);
  return bytes;
}

/** A failure must not lose the photo, and the system clears temporary files later anyway. */
async function deleteTemporaryFile(path: string) {
  await deleteIfPresent(path).catch(noop);
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const photos = [];
    // One at a time, since each original is decoded into a bitmap of tens of megabytes.
    for (const uri of await launchPicker(source, maxCount)) {
      photos.push(await resizePhoto(uri));
      // The camera's original holds the position. A gallery URI can be the user's own file.
      if (source === 'camera') {
        await deleteTemporaryFile(uri);
      }
    }
    return photos;
  },
};
