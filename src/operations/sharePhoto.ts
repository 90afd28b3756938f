import type {ShareSheet} from '../platform/ShareSheet';
import {readMediaFile} from '../sync/media';
import type {Session} from '../sync/session';

const MAX_FILE_STEM_LENGTH = 60;

/** Opens the share sheet with the photo, as a file named after `title`. */
export async function sharePhoto(
  session: Session,
  shareSheet: ShareSheet,
  photo: {siteId: string; mediaKey: string; title: string},
): Promise<void> {
  const {siteId, mediaKey, title} = photo;
  await shareSheet.shareFile({
    name: `${title.slice(0, MAX_FILE_STEM_LENGTH)}.jpg`,
    mimeType: 'image/jpeg',
    bytes: await readMediaFile(session, siteId, {key: mediaKey, kind: 'photo'}),
  });
}
