import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OptionSheet,
  useConfirmation,
  useSnackbar,
  type MenuItem,
} from '../../components/ui';
import type {Reading} from '../../domain/records';
import {usePermission, useSession} from '../../hooks/useSession';
import {deleteReading, setReadingExclusion} from '../../operations/editReading';
import {useOperation} from '../shared/useOperation';

const EXCLUSION_REASONS = [
  'machine_stopped',
  'wrong_point',
  'bad_data',
] as const;

export interface ReadingMenu {
  /** Exclude or include, and delete, as far as the user may. */
  items: MenuItem[];
  /** The sheet that asks for the reason of an exclusion. The screen must render it. */
  sheet: ReactNode;
}

export function useReadingMenu(
  reading: Reading | null | undefined,
  onDeleted?: () => void,
): ReadingMenu {
  const {t} = useTranslation();
  const session = useSession();
  const canExcludeAny = usePermission('excludeAnyReading');
  const canDeleteSynced = usePermission('deleteSyncedReading');
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const {run} = useOperation();
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  if (!reading) {
    return {items: [], sheet: null};
  }
  const {id} = reading;
  const isOwn = reading.userId === session.userId;

  function changeExclusion(reason: Reading['exclusionReason']) {
    run(async () => {
      await setReadingExclusion(session, id, reason);
      showSnackbar(t(reason ? 'entry.menu.excluded' : 'entry.menu.included'));
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('entry.menu.deleteTitle'),
      message: t('entry.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteReading(session, id, canDeleteSynced);
      showSnackbar(t('entry.menu.deleted'));
      onDeleted?.();
    }
  }

  const items: MenuItem[] = [];
  if (isOwn || canExcludeAny) {
    items.push(
      reading.exclusionReason
        ? {
            label: t('entry.menu.include'),
            icon: Eye,
            onPress: () => changeExclusion(null),
          }
        : {
            label: t('entry.menu.exclude'),
            description: t('entry.menu.excludeHint'),
            icon: EyeOff,
            onPress: () => setIsChoosingReason(true),
          },
    );
  }
  if (canDeleteSynced || (isOwn && reading.version === 0)) {
    items.push({
      label: t('entry.menu.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => run(confirmDeletion),
    });
  }
  const sheet = isChoosingReason && (
    <OptionSheet
      title={t('entry.menu.reasonTitle')}
      options={EXCLUSION_REASONS.map(value => ({
        value,
        label: t(`entry.exclusionReason.${value}`),
      }))}
      value={null}
      onChange={changeExclusion}
      onClose={() => setIsChoosingReason(false)}
    />
  );
  return {items, sheet};
}
