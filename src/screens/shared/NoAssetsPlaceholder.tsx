import Fan from 'lucide-react-native/icons/fan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder} from '../../components/ui';
import {usePermission} from '../../hooks/useSession';

export function NoAssetsPlaceholder(): ReactElement {
  const {t} = useTranslation();
  const key = usePermission('editTree') ? 'addFirstAsset' : 'askAdmin';
  return (
    <EmptyPlaceholder
      icon={Fan}
      title={t(`home.${key}`)}
      message={t(`home.${key}Hint`)}
    />
  );
}
