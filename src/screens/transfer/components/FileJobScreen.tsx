import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Job} from '../../../api/jobApi';
import {
  AppBar,
  Banner,
  Button,
  ScreenLayout,
  type LucideIcon,
} from '../../../components/ui';
import {getQueueSummary} from '../../../database/syncQueue';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {useJob} from '../useJob';
import {FinishedFile} from './FinishedFile';
import {JobProgress} from './JobProgress';
import {OfflineBanner} from './OfflineBanner';

function UnsyncedBanner() {
  const {t} = useTranslation();
  const {waitingCount = 0, failedCount = 0} =
    useLiveQuery(getQueueSummary).data ?? {};
  const count = waitingCount + failedCount;
  return count === 0 ? null : (
    <Banner
      icon={CloudUpload}
      title={t('transfer.unsynced', {count})}
      message={t('transfer.unsyncedHint')}
    />
  );
}

interface Props {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  submitLabel: string;
  progressTitle: string;
  startJob: () => Promise<Job>;
  /** The options of the file. */
  children: ReactNode;
}

/** The steps of a file that the server creates: its options, its progress, then sharing it. */
export function FileJobScreen({
  title,
  subtitle,
  icon,
  submitLabel,
  progressTitle,
  startJob,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isOnline} = useSyncStatus();
  const {state, start, reset} = useJob();
  const appBar = (
    <AppBar title={title} subtitle={subtitle} onBack={navigation.goBack} />
  );

  if (state.phase === 'running') {
    return (
      <ScreenLayout
        header={appBar}
        footer={
          <Button
            grow
            variant="secondary"
            label={t('common.cancel')}
            onPress={reset}
          />
        }>
        <JobProgress
          icon={icon}
          title={progressTitle}
          progress={state.progress}
        />
      </ScreenLayout>
    );
  }
  if (state.phase === 'succeeded' && state.job.file) {
    return (
      <FinishedFile
        header={appBar}
        icon={icon}
        job={state.job}
        file={state.job.file}
        onChangeOptions={reset}
      />
    );
  }
  return (
    <ScreenLayout
      header={appBar}
      footer={
        <Button
          grow
          icon={icon}
          label={submitLabel}
          disabled={!isOnline}
          onPress={() => start(startJob)}
        />
      }>
      {state.phase === 'failed' && (
        <Banner
          tone="alarm"
          title={t('transfer.file.failed')}
          message={state.message}
        />
      )}
      {isOnline ? <UnsyncedBanner /> : <OfflineBanner />}
      {children}
    </ScreenLayout>
  );
}
