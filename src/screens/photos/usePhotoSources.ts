import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuItem} from '../../components/ui';
import {useServices} from '../../hooks/useServices';
import type {PhotoSource} from '../../platform/PhotoPicker';
import {useOperation} from '../shared/useOperation';

export type PhotoHandler = (jpeg: Uint8Array) => unknown;

/**
 * Returns menu items for the camera and the gallery, or only the gallery if the camera is denied.
 * It asks for camera access on mount, so call it in a component that mounts with the menu,
 * as `PhotoSourceSheet` does. `onPhoto` is awaited for each of up to `maxCount` photos.
 */
export function usePhotoSources(
  onPhoto: PhotoHandler,
  maxCount = 1,
): MenuItem[] {
  const {t} = useTranslation();
  const {permissions, photoPicker} = useServices();
  const {run} = useOperation();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => {
    permissions.requestPermission('camera').then(
      isGranted => setIsCameraDenied(!isGranted),
      () => setIsCameraDenied(true),
    );
  }, [permissions]);

  function pickPhotos(source: PhotoSource) {
    run(async () => {
      for (const jpeg of await photoPicker.pickPhotos(source, maxCount)) {
        await onPhoto(jpeg);
      }
    });
  }

  const cameraItem = {
    label: t('actions.photo.camera'),
    icon: Camera,
    onPress: () => pickPhotos('camera'),
  };
  const galleryItem = {
    label: t('actions.photo.gallery'),
    icon: Images,
    onPress: () => pickPhotos('gallery'),
  };
  return isCameraDenied
    ? [{...galleryItem, description: t('actions.photo.cameraDenied')}]
    : [cameraItem, galleryItem];
}
