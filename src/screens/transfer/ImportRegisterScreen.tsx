import {useNavigation} from '@react-navigation/native';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileUp from 'lucide-react-native/icons/file-up';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, Banner, Button, ScreenLayout} from '../../components/ui';
import type {Site} from '../../domain/records';
import {useServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';
import {useSyncStatus} from '../../hooks/useSyncStatus';
import {joinParts} from '../../i18n/format';
import {RoleScreen} from '../shared/RoleScreen';
import {SiteScreen} from '../shared/SiteScreen';
import {useOperation} from '../shared/useOperation';
import {ImportGuide} from './components/ImportGuide';
import {ImportResult} from './components/ImportResult';
import {JobProgress} from './components/JobProgress';
import {OfflineBanner} from './components/OfflineBanner';
import {MAX_FILE_BYTES, MAX_FILE_MEGABYTES} from './importSummary';
import {useJob} from './useJob';

function ImportSteps({site}: {site: Site}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {api, syncLoop} = useSession();
  const {documentPicker} = useServices();
  const {isOnline} = useSyncStatus();
  const {run} = useOperation();
  const [file, setFile] = useState<{name: string; isTooLarge: boolean} | null>(
    null,
  );
  const preview = useJob();
  const confirmation = useJob();
  const importedJob =
    confirmation.state.phase === 'succeeded' ? confirmation.state.job : null;

  useEffect(() => {
    if (importedJob) {
      void syncLoop.requestSync();
    }
  }, [importedJob, syncLoop]);

  async function chooseFile() {
    const document = await documentPicker.pickSpreadsheet();
    if (document === null) {
      return;
    }
    const isTooLarge = (document.sizeBytes ?? 0) > MAX_FILE_BYTES;
    setFile({name: document.name, isTooLarge});
    confirmation.reset();
    if (isTooLarge) {
      preview.reset();
    } else {
      preview.start(() => api.startImportPreview(site.id, document.uploadPart));
    }
  }

  const header = (
    <AppBar
      title={t('transfer.import.title')}
      subtitle={joinParts([site.name, file?.name])}
      onBack={navigation.goBack}
    />
  );
  if (confirmation.state.phase === 'running') {
    return (
      <ScreenLayout header={header}>
        <JobProgress
          icon={FileUp}
          title={t('transfer.import.importing')}
          hint={t('transfer.import.importingHint')}
          progress={confirmation.state.progress}
        />
      </ScreenLayout>
    );
  }
  if (preview.state.phase === 'running') {
    return (
      <ScreenLayout
        header={header}
        footer={
          <Button
            grow
            variant="secondary"
            label={t('common.cancel')}
            onPress={preview.reset}
          />
        }>
        <JobProgress
          icon={FileSearch}
          title={t('transfer.import.checking')}
          progress={preview.state.progress}
        />
      </ScreenLayout>
    );
  }
  const job =
    importedJob ??
    (preview.state.phase === 'succeeded' ? preview.state.job : null);
  if (job?.summary) {
    return (
      <ImportResult
        header={header}
        summary={job.summary}
        isApplied={importedJob !== null}
        isOnline={isOnline}
        errorMessage={
          confirmation.state.phase === 'failed'
            ? confirmation.state.message
            : null
        }
        onChooseFile={() => run(chooseFile)}
        onConfirm={() => confirmation.start(() => api.confirmImport(job.id))}
      />
    );
  }
  const errorMessage = file?.isTooLarge
    ? t('transfer.problems.file_too_large', {max: MAX_FILE_MEGABYTES})
    : preview.state.phase === 'failed' && preview.state.message;
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          grow
          icon={FileUp}
          label={t('transfer.import.choose')}
          disabled={!isOnline}
          onPress={() => run(chooseFile)}
        />
      }>
      {!isOnline && <OfflineBanner />}
      {errorMessage ? (
        <Banner
          tone="alarm"
          title={t('transfer.import.checkFailed')}
          message={errorMessage}
        />
      ) : null}
      <ImportGuide isOnline={isOnline} />
    </ScreenLayout>
  );
}

export function ImportRegisterScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const header = (
    <AppBar title={t('transfer.import.title')} onBack={navigation.goBack} />
  );
  return (
    <RoleScreen permission="importRegister">
      <SiteScreen header={header}>
        {site => <ImportSteps site={site} />}
      </SiteScreen>
    </RoleScreen>
  );
}
