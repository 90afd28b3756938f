import {useNavigation} from '@react-navigation/native';
import Fan from 'lucide-react-native/icons/fan';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder} from '../../components/ui';
import {usePermission} from '../../hooks/useSession';

export function NoAssetsPlaceholder(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return usePermission('editTree') ? (
    <EmptyPlaceholder
      icon={Fan}
      title={t('home.noAssets')}
      message={t('home.addFirstAssetHint')}
      action={{
        label: t('home.addFirstAsset'),
        icon: Plus,
        onPress: () => navigation.navigate('AssetForm', {}),
      }}
    />
  ) : (
    <EmptyPlaceholder
      icon={Fan}
      title={t('home.askAdmin')}
      message={t('home.askAdminHint')}
    />
  );
}
