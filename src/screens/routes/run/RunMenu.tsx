import {useNavigation} from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OverflowMenu, useConfirmation} from '../../../components/ui';
import type {RunDetails} from '../../../database/routeRuns';
import {useSession} from '../../../hooks/useSession';
import {discardRun, finishRun} from '../../../operations/routeRuns';
import {useOperation} from '../../shared/useOperation';
import {SkipSheet} from './SkipSheet';

export function RunMenu({details}: {details: RunDetails}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const operation = useOperation();
  const [isFinishing, setIsFinishing] = useState(false);
  const {run, route, counts} = details;

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('routes.run.discardTitle'),
      message: t('routes.run.discardMessage'),
      confirmLabel: t('common.form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardRun(session, run.id);
      navigation.goBack();
    }
  }

  return (
    <>
      <OverflowMenu
        title={route.name}
        items={[
          {
            label: t('routes.run.raiseAction'),
            icon: ClipboardPlus,
            onPress: () => navigation.navigate('ActionForm', {}),
          },
          counts.pending > 0 && {
            label: t('routes.run.finishEarly'),
            icon: Flag,
            onPress: () => setIsFinishing(true),
          },
          counts.done === 0 && {
            label: t('routes.run.discard'),
            icon: Trash,
            isDestructive: true,
            onPress: () => operation.run(confirmDiscard),
          },
        ]}
      />
      {isFinishing && (
        <SkipSheet
          title={t('routes.run.finishEarlyTitle', {count: counts.pending})}
          onSelect={reason =>
            operation.run(() => finishRun(session, run.id, reason))
          }
          onClose={() => setIsFinishing(false)}
        />
      )}
    </>
  );
}
