import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

const mockFiles = new Map();

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  exists: async () => mockFiles.size > 0,
  unlink: async () => mockFiles.clear(),
  writeFile: async (path, base64) => mockFiles.set(path, base64),
}));

const PHOTO = {
  name: 'seal.jpg',
  mimeType: 'image/jpeg',
  bytes: Uint8Array.of(0xff, 0xd8, 0xff),
};

beforeEach(() => {
  mockFiles.clear();
  Share.open.mockReset();
});

it('shares a file URL in the cache directory, with its type', async () => {
  await shareSheet.shareFile(PHOTO);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/share/seal.jpg',
      type: 'image/jpeg',
    }),
  );
});

it('keeps the file after the sheet closes', async () => {
  await shareSheet.shareFile(PHOTO);

  expect(mockFiles.get('/cache/share/seal.jpg')).toBe('/9j/');
});

it('deletes the file of the previous share', async () => {
  await shareSheet.shareFile(PHOTO);

  await shareSheet.shareFile({...PHOTO, name: 'guard.jpg'});

  expect([...mockFiles.keys()]).toEqual(['/cache/share/guard.jpg']);
});

it('reduces the name to characters that need no escaping in a URL', async () => {
  await shareSheet.shareFile({...PHOTO, name: 'Kühlpumpe 2/DE #1.jpg'});

  expect([...mockFiles.keys()]).toEqual(['/cache/share/Kuhlpumpe-2-DE-1.jpg']);
});

it('resolves when the user cancels', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });

  await expect(shareSheet.shareFile(PHOTO)).resolves.toBeUndefined();
});
