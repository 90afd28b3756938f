import type {DocumentPicker} from '../../src/platform/DocumentPicker';
import {
  MAX_PHOTO_EDGE_PX,
  PHOTO_JPEG_QUALITY,
  type PhotoPicker,
} from '../../src/platform/PhotoPicker';
import type {ShareSheet} from '../../src/platform/ShareSheet';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function resizePhoto(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY / 100,
  });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const files = await chooseFiles(
      'image/*',
      source === 'gallery' && maxCount > 1,
    );
    return Promise.all(files.slice(0, maxCount).map(resizePhoto));
  },
};

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles('.csv,.tsv,.txt,.xlsx', false);
    return file
      ? {name: file.name, sizeBytes: file.size, uploadPart: file}
      : null;
  },
};

/** Sharing downloads the file. */
export const shareSheet: ShareSheet = {
  async shareFile({name, mimeType, bytes}) {
    const href = URL.createObjectURL(
      new Blob([bytes.slice()], {type: mimeType}),
    );
    Object.assign(document.createElement('a'), {href, download: name}).click();
  },
};
