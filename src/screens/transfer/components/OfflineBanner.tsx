import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/ui';

export function OfflineBanner(): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      title={t('transfer.offline')}
      message={t('transfer.offlineHint')}
    />
  );
}
