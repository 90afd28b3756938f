import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, TextButton} from '../../../components/ui';
import type {SensorErrorCode} from '../../../sensors/SensorLink';

interface Props {
  code: SensorErrorCode;
  onRetry?: () => void;
}

export function SensorErrorBanner({code, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="alarm"
      icon={BluetoothOff}
      title={t(`capture.error.${code}.title`)}
      message={t(`capture.error.${code}.hint`)}>
      {onRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </Banner>
  );
}
