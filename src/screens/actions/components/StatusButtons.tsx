import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wrench from 'lucide-react-native/icons/wrench';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useConfirmation} from '../../../components/ui';
import type {ActionStatus} from '../../../domain/actions';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import type {Action} from '../../../domain/records';
import {useSession} from '../../../hooks/useSession';
import {setActionStatus} from '../../../operations/actions';
import {useOperation} from '../../shared/useOperation';
import {TextDialog} from './TextDialog';

interface Props {
  action: Action;
  nextStatuses: ActionStatus[];
}

export function StatusButtons({action, nextStatuses}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const {run} = useOperation();
  const [isClosing, setIsClosing] = useState(false);

  async function reopenAction() {
    const isConfirmed =
      !action.closingNote ||
      (await requestConfirmation({
        title: t('actions.transition.reopenTitle'),
        message: t('actions.transition.reopenMessage'),
        confirmLabel: t('actions.transition.reopen'),
      }));
    if (isConfirmed) {
      await setActionStatus(session, action.id, 'open');
    }
  }

  const buttons = {
    in_progress: {
      label: t('actions.transition.start'),
      icon: Wrench,
      onPress: () =>
        run(() => setActionStatus(session, action.id, 'in_progress')),
    },
    closed: {
      label: t('actions.transition.close'),
      icon: Check,
      onPress: () => setIsClosing(true),
    },
    open:
      action.status === 'closed'
        ? {
            label: t('actions.transition.reopen'),
            icon: RotateCcw,
            onPress: () => run(reopenAction),
          }
        : {
            label: t('actions.transition.pause'),
            icon: Pause,
            onPress: () =>
              run(() => setActionStatus(session, action.id, 'open')),
          },
  };
  const primaryStatus = nextStatuses.filter(status => status !== 'open').at(-1);
  return (
    <>
      {nextStatuses.map(status => (
        <Button
          key={status}
          grow
          variant={status === primaryStatus ? 'primary' : 'secondary'}
          {...buttons[status]}
        />
      ))}
      {isClosing && (
        <TextDialog
          multiline
          title={t('actions.transition.closeTitle')}
          confirmLabel={t('actions.transition.close')}
          label={t('actions.field.closingNote')}
          maxLength={MAX_LENGTHS.longText}
          initialText={null}
          onSubmit={note => setActionStatus(session, action.id, 'closed', note)}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
