import type {ReactElement} from 'react';
import {MenuSheet, type MenuItem} from '../../components/ui';
import {usePhotoSources, type PhotoHandler} from './usePhotoSources';

interface Props {
  title: string;
  onPhoto: PhotoHandler;
  maxCount?: number;
  /** Listed below the camera and the gallery. */
  extraItems?: MenuItem[];
  onClose: () => void;
}

export function PhotoSourceSheet({
  onPhoto,
  maxCount,
  extraItems = [],
  ...props
}: Props): ReactElement {
  const photoItems = usePhotoSources(onPhoto, maxCount);
  return <MenuSheet {...props} items={[...photoItems, ...extraItems]} />;
}
