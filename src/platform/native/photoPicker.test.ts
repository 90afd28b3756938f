import ImageResizer from '@bam.tech/react-native-image-resizer';
import {unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({path: '/cache/resized.JPEG'})),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: async path => btoa(path),
  exists: async () => true,
  unlink: jest.fn(),
}));

const ORIGINAL_URI = 'file:///cache/original.heic';

beforeEach(() => {
  jest.clearAllMocks();
  launchCamera.mockResolvedValue({assets: [{uri: ORIGINAL_URI}]});
  launchImageLibrary.mockResolvedValue({assets: [{uri: ORIGINAL_URI}]});
});

it('resizes to 2048 px at quality 80, without enlarging or metadata', async () => {
  await photoPicker.pickPhotos('camera', 1);

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    ORIGINAL_URI,
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it('returns the bytes of the resized file', async () => {
  const [photo] = await photoPicker.pickPhotos('gallery', 1);

  expect(String.fromCharCode(...photo)).toBe('/cache/resized.JPEG');
});

it('returns no photos when the user cancels', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual([]);
});

it('rejects when the library resolves with an errorCode', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(photoPicker.pickPhotos('camera', 1)).rejects.toThrow(
    'camera failed: camera_unavailable',
  );
});

it('returns maxCount photos when the gallery ignores selectionLimit', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: Array(5).fill({uri: ORIGINAL_URI}),
  });

  expect(await photoPicker.pickPhotos('gallery', 3)).toHaveLength(3);
});

it("deletes the camera's original", async () => {
  await photoPicker.pickPhotos('camera', 1);

  expect(unlink).toHaveBeenCalledWith(ORIGINAL_URI);
});

it('deletes only the resized file of a gallery photo', async () => {
  await photoPicker.pickPhotos('gallery', 1);

  expect(unlink.mock.calls).toEqual([['/cache/resized.JPEG']]);
});

it('returns the photo when a temporary file cannot be deleted', async () => {
  unlink.mockRejectedValueOnce(new Error('EBUSY'));

  expect(await photoPicker.pickPhotos('camera', 1)).toHaveLength(1);
});
