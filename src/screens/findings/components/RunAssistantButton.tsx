import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton, useSnackbar} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import type {Reading} from '../../../domain/records';
import {useSession} from '../../../hooks/useSession';
import {reassessReading} from '../../../operations/reassessReading';
import {useOperation} from '../../shared/useOperation';

interface Props {
  pointContext: PointContext;
  reading: Reading;
}

export function RunAssistantButton({
  pointContext,
  reading,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const {run, isRunning} = useOperation();
  return (
    <TextButton
      icon={RefreshCw}
      label={t(
        reading.assessedAt === null ? 'findings.run' : 'findings.runAgain',
      )}
      disabled={isRunning}
      onPress={() =>
        run(async () => {
          await reassessReading(session, pointContext, reading);
          showSnackbar(t('findings.runDone'));
        })
      }
    />
  );
}
