import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ScreenLayout} from '../../../components/ui';
import {countChanges, type ImportSummary} from '../importSummary';
import {ImportSummaryList} from './ImportSummaryList';
import {OfflineBanner} from './OfflineBanner';

interface Props {
  header: ReactNode;
  summary: ImportSummary;
  isApplied: boolean;
  isOnline: boolean;
  /** Why the last confirmation failed. */
  errorMessage: string | null;
  onChooseFile: () => void;
  onConfirm: () => void;
}

/** The preview of an import, or what it did. */
export function ImportResult({
  header,
  summary,
  isApplied,
  isOnline,
  errorMessage,
  onChooseFile,
  onConfirm,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function renderResult(banner: ReactNode, footer: ReactNode) {
    return (
      <ScreenLayout isScrollable={false} header={header} footer={footer}>
        <ImportSummaryList summary={summary}>
          {!isOnline && <OfflineBanner />}
          {banner}
        </ImportSummaryList>
      </ScreenLayout>
    );
  }

  if (summary.problemCount > 0) {
    return renderResult(
      <Banner
        tone="alarm"
        title={t('transfer.import.problemCount', {count: summary.problemCount})}
        message={t('transfer.import.problemsHint')}
      />,
      <Button
        grow
        icon={FileUp}
        label={t('transfer.import.chooseAnother')}
        disabled={!isOnline}
        onPress={onChooseFile}
      />,
    );
  }
  if (isApplied || countChanges(summary) === 0) {
    const key = isApplied ? 'imported' : 'upToDate';
    return renderResult(
      <Banner
        tone="ok"
        icon={CircleCheck}
        title={t(`transfer.import.${key}`)}
        message={t(`transfer.import.${key}Hint`)}
      />,
      <Button grow label={t('common.done')} onPress={navigation.goBack} />,
    );
  }
  return renderResult(
    errorMessage ? (
      <Banner
        tone="alarm"
        title={t('transfer.import.importFailed')}
        message={errorMessage}
      />
    ) : (
      <Banner
        title={t('transfer.import.steps.preview')}
        message={t('transfer.import.steps.previewHint')}
      />
    ),
    <>
      <Button
        variant="secondary"
        label={t('transfer.import.otherFile')}
        disabled={!isOnline}
        onPress={onChooseFile}
      />
      <Button
        grow
        label={t('transfer.import.confirm')}
        disabled={!isOnline}
        onPress={onConfirm}
      />
    </>,
  );
}
