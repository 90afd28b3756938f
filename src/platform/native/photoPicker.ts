import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
} from '../PhotoPicker';
import {deleteIfPresent, readBytes} from './fileStore';

/** Encoding again bakes in the orientation and drops all EXIF data, including the position. */
async function resizePhoto(uri: string): Promise<Uint8Array> {
  const {path} = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_EDGE_PX,
    MAX_PHOTO_EDGE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
  const bytes = await readBytes(path);
  await deleteIfPresent(path);
  return bytes;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const {
      errorCode,
      errorMessage,
      assets = [],
    } = source === 'camera'
      ? await launchCamera({mediaType: 'photo'})
      : await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: maxCount,
        });
    if (errorCode) {
      throw new Error(`${source} failed: ${errorMessage ?? errorCode}`);
    }
    const photos = [];
    for (const uri of assets
      .flatMap(asset => asset.uri ?? [])
      .slice(0, maxCount)) {
      photos.push(await resizePhoto(uri));
    }
    return photos;
  },
};
