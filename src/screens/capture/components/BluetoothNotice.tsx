import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder, LoadingPlaceholder} from '../../../components/ui';
import type {BluetoothAccess} from '../../../hooks/useBluetoothAccess';
import {useServices} from '../../../hooks/useServices';
import {useOperation} from '../../shared/useOperation';

export function BluetoothNotice({
  access,
}: {
  access: Exclude<BluetoothAccess, 'ready'>;
}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {run} = useOperation();
  if (access === 'checking') {
    return <LoadingPlaceholder rowCount={2} />;
  }
  return (
    <EmptyPlaceholder
      icon={BluetoothOff}
      title={t(`capture.access.${access}.title`)}
      message={t(`capture.access.${access}.hint`)}
      action={
        access === 'denied'
          ? {
              label: t('capture.openSettings'),
              onPress: () => run(permissions.openSettings),
            }
          : undefined
      }
    />
  );
}
