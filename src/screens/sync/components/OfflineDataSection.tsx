import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components/ui';
import {getOfflineSummary} from '../../../database/offlineData';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {joinParts, useFormat} from '../../../i18n/format';

const BYTES_PER_MEGABYTE = 1_000_000;

export function OfflineDataSection(): ReactElement | null {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const getErrorMessage = useErrorMessage();
  const {downloadError} = useSyncStatus();
  const {data} = useLiveQuery(getOfflineSummary);
  if (!data) {
    return null;
  }
  const {isHistoryLoaded, missingReadingCount, fileSizeBytes} = data;
  const missingText = isHistoryLoaded
    ? t('sync.offlineData.missingFiles', {count: missingReadingCount})
    : t('sync.offlineData.missingHistory');
  return (
    <Column>
      <SectionHeader title={t('sync.offlineData.title')} />
      <ListGroup>
        {isHistoryLoaded && missingReadingCount === 0 ? (
          <ListRow
            icon={Smartphone}
            title={t('sync.offlineData.ready')}
            subtitle={t('sync.offlineData.readyHint')}
          />
        ) : (
          <ListRow
            icon={CloudDownload}
            iconTone="neutral"
            title={t('sync.offlineData.incomplete')}
            subtitle={joinParts([
              missingText,
              downloadError !== null && getErrorMessage(downloadError),
            ])}
          />
        )}
        <ListRow
          icon={HardDrive}
          title={t('sync.offlineData.files')}
          subtitle={t('sync.offlineData.filesHint', {
            size: formatNumber(fileSizeBytes / BYTES_PER_MEGABYTE, 1),
          })}
        />
      </ListGroup>
    </Column>
  );
}
