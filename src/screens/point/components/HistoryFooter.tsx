import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column} from '../../../components/ui';
import type {OlderReadings} from '../useOlderReadings';

export function HistoryFooter({
  isComplete,
  isLoading,
  errorMessage,
  loadHistory,
}: OlderReadings): ReactElement {
  const {t} = useTranslation();
  if (isComplete) {
    return (
      <AppText variant="secondary" align="center">
        {t('point.historyComplete')}
      </AppText>
    );
  }
  return (
    <Column gap="sm">
      {errorMessage !== null && (
        <AppText role="alert" variant="secondary" align="center">
          {errorMessage}
        </AppText>
      )}
      <Button
        variant="tinted"
        label={t('point.loadOlder')}
        isBusy={isLoading}
        onPress={loadHistory}
      />
    </Column>
  );
}
