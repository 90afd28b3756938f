export const MAX_PHOTO_EDGE_PX = 2048;
export const PHOTO_JPEG_QUALITY = 80;

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Returns up to `maxCount` resized, upright JPEGs without metadata; none if cancelled. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<Uint8Array[]>;
}
